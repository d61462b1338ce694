import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Flex';
import {IconButton} from '../../components/IconButton';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen, ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {READABLE_WIDTH, SPACING} from '../../constants/layout';
import {useSyncEngine} from '../../context/session';
import {useSyncState} from '../../sync/hooks';
import type {SyncProblem} from '../../sync/types';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import {ProblemCard} from './ProblemCard';
import {UnreadableChangesCard} from './UnreadableChangesCard';
import {useDiscardConfirmation} from './useDiscardConfirmation';

const TITLE = 'Sync problems';

export function SyncProblemsScreen() {
  const problems = useSyncState(state => state.problems);
  const hasUnreadableChanges = useSyncState(
    state => state.hasUnreadableChanges,
  );
  if (problems.length > 0) {
    return (
      <ProblemList
        problems={problems}
        hasUnreadableChanges={hasUnreadableChanges}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      {hasUnreadableChanges ? <UnreadableChangesCard /> : <NoProblems />}
    </Screen>
  );
}

function ProblemList({
  problems,
  hasUnreadableChanges,
}: {
  problems: readonly SyncProblem[];
  hasUnreadableChanges: boolean;
}) {
  const engine = useSyncEngine();
  const confirmDiscard = useDiscardConfirmation();
  const sortedProblems = useMemo(() => sortByEvent(problems), [problems]);
  const discardAllButton = (
    <IconButton
      icon={Trash}
      label="Discard all"
      onPress={() =>
        confirmDiscard(
          `Your changes to all ${formatCount(problems.length)} guests`,
          engine.discardAllProblems,
        )
      }
    />
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title={TITLE}
        action={problems.length > 1 && discardAllButton}
      />
      <FlashList
        data={sortedProblems}
        keyExtractor={problem => problem.id}
        ListHeaderComponent={
          <Column>
            <AppText color="textSecondary">
              These changes stay on this phone until you try again or discard
              them.
            </AppText>
            <OfflineNotice action="Sending them" />
            {hasUnreadableChanges && <UnreadableChangesCard />}
          </Column>
        }
        renderItem={({item: problem, index}) => (
          <Column gap={8} style={styles.item}>
            {problem.eventId !== sortedProblems[index - 1]?.eventId && (
              <AppText variant="heading" role="heading" numberOfLines={2}>
                {problem.eventName}
              </AppText>
            )}
            <ProblemCard problem={problem} />
          </Column>
        )}
        maintainVisibleContentPosition={{disabled: true}}
        style={READABLE_WIDTH}
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <Button
          label="Try all again"
          icon={RefreshCw}
          flex={1}
          onPress={engine.retryAllProblems}
        />
      </BottomBar>
    </ScreenFrame>
  );
}

/** A retried change waits to be sent, so an empty list does not mean that all is sent. */
function NoProblems() {
  const navigation = useNavigation();
  const pendingChangeCount = useSyncState(state => state.pendingChangeCount);
  const content =
    pendingChangeCount > 0
      ? {
          icon: CloudUpload,
          title: `${formatQuantity(pendingChangeCount, 'change')} waiting to send`,
          message: 'Anything that doesn’t go through comes back here.',
        }
      : {
          icon: CloudCheck,
          title: 'No sync problems',
          message: 'Nothing on this phone is waiting to send.',
        };
  return (
    <EmptyState {...content}>
      <Button label="Done" onPress={navigation.goBack} />
    </EmptyState>
  );
}

/** Keeps each event's problems together, in the order in which they occurred. */
function sortByEvent(problems: readonly SyncProblem[]) {
  const eventIds = new Set(problems.map(problem => problem.eventId));
  return [...eventIds].flatMap(eventId =>
    problems.filter(problem => problem.eventId === eventId),
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter},
  item: {paddingTop: SPACING.gap},
});
