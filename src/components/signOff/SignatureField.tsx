import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import fieldLimits from '@/constants/fieldLimits.json';
import type { SignerValues } from '@/hooks/useSignOffForm';
import type { Point } from '@/utils/pinGeometry';

import { SignaturePad } from './SignaturePad';

function validateSignature(strokes: Point[][]) {
  if (!strokes.some((points) => points.length > 1)) return 'Sign in the box with a finger.';
  if (strokes.length > fieldLimits.signature) return 'Too many strokes. Clear it and sign again.';
  return undefined;
}

export function SignatureField({ form }: { form: UseFormReturn<SignerValues> }) {
  const { control, getValues } = form;
  const {
    field: { value: strokes, onChange },
    fieldState: { error },
  } = useController({ control, name: 'signature', rules: { validate: validateSignature } });

  return (
    <View className="gap-1">
      <View className="min-h-9 flex-row items-center justify-between">
        <Text variant="caption" weight="medium" aria-hidden>
          Signature
        </Text>
        {strokes.length > 0 && (
          <Button
            label="Clear"
            accessibilityLabel="Clear signature"
            variant="link"
            size="small"
            className="-mr-3"
            onPress={() => onChange([])}
          />
        )}
      </View>
      <SignaturePad
        strokes={strokes}
        hasError={error !== undefined}
        onStroke={(points) => onChange([...getValues('signature'), points])}
      />
      {error && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite" className="mt-1">
          {error.message}
        </Text>
      )}
    </View>
  );
}
