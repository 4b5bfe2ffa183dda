import tokens from './tokens.json';

export const { colors, strokeColors, avatarColors, fonts, textSizes, radii, sizes, shadows } =
  tokens;

export type ColorName = keyof typeof colors;

/** System font scaling is honoured up to this factor; every layout is checked against it. */
export const MAX_FONT_SCALE = 1.3;
