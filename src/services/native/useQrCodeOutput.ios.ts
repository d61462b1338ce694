import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';
import type {ScannedObjectType} from 'react-native-vision-camera';
import type {QrCodeHandlers} from './useQrCodeOutput';

/** A new array on each render would reconfigure the camera session. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrCodeOutput({onCodeScanned}: QrCodeHandlers) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const {value} of objects.filter(isScannedCode)) {
        if (value) {
          onCodeScanned(value);
        }
      }
    },
  });
}
