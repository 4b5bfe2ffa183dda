import type { PickerSheetProps } from './ChoicePickerSheet';
import { DatePickerSheet } from './DatePickerSheet';

export function DueDatePickerSheet(props: PickerSheetProps) {
  return <DatePickerSheet title="Due date" clearLabel="No due date" {...props} />;
}
