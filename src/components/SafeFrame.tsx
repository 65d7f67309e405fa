import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER, themedStyles } from '../theme';

/** Keeps its children clear of the status bar and the notch. It ends with a `Footer`. */
export function SafeFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** The pinned bar of main actions. Without any, it is only the home bar's inset. */
export function Footer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const inset = { paddingBottom: useSafeAreaInsets().bottom };
  if (!children) return <View style={inset} />;
  return (
    <View style={[styles.bar, inset]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  actions: { ...COLUMN, gap: 10, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 14 },
}));
