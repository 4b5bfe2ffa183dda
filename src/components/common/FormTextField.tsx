import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { getLengthError } from '@/utils/text';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage' | 'ref'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The limit in code points, from fieldLimits.json. Longer text is refused, never cut. */
  maxLength: number;
  /** Makes the field required, and is shown while it is blank. */
  requiredMessage?: string;
  /** Returns the message for non-blank text that is not valid. */
  validate?: (text: string) => string | undefined;
}

/** A TextField bound to react-hook-form. The form's value is always trimmed. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  requiredMessage,
  validate,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (text: string = '') =>
        text === '' ? requiredMessage : (getLengthError(text, maxLength) ?? validate?.(text)),
    },
  });
  const formText: string = value ?? '';
  const [typedText, setTypedText] = useState(formText);

  return (
    <TextField
      ref={ref}
      value={typedText.trim() === formText ? typedText : formText}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(text.trim());
      }}
      onBlur={onBlur}
      errorMessage={getLengthError(formText, maxLength) ?? fieldState.error?.message}
      {...props}
    />
  );
}
