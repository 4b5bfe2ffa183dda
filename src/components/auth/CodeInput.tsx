import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One input drawn as a box per digit, so paste and the system's autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  /** Typing or pasting after a refused code replaces it. */
  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    const start = hasError && digits.length > CODE_LENGTH ? CODE_LENGTH : 0;
    onChange(digits.slice(start, start + CODE_LENGTH));
  }

  function getBoxClassName(index: number) {
    if (hasError) return 'border-danger bg-background';
    return index === code.length ? 'border-accent bg-background' : 'border-surface bg-surface';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-input border ${getBoxClassName(index)}`}
          >
            <Text variant="pageTitle">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={changeText}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

// iOS sends no touches to a view whose opacity is below 0.01.
const styles = StyleSheet.create({ input: { opacity: 0.011, color: 'transparent' } });
