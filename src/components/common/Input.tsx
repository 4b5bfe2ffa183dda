import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, textSizes } from '@/constants/theme';

export interface InputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

// No lineHeight: iOS draws a single-line input off centre when it has one.
const INPUT_STYLE = {
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: textSizes.body.fontSize,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** An undecorated text input in the app's font. */
export function Input({ value, onChangeText, style, ...props }: InputProps) {
  // Inside a sheet, `value` arrives one commit late through the portal. The native input would
  // revert each keystroke and move the caret, so the displayed text is held here.
  const [text, setText] = useState(value);
  const [receivedValue, setReceivedValue] = useState(value);
  if (value !== receivedValue) {
    setReceivedValue(value);
    setText(value);
  }

  return (
    <TextInput
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[INPUT_STYLE, style]}
      {...props}
    />
  );
}
