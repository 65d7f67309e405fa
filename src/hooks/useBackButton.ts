import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from './usePlatform';

/** Takes the back button from whatever lies beneath, for as long as the component is mounted. */
export function useBackButton(handler: () => unknown): void {
  const platform = usePlatform();
  const onBack = useEffectEvent(handler);
  useEffect(() => platform.onBackButton(() => void onBack()), [platform]);
}
