import { ChoicePickerSheet, type PickerSheetProps } from './ChoicePickerSheet';

export function RoomPickerSheet(props: PickerSheetProps) {
  return <ChoicePickerSheet field="room" title="Room" {...props} />;
}
