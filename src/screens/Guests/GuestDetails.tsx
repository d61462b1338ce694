import UserX from 'lucide-react-native/icons/user-x';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {RSVP_LABELS} from '../../constants/labels';
import {useAppTheme} from '../../constants/theme';
import {getTierColors} from '../../constants/tierStyle';
import {getTier} from '../../domain/eventDetails';
import type {Guest} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {CheckInSection} from './CheckInSection';
import {GuestAttributes} from './GuestAttributes';
import {InviteCodeSection} from './InviteCodeSection';

/** The read-only form: for door staff, and for a deleted guest who is inside. */
export function GuestDetails({
  view: {details},
  guest,
}: {
  view: EventView;
  guest: Guest;
}) {
  const tier = getTier(details, guest.tier_id);
  const tierColors = getTierColors(tier.color, useAppTheme());
  const isDeleted = guest.deleted_at !== null;
  return (
    <Screen title="Guest">
      {isDeleted && (
        <Notice
          tone="error"
          icon={UserX}
          message="This guest was removed from the list, but was let in and still counts toward capacity."
        />
      )}
      <Card>
        <Row>
          <Avatar name={guest.name} colors={tierColors} />
          <Column flex={1} gap={0}>
            <AppText variant="title">{guest.name}</AppText>
            <AppText variant="small" color="textSecondary">
              {`RSVP: ${RSVP_LABELS[guest.rsvp]}`}
            </AppText>
          </Column>
        </Row>
      </Card>
      <GuestAttributes details={details} guest={guest} />
      {guest.note !== '' && (
        <>
          <SectionHeader title="Note" />
          <Card>
            <AppText>{guest.note}</AppText>
          </Card>
        </>
      )}
      <CheckInSection details={details} guest={guest} />
      {guest.qr_code !== null && !isDeleted && (
        <InviteCodeSection code={guest.qr_code} />
      )}
    </Screen>
  );
}
