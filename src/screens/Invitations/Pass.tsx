import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {TierBadge} from '../../components/Badge';
import {useCardStyle} from '../../components/Card';
import {Cover} from '../../components/Cover';
import {Column, Row} from '../../components/Flex';
import {GuestQrCode} from '../../components/GuestQrCode';
import {SHADOWS} from '../../constants/colors';
import {RADII, SPACING} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {getHeadcount} from '../../domain/arrival';
import {getTier} from '../../domain/eventDetails';
import type {EventDetails, Guest} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {formatDateTime} from '../../utils/formatTime';

const QR_CODE_SIZE = 231;

interface PassProps {
  details: EventDetails;
  guest: Guest;
  code: string;
  getQrCodeRef(svg: Svg | null): void;
}

export function Pass({details, guest, code, getQrCodeRef}: PassProps) {
  const {colors} = useAppTheme();
  const {event} = details;
  return (
    <View style={[useCardStyle(), styles.pass]}>
      <Cover event={event} style={styles.cover}>
        <AppText
          variant="headline"
          color="onCover"
          role="heading"
          numberOfLines={3}>
          {event.name}
        </AppText>
        <AppText variant="small" color="onCover" numberOfLines={3}>
          {joinDetails(
            formatDateTime(event.starts_at, event.time_zone),
            event.venue,
          )}
        </AppText>
      </Cover>
      <Row isSpread gap={8} style={styles.holder}>
        <Column gap={0} style={styles.name}>
          <AppText variant="title">{guest.name}</AppText>
          <AppText variant="small" color="textSecondary">
            Admits {getHeadcount(guest)}
          </AppText>
        </Column>
        <TierBadge tier={getTier(details, guest.tier_id)} />
      </Row>
      {/* iOS draws a dashed border only on all four sides. */}
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.outline}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <Column gap={2} style={styles.codes}>
        <View style={styles.qrCode}>
          <GuestQrCode code={code} size={QR_CODE_SIZE} getRef={getQrCodeRef} />
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.codeLabel}>
          Invite code
        </AppText>
        <AppText variant="bodyBold" isCentered selectable>
          {code}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {borderRadius: RADII.cover, boxShadow: SHADOWS.card},
  cover: {
    margin: -1,
    padding: SPACING.gutter,
    paddingTop: 82,
    borderTopLeftRadius: RADII.cover,
    borderTopRightRadius: RADII.cover,
  },
  holder: {
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.cardPadding,
  },
  name: {maxWidth: '100%'},
  codes: {
    alignItems: 'center',
    paddingTop: SPACING.cardPadding,
    paddingBottom: SPACING.gutter,
    paddingHorizontal: 4,
  },
  qrCode: {borderRadius: RADII.field, overflow: 'hidden'},
  codeLabel: {marginTop: 8},
});
