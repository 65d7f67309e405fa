import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme';

/**
 * Makes room for the keyboard, once for the whole app: a view that is mounted while the keyboard
 * is already up, as a sheet that asks for the PIN may be, is never told about it.
 */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it needs the padding too. The keyboard covers the home bar's inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.window}>
      <View collapsable={false} style={styles.room}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  window: { flex: 1, backgroundColor: colors.background },
  room: { flex: 1 },
}));
