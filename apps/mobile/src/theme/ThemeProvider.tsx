import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { ColorScheme } from './colors';
import { ThemeContext } from './ThemeContext';

interface ThemeProviderProps {
  appearance: 'system' | ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
