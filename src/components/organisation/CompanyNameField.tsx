import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import fieldLimits from '@/constants/fieldLimits.json';
import { useCompanyNamePrompt } from '@/hooks/useCompanyNamePrompt';

interface CompanyNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Shown while the organisation is unnamed. Submit it with `useCompanyNamePrompt().save`. */
export function CompanyNameField<Values extends FieldValues>(props: CompanyNameFieldProps<Values>) {
  if (!useCompanyNamePrompt().isNeeded) return null;
  return (
    <FormTextField
      label="Your company name (optional)"
      hint="Others see this instead of “My organisation”."
      maxLength={fieldLimits.organisationName}
      autoCapitalize="words"
      {...props}
    />
  );
}
