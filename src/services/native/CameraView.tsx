import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';
import type {CameraDevice, CameraRef} from 'react-native-vision-camera';
import type {CameraViewProps} from '../camera';
import {useQrCodeOutput} from './useQrCodeOutput';

async function findBackCamera() {
  const device = await getDefaultCameraDevice('back');
  if (!device) {
    throw new Error('No camera device has the position "back"');
  }
  return device;
}

/** The library's `useCameraDevice` cannot tell "loading" from "no camera". */
function useBackCamera(onError: CameraViewProps['onError']) {
  const [device, setDevice] = useState<CameraDevice>();
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    findBackCamera().then(setDevice, error => handleError(error));
  }, []);
  return device;
}

export function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const device = useBackCamera(onError);
  const output = useQrCodeOutput({onCodeScanned, onError});

  // Android rejects a torch change while the camera is closed, or when a newer
  // one replaces it. The `torchMode` prop would pass that to `onError`, although
  // scanning still works.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [device, isRunning, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      orientationSource="interface"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
