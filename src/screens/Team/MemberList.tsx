import {FlashList} from '@shopify/flash-list';
import type {ListRenderItemInfo} from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import {useMemo} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Flex';
import {OfflineNotice} from '../../components/OfflineNotice';
import {SectionHeader} from '../../components/SectionHeader';
import {READABLE_WIDTH, SPACING} from '../../constants/layout';
import {countArrivalsByUser} from '../../domain/team';
import {useRefreshControlProps} from '../../hooks/useRefreshControlProps';
import {useRefetchMembers} from '../../queries/team';
import {useCurrentTime} from '../../sync/hooks';
import type {TeamMember} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {joinDetails} from '../../utils/formatText';
import {describeExpiry, describeMailFailure, describeMember} from './labels';
import {MemberRow} from './MemberRow';

interface MemberListProps {
  view: EventView;
  /** The active members, followed by the invited ones. */
  members: TeamMember[];
}

export function MemberList({
  view: {details, guests},
  members,
}: MemberListProps) {
  const currentTime = useCurrentTime();
  const refreshControlProps = useRefreshControlProps(
    useRefetchMembers(details.event.id),
  );
  const arrivalCounts = useMemo(
    () => countArrivalsByUser(guests.getGuestsWithCheckIns()),
    [guests],
  );

  function getDetail(member: TeamMember) {
    return member.user_id
      ? describeMember(
          member,
          details.lists,
          arrivalCounts.get(member.user_id) ?? 0,
        )
      : joinDetails(
          describeMailFailure(member) && 'Email not sent',
          describeExpiry(member, currentTime),
        );
  }

  function renderItem({item: member, index}: ListRenderItemInfo<TeamMember>) {
    const isFirst = members[index - 1]?.status !== member.status;
    const isLast = members[index + 1]?.status !== member.status;
    return (
      <>
        {isFirst && member.status === 'invited' && (
          <View style={styles.sectionHeader}>
            <SectionHeader title="Invited" />
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <MemberRow member={member} detail={getDetail(member)} />
        </CardSegment>
      </>
    );
  }

  return (
    <Column flex={1} style={styles.container}>
      <OfflineNotice action="Changing the team" />
      <FlashList
        data={members}
        renderItem={renderItem}
        keyExtractor={member => member.id}
        ListFooterComponent={members.length === 1 ? EmptyTeam : null}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </Column>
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
  container: {...READABLE_WIDTH, paddingHorizontal: SPACING.gutter},
  content: {paddingBottom: SPACING.gutter},
  sectionHeader: {paddingVertical: SPACING.gap},
  emptyState: {paddingTop: 48},
});
