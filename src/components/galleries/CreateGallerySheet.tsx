import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FormSheet } from '@/components/common/FormSheet';
import { FormSwitchRow } from '@/components/common/FormSwitchRow';
import { FormTextField } from '@/components/common/FormTextField';
import { Text } from '@/components/common/Text';
import fieldLimits from '@/constants/fieldLimits.json';
import { UserFacingError } from '@/utils/describeError';
import {
  buildGalleryNames,
  getGalleryNumberError,
  getGalleryRangeError,
} from '@/utils/galleryNames';

const MAX_NUMBER_LENGTH = 4;
const DEFAULT_VALUES = { name: '', isRange: false, firstNumber: '1', lastNumber: '' };

type GalleryValues = typeof DEFAULT_VALUES;

interface CreateGallerySheetProps {
  isVisible: boolean;
  existingNames: readonly string[];
  onCreateOne: (name: string) => unknown;
  onCreateRange: (names: string[]) => unknown;
  onClose: () => void;
}

/** Creates one gallery, or a numbered range such as Flat 1 to Flat 40. */
export function CreateGallerySheet({
  existingNames,
  onCreateOne,
  onCreateRange,
  ...props
}: CreateGallerySheetProps) {
  function createGalleries({ name, isRange, firstNumber, lastNumber }: GalleryValues) {
    if (!isRange) return onCreateOne(name);
    const names = buildGalleryNames(name, Number(firstNumber), Number(lastNumber), existingNames);
    if (names.length === 0) throw new UserFacingError('Those galleries already exist.');
    return onCreateRange(names);
  }

  return (
    <FormSheet
      title="New gallery"
      subtitle="One for each flat, plot or area."
      submitLabel="Create"
      defaultValues={DEFAULT_VALUES}
      onSubmit={createGalleries}
      {...props}
    >
      {(form, submit) => <GalleryFields form={form} onSubmit={submit} />}
    </FormSheet>
  );
}

interface GalleryFieldsProps {
  form: UseFormReturn<GalleryValues>;
  onSubmit: () => void;
}

function GalleryFields({ form: { control, getValues }, onSubmit }: GalleryFieldsProps) {
  const { name, isRange, firstNumber, lastNumber } = useWatch({ control });
  const numberFieldProps = {
    control,
    maxLength: MAX_NUMBER_LENGTH,
    requiredMessage: 'Enter a number.',
    inputMode: 'numeric',
  } as const;
  const prefix = name || 'Flat';

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Gallery name"
        placeholder={isRange ? 'Flat' : 'Flat 1'}
        requiredMessage="Enter a name."
        maxLength={fieldLimits.galleryName - (isRange ? MAX_NUMBER_LENGTH + 1 : 0)}
        autoFocus
        autoCapitalize="sentences"
        onSubmitEditing={isRange ? undefined : onSubmit}
      />
      <FormSwitchRow
        control={control}
        name="isRange"
        label="Numbered set"
        description="A whole block in one step"
      />
      {isRange && (
        <>
          <View className="flex-row gap-3">
            <View className="flex-1">
              <FormTextField
                {...numberFieldProps}
                name="firstNumber"
                label="First number"
                validate={getGalleryNumberError}
              />
            </View>
            <View className="flex-1">
              <FormTextField
                {...numberFieldProps}
                name="lastNumber"
                label="Last number"
                placeholder="40"
                validate={(text) =>
                  getGalleryNumberError(text) ??
                  getGalleryRangeError(Number(getValues('firstNumber')), Number(text))
                }
              />
            </View>
          </View>
          <Text variant="caption">
            {`Creates “${prefix} ${firstNumber || 1}” to “${prefix} ${lastNumber || 40}”. Any that already exist are left as they are.`}
          </Text>
        </>
      )}
    </>
  );
}
