import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/config/theme';
import { createPaperTheme } from '@/config/themeAdapters';

import { ModalBackground } from './ModalBackground';
import { LargeTextContext } from './useHasLargeText';
import { ThemeContext } from './useTheme';

const LARGE_FONT_SCALE = 1.3;

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <LargeTextContext value={fontScale > LARGE_FONT_SCALE}>
        <PaperProvider theme={createPaperTheme(theme)}>
          <ModalBackground>{children}</ModalBackground>
        </PaperProvider>
      </LargeTextContext>
    </ThemeContext>
  );
}
