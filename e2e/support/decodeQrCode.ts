import jsQR from 'jsqr';
import {PNG} from 'pngjs';

/** Returns the text of the QR code in a PNG image. */
export function decodeQrCode(png: Buffer) {
  const {data, width, height} = PNG.sync.read(png);
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) {
    throw new Error(`No QR code in the ${width}x${height} image`);
  }
  return qrCode.data;
}
