import CloudDownload from 'lucide-react-native/icons/cloud-download';
import QrCode from 'lucide-react-native/icons/qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import type {CheckInFlow} from '../../components/checkIn/useCheckInFlow';
import {IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Flex';
import {GuestRowList} from '../../components/GuestRowList';
import type {GuestSection} from '../../components/GuestRowList';
import {ListRow} from '../../components/ListRow';
import {SPACING} from '../../constants/layout';
import {findInviteCode} from '../../domain/checkIn';
import {searchGuests} from '../../domain/guestFilter';
import type {EventView, GuestIndex} from '../../types/eventView';
import {formatQuantity} from '../../utils/formatNumber';

interface SearchResultsProps {
  view: EventView;
  flow: CheckInFlow;
  /** An empty query lists every guest. */
  query: string;
  onQuickAdd(): void;
}

export function SearchResults({
  view,
  flow,
  query,
  onQuickAdd,
}: SearchResultsProps) {
  const sections = useMemo(
    () => buildSections(view.guests, query),
    [view.guests, query],
  );
  const hasResults = sections.some(section => section.guests.length > 0);

  // Without an illustration, the button stays above the keyboard.
  const footer = (
    <Column style={styles.footer}>
      {!hasResults && <NoMatchCard view={view} query={query} />}
      <Button
        label={`Add “${query}” as a guest`}
        icon={UserPlus}
        variant={hasResults ? 'secondary' : 'primary'}
        onPress={onQuickAdd}
      />
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon={UserPlus}
      title="No guests yet"
      message="Guests appear here as soon as someone adds them.">
      <Button label="Quick add" icon={UserPlus} onPress={onQuickAdd} />
    </EmptyState>
  );

  return (
    <GuestRowList
      view={view}
      flow={flow}
      sections={sections}
      detail="list"
      filterKey={query}
      {...(query === '' ? {emptyState} : {footer})}
    />
  );
}

function buildSections(guests: GuestIndex, query: string): GuestSection[] {
  const {matches, similarMatches} = searchGuests(guests, query);
  return [
    {title: formatQuantity(matches.length, 'guest'), guests: matches},
    {title: 'Similar names', guests: similarMatches},
  ];
}

function NoMatchCard({view, query}: {view: EventView; query: string}) {
  const {icon, title, detail} = describeNoMatch(view, query);
  return (
    <RowGroup>
      <ListRow
        leading={<IconAvatar icon={icon} tone="primary" />}
        title={title}
        detail={detail}
      />
    </RowGroup>
  );
}

function describeNoMatch(view: EventView, query: string) {
  if (findInviteCode(view, query)) {
    return {
      icon: QrCode,
      title: 'That looks like an invite code',
      detail: 'Press Enter to check it.',
    };
  }
  return view.download
    ? {
        icon: CloudDownload,
        title: 'No match yet',
        detail: 'The guest list is still downloading.',
      }
    : {
        icon: SearchX,
        title: 'No guest by that name',
        detail: 'Try fewer letters, or just the last name.',
      };
}

const styles = StyleSheet.create({
  footer: {paddingTop: SPACING.gap},
});
