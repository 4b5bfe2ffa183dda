import { useState } from 'react';
import { View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

function getFrameClassName(isFocused: boolean, hasError: boolean) {
  if (hasError) return 'border-danger bg-background';
  return isFocused ? 'border-accent bg-background' : 'border-surface bg-surface';
}

export function TextField({ label, hint, errorMessage, onBlur, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const frameClassName = getFrameClassName(isFocused, errorMessage !== undefined);
  const heightClassName = props.multiline ? 'max-h-40 min-h-24 py-3' : 'min-h-control';
  return (
    <View className="gap-2">
      <Text variant="caption" weight="medium" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-input border px-4 ${frameClassName} ${heightClassName}`}
        {...props}
      />
      {errorMessage !== undefined && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      )}
      {errorMessage === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
