import { ThemeProvider } from '@rneui/themed';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Preferences } from '../services/preferences';
import { THEMES } from '../theme';

export function Appearance({
  mode,
  children,
}: {
  mode: Preferences['appearance'];
  children: ReactNode;
}) {
  const system = useColorScheme();
  const isDark = (mode === 'system' ? system : mode) === 'dark';
  return (
    <ThemeProvider theme={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
