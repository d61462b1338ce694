import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import {StyleSheet, View} from 'react-native';
import {AlertsButton} from '../../components/AlertsButton';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Row} from '../../components/Flex';
import {IconButton} from '../../components/IconButton';
import {ScreenFrame, ScrollContent} from '../../components/Screen';
import {useHeaderStyle} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {SHADOWS} from '../../constants/colors';
import {RADII, SIZES, SPACING} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {useSyncEngine} from '../../context/session';
import {FREE_HEADCOUNT_LIMIT} from '../../domain/capacity';
import {useBottomOverlay} from '../../hooks/useBottomOverlay';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import type {ScreenProps} from '../../navigation/routes';
import {useTeamInvitations} from '../../queries/teamInvitations';
import {useSyncState} from '../../sync/hooks';
import {EventSections} from './EventSections';
import {TeamInvitationCard} from './TeamInvitationCard';

export function EventsScreen({navigation}: ScreenProps<'Events'>) {
  const {colors} = useAppTheme();
  const engine = useSyncEngine();
  const headerStyle = useHeaderStyle();
  const bottom = useBottomPadding();
  const handleButtonLayout = useBottomOverlay(bottom);
  const eventList = useSyncState(state => state.eventList);
  const teamInvitations = useTeamInvitations();
  const hasEvents =
    eventList.status === 'ready' && eventList.summaries.length > 0;
  const newEventProps = {
    label: 'New event',
    icon: Plus,
    onPress: () => navigation.navigate('EventForm', {}),
  };

  return (
    <ScreenFrame>
      <View style={[styles.band, {backgroundColor: colors.band}]}>
        <Row gap={8} style={headerStyle}>
          <AppText variant="headline" role="heading" style={styles.title}>
            Events
          </AppText>
          <AlertsButton variant="band" />
          <IconButton
            icon={Settings}
            label="Settings"
            variant="band"
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      </View>
      <ScrollContent
        onRefresh={() =>
          Promise.all([engine.refreshEventList(), teamInvitations.refetch()])
        }
        top={<View style={styles.topSpace} />}>
        <SyncBanner />
        {teamInvitations.data?.map(invitation => (
          <TeamInvitationCard
            key={invitation.membership_id}
            invitation={invitation}
          />
        ))}
        {eventList.status === 'loading' && (
          <Skeleton cardHeights={[246]} rowCount={2} />
        )}
        {eventList.status === 'failed' && (
          <ErrorState
            failureCode={eventList.failureCode}
            onRetry={engine.refreshEventList}
          />
        )}
        {eventList.status === 'ready' && !hasEvents && (
          <EmptyState
            icon={CalendarPlus}
            title="No events yet – create one"
            message={`Your first ${FREE_HEADCOUNT_LIMIT} guests are free at every event.`}>
            <Button {...newEventProps} />
          </EmptyState>
        )}
        {hasEvents && <EventSections summaries={eventList.summaries} />}
        <View style={styles.floatingButtonSpace} />
      </ScrollContent>
      {hasEvents && (
        <Button
          {...newEventProps}
          onLayout={handleButtonLayout}
          style={[styles.floatingButton, {bottom}]}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingBottom: 4,
    borderBottomLeftRadius: RADII.cover,
    borderBottomRightRadius: RADII.cover,
  },
  title: {flex: 1},
  topSpace: {height: SPACING.cardPadding},
  floatingButton: {
    position: 'absolute',
    right: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    boxShadow: SHADOWS.primary,
  },
  floatingButtonSpace: {height: SIZES.button},
});
