import {useEffect} from 'react';
import type {Camera, CameraViewProps} from '../../src/services/camera';
import {previewDevice, requestDevicePermission, useDeviceState} from './device';

const SCENE_STYLE = {
  position: 'absolute',
  inset: 0,
  background:
    'radial-gradient(circle at 25% 25%, #5a3422, transparent 45%), radial-gradient(circle at 95% 42%, #40204f, transparent 50%), #0b0a09',
} as const;

function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraViewProps) {
  const hasCameraError = useDeviceState(state => state.hasCameraError);

  useEffect(() => {
    if (hasCameraError) {
      onError(new Error('Simulated camera failure'));
    }
  }, [hasCameraError, onError]);
  useEffect(() => {
    previewDevice.setState({isCameraActive: isActive, isTorchOn});
    return () =>
      previewDevice.setState({isCameraActive: false, isTorchOn: false});
  }, [isActive, isTorchOn]);
  useEffect(
    () =>
      isActive
        ? previewDevice.scannedCodes.subscribe(onCodeScanned)
        : undefined,
    [isActive, onCodeScanned],
  );

  return <div style={SCENE_STYLE} />;
}

export const previewCamera: Camera = {
  getPermission: () => previewDevice.getState().cameraPermission,
  requestPermission: () => requestDevicePermission('cameraPermission'),
  CameraView,
};
