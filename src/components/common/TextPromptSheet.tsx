import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import { Text } from './Text';
import type { TextFieldProps } from './TextField';

interface TextPromptSheetProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'multiline' | 'autoCapitalize'
> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** A paragraph above the field, such as what a deletion takes with it. */
  description?: string;
  submitLabel: string;
  skipLabel?: string;
  isDestructive?: boolean;
  initialText?: string;
  maxLength: number;
  requiredMessage?: string;
  validate?: (text: string) => string | undefined;
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** A FormSheet with one text field: a rename, a reason, or a name typed to confirm. */
export function TextPromptSheet({
  isVisible,
  title,
  subtitle,
  description,
  submitLabel,
  skipLabel,
  isDestructive,
  initialText = '',
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps) {
  return (
    <FormSheet
      {...{ isVisible, title, subtitle, submitLabel, skipLabel, isDestructive, onClose }}
      defaultValues={{ text: initialText }}
      onSubmit={({ text }) => onSubmit(text)}
    >
      {({ control }, submit) => (
        <>
          {description !== undefined && <Text color="textSecondary">{description}</Text>}
          <FormTextField
            control={control}
            name="text"
            autoFocus={description === undefined}
            onSubmitEditing={fieldProps.multiline ? undefined : submit}
            {...fieldProps}
          />
        </>
      )}
    </FormSheet>
  );
}
