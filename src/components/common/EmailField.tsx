import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import fieldLimits from '@/constants/fieldLimits.json';

import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

interface EmailFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoFocus' | 'autoComplete' | 'returnKeyType' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  isOptional?: boolean;
}

export function EmailField<Values extends FieldValues>({
  isOptional,
  ...props
}: EmailFieldProps<Values>) {
  return (
    <FormTextField
      maxLength={fieldLimits.email}
      requiredMessage={isOptional ? undefined : 'Enter an e-mail address.'}
      validate={(text) =>
        EMAIL_PATTERN.test(text) ? undefined : "That doesn't look like an e-mail address."
      }
      placeholder="name@company.co.uk"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
