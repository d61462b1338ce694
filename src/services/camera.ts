import type {ComponentType} from 'react';
import type {PermissionStatus} from './device';

export interface CameraViewProps {
  /** `false` releases the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so values repeat. */
  onCodeScanned(code: string): void;
  /** Also called when the device has no camera. */
  onError(error: Error): void;
}

export interface Camera {
  getPermission(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}
