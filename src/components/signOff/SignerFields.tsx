import type { UseFormReturn } from 'react-hook-form';

import { EmailField } from '@/components/common/EmailField';
import { FormTextField } from '@/components/common/FormTextField';
import fieldLimits from '@/constants/fieldLimits.json';
import type { SignerValues } from '@/hooks/useSignOffForm';

import { SignatureField } from './SignatureField';

export function SignerFields({ form }: { form: UseFormReturn<SignerValues> }) {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="signerName"
        label="Your name"
        requiredMessage="Enter your name."
        maxLength={fieldLimits.displayName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SignatureField form={form} />
      <FormTextField
        control={control}
        name="signerCompany"
        label="Company (optional)"
        maxLength={fieldLimits.companyName}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <EmailField
        control={control}
        name="signerEmail"
        label="E-mail (optional)"
        hint="We'll send you a copy of the certificate."
        isOptional
        returnKeyType="done"
      />
    </>
  );
}
