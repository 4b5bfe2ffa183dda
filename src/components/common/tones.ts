import type { ColorName } from '@/constants/theme';

/** Surface and text pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { background: 'surfaceStrong', foreground: 'textSecondary' },
  accent: { background: 'accentSurface', foreground: 'accentText' },
  success: { background: 'successSurface', foreground: 'successText' },
  warning: { background: 'warningSurface', foreground: 'warningText' },
  info: { background: 'infoSurface', foreground: 'infoText' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
