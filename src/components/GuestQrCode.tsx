import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import {useAppTheme} from '../constants/theme';

/** A 21-character code at error correction level M is a version 2 symbol. */
const SYMBOL_MODULE_COUNT = 25;
const MARGIN_MODULE_COUNT = 4;

interface GuestQrCodeProps {
  code: string;
  /** Includes the margin. A multiple of 33 puts every module on whole pixels. */
  size: number;
  /** Receives the SVG element, whose `toDataURL` exports a PNG. */
  getRef?(svg: Svg | null): void;
}

/** Black on opaque white in both themes, so that every scanner reads it. */
export function GuestQrCode({code, size, getRef}: GuestQrCodeProps) {
  const {colors} = useAppTheme();
  return (
    <View accessible role="img" aria-label="QR code">
      <QRCode
        value={code}
        size={size}
        ecl="M"
        quietZone={(size * MARGIN_MODULE_COUNT) / SYMBOL_MODULE_COUNT}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
        getRef={getRef}
      />
    </View>
  );
}
