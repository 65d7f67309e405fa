import { createTheme, useTheme, type ThemeMode } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';

declare module '@rneui/themed' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how RNEUI takes custom colours
  interface Colors extends Omit<Palette, 'primary' | 'background' | 'success' | 'warning'> {}
}

export const THEMES = {
  light: createTheme({ mode: 'light', lightColors: LIGHT }),
  dark: createTheme({ mode: 'dark', darkColors: DARK }),
};

export const useColors = (): Palette => useTheme().theme.colors;

/** Like RNEUI's `makeStyles`, but built once for each mode and not once for each mounted row. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const built: Partial<Record<ThemeMode, Styles>> = {};
  const stylesFor = (mode: ThemeMode, colors: Palette) =>
    (built[mode] ??= StyleSheet.create(build(colors)));
  return function useStyles(): Styles {
    const { mode, colors } = useTheme().theme;
    return stylesFor(mode, colors);
  };
}

export * from './gasColors';
export * from './metrics';
export { COLOR_NAMES, TONES, type ColorName, type Tone } from './palette';
