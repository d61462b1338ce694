import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {useSyncEngine} from '../../context/session';
import {getStandingCheckIns} from '../../domain/arrival';
import {useTallestBottomOverlay} from '../../hooks/useBottomOverlay';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useIsTapGuardActive} from '../../hooks/useIsTapGuardActive';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {useLoadedEventView} from '../../sync/hooks';
import type {CheckInReference} from '../../sync/types';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {Button} from '../Button';
import {ToastCard} from '../Toast';
import {describeParty} from './messages';

const COUNTDOWN_INTERVAL_MS = 200;

export interface UndoEntry {
  reference: CheckInReference;
  /** Device time in epoch milliseconds. */
  expiresAt: number;
}

interface UndoBarProps {
  entry: UndoEntry;
  /** Called when `entry` expires, or its check-in is undone or rejected. */
  onDismiss(entry: UndoEntry): void;
}

export function UndoBar({entry, onDismiss}: UndoBarProps) {
  const {reference, expiresAt} = entry;
  const engine = useSyncEngine();
  const view = useLoadedEventView(reference.eventId);
  const guest = view && findCheckedInGuest(view, reference);
  const guestName = guest?.name;
  const remainingSeconds = useRemainingSeconds(expiresAt);
  const isTapGuardActive = useIsTapGuardActive();
  const [isNarrow, handleLayout] = useIsNarrowLayout();
  const isUndoable = guest !== undefined && remainingSeconds > 0;

  useEffect(() => {
    if (!isUndoable) {
      onDismiss(entry);
    }
  }, [entry, isUndoable, onDismiss]);
  useEffect(() => {
    if (guestName) {
      AccessibilityInfo.announceForAccessibility(
        `${guestName} is in. You can undo this.`,
      );
    }
  }, [guestName]);

  function undoCheckIn() {
    engine.undoCheckIn(reference);
    AccessibilityInfo.announceForAccessibility(
      `Check-in undone for ${guestName}`,
    );
  }

  if (!view || !isUndoable) {
    return null;
  }
  return (
    <BarContainer onLayout={handleLayout}>
      <ToastCard
        tone="success"
        title={`${guestName} is in`}
        detail={joinDetails(
          !isNarrow && describeParty(guest),
          `${formatCount(view.counts.arrivedCount)} of ${formatCount(view.details.event.capacity)}`,
        )}>
        <Button
          label={`Undo · ${remainingSeconds}`}
          aria-label="Undo"
          accessibilityHint={`Undoes the check-in of ${guestName}`}
          icon={isNarrow ? undefined : Undo2}
          variant="tonal"
          layout="compact"
          isLocked={isTapGuardActive}
          onPress={undoCheckIn}
          style={styles.button}
        />
      </ToastCard>
    </BarContainer>
  );
}

/** Positions the bar above the keyboard, the bottom bar and any open sheet. */
function BarContainer({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>) {
  const insets = useSafeAreaInsets();
  const appTheme = useAppTheme();
  const overlay = useTallestBottomOverlay();
  const coveredHeight = useKeyboardHeight() + (overlay?.height ?? 0);
  const bottomOffset = Math.max(coveredHeight, insets.bottom) + SPACING.gap;
  return (
    <View
      onLayout={onLayout}
      style={[styles.container, {paddingTop: insets.top}]}>
      <ThemeProvider theme={overlay?.theme ?? appTheme}>
        {children}
      </ThemeProvider>
      <View style={[styles.spacer, {height: bottomOffset}]} />
    </View>
  );
}

function findCheckedInGuest(
  view: EventView,
  {guestId, checkInId}: CheckInReference,
) {
  const guest = view.guests.getById(guestId);
  return guest && getStandingCheckIns(guest).some(({id}) => id === checkInId)
    ? guest
    : undefined;
}

function getRemainingSeconds(expiresAt: number) {
  return Math.ceil((expiresAt - Date.now()) / 1000);
}

function useRemainingSeconds(expiresAt: number) {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(expiresAt));
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(getRemainingSeconds(expiresAt)),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [expiresAt]);
  return seconds;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Shrinking keeps the bar on screen above a sheet of full height.
  spacer: {flexShrink: 1, pointerEvents: 'none'},
  // A constant width keeps the button still while it counts down.
  button: {minWidth: 116},
});
