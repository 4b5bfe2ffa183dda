import type { ColorName } from '@/constants/theme';

export const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'white' },
  secondary: { background: 'surface', foreground: 'text' },
  white: { background: 'white', foreground: 'text' },
  success: { background: 'success', foreground: 'white' },
  danger: { background: 'danger', foreground: 'white' },
  viewer: { background: 'viewerControl', foreground: 'white' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
  link: { background: 'transparent', foreground: 'accentText' },
  dangerLink: { background: 'transparent', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
