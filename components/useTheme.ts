import { createContext, use } from 'react';

import { lightTheme, type Theme } from '@/config/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
