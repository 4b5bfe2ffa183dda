import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface FormSwitchRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  description?: string;
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormSwitchRowProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />;
}
