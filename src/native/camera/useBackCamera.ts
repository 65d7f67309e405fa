import { useEffect, useEffectEvent, useState } from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
  type CameraDevice,
} from 'react-native-vision-camera';

/** The camera once it may be used, or why not. A phone without one is never asked for permission. */
export function useBackCamera(): CameraDevice | 'waiting' | 'denied' | 'unavailable' {
  // The library reads the permission again whenever the app comes back, as from the phone's settings.
  const { hasPermission, requestPermission } = useCameraPermission();
  const [found, setFound] = useState<CameraDevice | 'waiting' | 'unavailable'>('waiting');

  // Not `useCameraDevice`, which gives the same answer while it is looking as when there is none.
  const findAndAsk = useEffectEvent(async () => {
    const device = await getDefaultCameraDevice('back');
    if (device && !hasPermission) await requestPermission();
    return device ?? 'unavailable';
  });
  useEffect(() => void findAndAsk().then(setFound, () => setFound('unavailable')), []);

  return typeof found === 'string' || hasPermission ? found : 'denied';
}
