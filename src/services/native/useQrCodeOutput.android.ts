import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {QrCodeHandlers} from './useQrCodeOutput';

/** A new array on each render would reconfigure the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput({onCodeScanned, onError}: QrCodeHandlers) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const {rawValue} of barcodes) {
        if (rawValue) {
          onCodeScanned(rawValue);
        }
      }
    },
    onError,
  });
}
