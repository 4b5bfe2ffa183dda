import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, textSizes, type ColorName } from '@/constants/theme';

export type TextVariant = keyof typeof textSizes;
type TextWeight = keyof typeof fonts;

const DEFAULT_WEIGHTS: Record<TextVariant, TextWeight> = {
  pageTitle: 'semibold',
  title: 'semibold',
  heading: 'semibold',
  body: 'regular',
  chip: 'medium',
  caption: 'regular',
  tab: 'medium',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  /** Defaults to `textSecondary` for a caption and to `text` otherwise. */
  color?: ColorName;
}

export function Text({ variant = 'body', weight, color, style, ...props }: TextProps) {
  const typography = {
    ...textSizes[variant],
    fontFamily: fonts[weight ?? DEFAULT_WEIGHTS[variant]],
    color: colors[color ?? (variant === 'caption' ? 'textSecondary' : 'text')],
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[typography, style]} {...props} />
  );
}
