import Users from 'lucide-react-native/icons/users';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {OfflineNotice} from '../../components/OfflineNotice';
import {SectionedList} from '../../components/SectionedList';
import {SPACING} from '../../constants/layout';
import {countArrivalsByUser} from '../../domain/team';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useRefetchMembers} from '../../queries/team';
import {useCurrentTime, useIsOnline} from '../../sync/hooks';
import type {TeamMember} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {describeInvitation, describeMember} from './labels';
import {MemberRow} from './MemberRow';

interface MemberListProps {
  view: EventView;
  members: readonly TeamMember[];
}

export function MemberList({
  view: {details, guests},
  members,
}: MemberListProps) {
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const refetchMembers = useRefetchMembers(details.event.id);
  const [isNarrow, handleLayout] = useIsNarrowLayout();
  const arrivalCounts = useMemo(
    () => countArrivalsByUser(guests.getGuestsWithCheckIns()),
    [guests],
  );
  const sections = useMemo(
    () => [
      {items: members.filter(member => member.status === 'active')},
      {
        title: 'Invited',
        items: members.filter(member => member.status === 'invited'),
      },
    ],
    [members],
  );

  function renderRow(member: TeamMember) {
    const detail = member.user_id
      ? describeMember(
          member,
          details.lists,
          arrivalCounts.get(member.user_id) ?? 0,
        )
      : describeInvitation(member, currentTime);
    return <MemberRow member={member} detail={detail} isNarrow={isNarrow} />;
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <SectionedList
        sections={sections}
        renderRow={renderRow}
        header={isOnline ? null : <OfflineHeader />}
        footer={members.length === 1 ? <EmptyTeam /> : null}
        onRefresh={refetchMembers}
      />
    </View>
  );
}

function OfflineHeader() {
  return (
    <View style={styles.header}>
      <OfflineNotice action="Changing the team" />
    </View>
  );
}

function EmptyTeam() {
  return (
    <View style={styles.emptyState}>
      <EmptyState
        icon={Users}
        title="Just you so far"
        message="Invite managers, door staff and promoters. Everyone sees the same count."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  header: {paddingBottom: SPACING.gap},
  emptyState: {paddingTop: 48},
});
