import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Flex';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {TONES} from '../../constants/colors';
import {RSVP_LABELS} from '../../constants/labels';
import {RADII} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

const TILES = [
  {rsvp: 'yes', ...TONES.success},
  {rsvp: 'maybe', ...TONES.warning},
  {rsvp: 'no', ...TONES.error},
  {rsvp: 'pending', ...TONES.neutral},
] as const;

export function RsvpSection({view: {details, counts}}: {view: EventView}) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  return (
    <>
      <SectionHeader title="RSVPs" />
      <Row gap={8}>
        {TILES.map(({rsvp, foreground, background}) => (
          <Touchable
            key={rsvp}
            aria-label={`RSVP ${RSVP_LABELS[rsvp]}: ${counts.byRsvp[rsvp]}`}
            onPress={() =>
              navigation.navigate('GuestList', {
                eventId: details.event.id,
                rsvp,
              })
            }
            style={[styles.tile, {backgroundColor: colors[background]}]}>
            <AppText
              variant="title"
              color={foreground}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit>
              {formatCount(counts.byRsvp[rsvp])}
            </AppText>
            <AppText variant="caption" color={foreground} numberOfLines={1}>
              {RSVP_LABELS[rsvp]}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
});
