import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Adds a button that closes an optional form without submitting it. */
  skipLabel?: string;
  isDestructive?: boolean;
  /** Applied each time the sheet opens. */
  defaultValues: Values & DefaultValues<Values>;
  /** The sheet calls `onClose` when this resolves, and shows the failure when it rejects. */
  onSubmit: (values: Values) => unknown;
  onClose: () => void;
  /** Renders the fields. Pass `submit` to the last field's `onSubmitEditing`. */
  children: (form: UseFormReturn<Values>, submit: () => void) => ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  submitLabel,
  skipLabel,
  isDestructive,
  defaultValues,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps<Values>) {
  const { isVisible, onClose } = sheetProps;
  const form = useForm<Values>({ defaultValues });
  const submission = useAsyncAction(
    form.handleSubmit(async (values) => {
      await onSubmit(values);
      onClose();
    }),
    { errorDisplay: isVisible ? 'inline' : 'toast' },
  );
  const submit = () => void submission.run();

  const resetForm = useEffectEvent(() => {
    form.reset(defaultValues);
    submission.clearError();
  });
  useEffect(() => {
    if (isVisible) resetForm();
  }, [isVisible]);

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedText={form.formState.isDirty}
      errorMessage={submission.errorMessage}
      footer={
        <>
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={submission.isRunning}
            onPress={submit}
          />
          {skipLabel !== undefined && (
            <Button label={skipLabel} variant="plain" size="medium" onPress={onClose} />
          )}
        </>
      }
    >
      {children(form, submit)}
    </Sheet>
  );
}
