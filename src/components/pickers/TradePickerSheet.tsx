import { ChoicePickerSheet, type PickerSheetProps } from './ChoicePickerSheet';

export function TradePickerSheet(props: PickerSheetProps) {
  return <ChoicePickerSheet field="trade" title="Trade" {...props} />;
}
