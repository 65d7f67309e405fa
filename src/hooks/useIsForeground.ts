import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function followAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useIsForeground = () =>
  useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');
