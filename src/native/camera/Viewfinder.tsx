import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraDevice, type CameraRef } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../platform';
import { useBackCamera } from './useBackCamera';
import { useCodeOutput } from './useCodeOutput';

export function Viewfinder(props: ViewfinderProps) {
  const camera = useBackCamera();
  const report = useEffectEvent(props.onState);
  useEffect(() => {
    if (camera === 'denied' || camera === 'unavailable') report({ status: camera });
  }, [camera]);

  return typeof camera === 'string' ? null : <Picture device={camera} {...props} />;
}

function Picture(props: ViewfinderProps & { device: CameraDevice }) {
  const { device, active, torch, onState, onCode } = props;
  const { hasTorch } = device;
  const camera = useRef<CameraRef>(null);
  const [session, setSession] = useState<'stopped' | 'running' | 'failed'>('stopped');
  const hasFailed = session === 'failed';
  const output = useCodeOutput(onCode);

  const report = useEffectEvent(onState);
  useEffect(() => {
    report(hasFailed ? { status: 'unavailable' } : { status: 'ready', hasTorch });
  }, [hasFailed, hasTorch]);

  // Not the `torchMode` prop: Android refuses it until the camera runs, through the camera's `onError`.
  useEffect(() => {
    if (!hasTorch || session !== 'running') return;
    camera.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(console.warn);
  }, [hasTorch, session, torch]);

  return (
    <Camera
      ref={camera}
      device={device}
      outputs={[output]}
      isActive={active}
      // Android's faster surface can't be clipped or drawn over.
      implementationMode="compatible"
      // Without this, iOS mutes the buzz on a read.
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setSession('running')}
      onStopped={() => setSession(was => (was === 'failed' ? was : 'stopped'))}
      onError={() => setSession('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
