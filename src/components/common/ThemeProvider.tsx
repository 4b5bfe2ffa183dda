import type { ReactNode } from 'react';
import { MD3LightTheme, PaperProvider } from 'react-native-paper';

import { colors } from '@/constants/theme';

const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    error: colors.danger,
  },
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  return <PaperProvider theme={PAPER_THEME}>{children}</PaperProvider>;
}
