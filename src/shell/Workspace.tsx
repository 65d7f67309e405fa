import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { ToastHost } from '../components/toast';
import { Navigation } from '../navigation';
import { useAppSelector } from '../store/useStore';
import { useColors } from '../theme';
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
  return (
    <Appearance mode={appearance}>
      <ThemedNavigation />
      <ToastHost />
    </Appearance>
  );
}
