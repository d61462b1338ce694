import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Flex';
import {SectionHeader} from '../../components/SectionHeader';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {Touchable} from '../../components/Touchable';
import {TONES} from '../../constants/colors';
import {RSVP_LABELS} from '../../constants/labels';
import {RADII} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {hasPermission} from '../../domain/permissions';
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
  const [isListPickerOpen, setIsListPickerOpen] = useState(false);
  const {event, lists, membership} = details;
  const canInvite =
    lists.length > 0 && hasPermission(membership.role, 'edit_guests');

  function openMailing(listId: string) {
    navigation.navigate('MailInvitations', {eventId: event.id, listId});
  }

  const inviteAction = {
    label: 'Email invitations',
    onPress: () =>
      lists.length === 1 ? openMailing(lists[0].id) : setIsListPickerOpen(true),
  };
  return (
    <>
      <SectionHeader
        title="RSVPs"
        action={canInvite ? inviteAction : undefined}
      />
      {isListPickerOpen && (
        <OptionSheet
          title="Which list?"
          options={lists.map(({id, name}) => ({value: id, label: name}))}
          onChange={openMailing}
          onClose={() => setIsListPickerOpen(false)}
        />
      )}
      <Row gap={8}>
        {TILES.map(({rsvp, foreground, background}) => (
          <Touchable
            key={rsvp}
            aria-label={`RSVP ${RSVP_LABELS[rsvp]}: ${counts.byRsvp[rsvp]}`}
            onPress={() =>
              navigation.navigate('GuestList', {eventId: event.id, rsvp})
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
