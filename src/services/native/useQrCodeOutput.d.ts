import type {CameraOutput} from 'react-native-vision-camera';
import type {CameraViewProps} from '../camera';

export type QrCodeHandlers = Pick<CameraViewProps, 'onCodeScanned' | 'onError'>;

/** Metro resolves the `.android` or `.ios` implementation. */
export function useQrCodeOutput(handlers: QrCodeHandlers): CameraOutput;
