import {VisionCamera} from 'react-native-vision-camera';
import type {Camera} from '../camera';
import {CameraView} from './CameraView';

export function createCamera(): Camera {
  // After a first refusal, Android still reports "not-determined".
  let wasRefused = false;

  return {
    getPermission() {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') {
        return 'granted';
      }
      return status === 'not-determined' && !wasRefused
        ? 'undetermined'
        : 'denied';
    },
    async requestPermission() {
      wasRefused = !(await VisionCamera.requestCameraPermission());
      return wasRefused ? 'denied' : 'granted';
    },
    CameraView,
  };
}
