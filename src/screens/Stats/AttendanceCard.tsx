import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {ProgressBar} from '../../components/ProgressBar';
import {TierMark} from '../../components/TierMark';
import type {GuestList, Tier} from '../../types/entities';
import type {Attendance} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

interface AttendanceCardProps {
  title: string;
  groups: readonly (Tier | GuestList)[];
  attendanceById: Record<string, Attendance>;
}

export function AttendanceCard({
  title,
  groups,
  attendanceById,
}: AttendanceCardProps) {
  return (
    <Card>
      <Row isSpread>
        <AppText variant="bodyBold" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          checked in / listed
        </AppText>
      </Row>
      {groups.map(group => (
        <AttendanceRow
          key={group.id}
          group={group}
          {...attendanceById[group.id]}
        />
      ))}
    </Card>
  );
}

function AttendanceRow({
  group,
  arrivedCount,
  listedCount,
}: Attendance & {group: Tier | GuestList}) {
  const tier = 'color' in group ? group : undefined;
  return (
    <Column
      gap={6}
      accessible
      aria-label={`${group.name}: ${arrivedCount} of ${listedCount} in`}>
      <Row>
        <Row flex={1} gap={6}>
          <AppText variant="small" numberOfLines={1}>
            {group.name}
          </AppText>
          {tier && tier.icon !== 'none' && <TierMark tier={tier} />}
        </Row>
        <AppText variant="smallBold" isTabular>
          {formatCount(arrivedCount)}
          <AppText
            variant="small"
            color="textSecondary">{`/${formatCount(listedCount)}`}</AppText>
        </AppText>
      </Row>
      <ProgressBar
        label={group.name}
        value={arrivedCount}
        max={listedCount}
        color={tier?.color}
      />
    </Column>
  );
}
