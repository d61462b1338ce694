import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet} from 'react-native';
import {TONES} from '../constants/colors';
import type {Tone} from '../constants/colors';
import {RADII, SIZES} from '../constants/layout';
import {useToneColors} from '../constants/theme';
import {AppText} from './AppText';
import {Column, Row} from './Flex';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface NoticeProps {
  message: string;
  /** A smaller second line. */
  detail?: string;
  tone: Tone;
  icon?: LucideIcon;
  onPress?(): void;
}

/** A tinted line of information, a warning or an error. */
export function Notice({
  message,
  detail,
  tone,
  icon = CircleAlert,
  onPress,
}: NoticeProps) {
  const {background} = useToneColors(tone);
  const {foreground} = TONES[tone];
  const content = (
    <Row
      gap={10}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: background}]}>
      <Icon icon={icon} color={foreground} size={18} />
      <Column flex={1} gap={0}>
        <AppText
          variant="smallBold"
          color={tone === 'neutral' ? 'text' : foreground}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={foreground}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {onPress && <Icon icon={ChevronRight} color={foreground} size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.field,
  },
});
