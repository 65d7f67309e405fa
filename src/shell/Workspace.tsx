import { DefaultTheme } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Appearance as NativeAppearance, StyleSheet, View } from 'react-native';
import { hideToast, ToastHost } from '../components/toast';
import { Navigation } from '../navigation';
import { useAppSelector } from '../store/useStore';
import { useColors } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Appearance } from './Appearance';

const NO_DOCUMENT_TITLE = { enabled: false };

function ThemedNavigation() {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <Navigation theme={theme} documentTitle={NO_DOCUMENT_TITLE} />;
}

/** The app once its journal is open. */
export function Workspace() {
  const appearance = useAppSelector(state => state.phone.preferences.appearance);
  // The keyboard, the calendar and the picker's list are drawn by the phone, and follow this.
  useEffect(() => {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  return (
    <Appearance mode={appearance}>
      <AboveKeyboard>
        {/* Touches pass through a toast, and hide it so that it stops covering their target. */}
        <View onTouchStart={hideToast} style={styles.content}>
          <ThemedNavigation />
        </View>
        <ToastHost />
      </AboveKeyboard>
    </Appearance>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
