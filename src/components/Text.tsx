import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { COLOR_NAMES, MAX_FONT_SCALE, themedStyles, TYPE, type ColorName } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  align?: 'center' | 'right';
  struck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  struck,
  style,
  ...props
}: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      {...props}
      style={[styles[variant], inks[color], align && styles[align], struck && styles.struck, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});

const useInks = themedStyles(colors =>
  Object.fromEntries(COLOR_NAMES.map(name => [name, { color: colors[name] }])),
);
