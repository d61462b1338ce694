import {useCallback, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSyncEngine} from '../../context/session';
import {getHeadcount} from '../../domain/arrival';
import {
  canCheckInWithoutPopup,
  createScanTarget,
  getScanResult,
} from '../../domain/checkIn';
import type {ScanTarget} from '../../domain/checkIn';
import {selectEventView} from '../../sync/state';
import type {CheckInOptions} from '../../sync/types';
import type {Guest} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {useAnnounceCheckIn} from './UndoProvider';

interface PopupState {
  /** Increments whenever the pop-up opens, closes or gets another target. */
  version: number;
  target: ScanTarget | null;
}

/** The state and commands of the check-in flow. The commands keep their identity. */
export function useCheckInState(
  view: EventView,
  onCheckIn?: (guest: Guest) => void,
) {
  const eventId = view.details.event.id;
  const engine = useSyncEngine();
  const announceCheckIn = useAnnounceCheckIn();
  const [popup, setPopup] = useState<PopupState>({version: 0, target: null});
  // Two taps, or two codes in one camera frame, can arrive before the next
  // render, so commands read this ref and the store instead of rendered values.
  const targetRef = useRef(popup.target);

  const setTarget = useCallback((target: ScanTarget | null) => {
    if (target !== targetRef.current) {
      targetRef.current = target;
      setPopup(({version}) => ({version: version + 1, target}));
    }
  }, []);

  const getCurrentView = useCallback(
    () => selectEventView(engine.store.getState(), eventId),
    [engine, eventId],
  );

  const getCurrentResult = useCallback(() => {
    const currentView = getCurrentView();
    return currentView && targetRef.current
      ? getScanResult(currentView, targetRef.current)
      : null;
  }, [getCurrentView]);

  const closePopup = useCallback(() => setTarget(null), [setTarget]);

  const openPopup = useCallback(
    (guestId: string) => {
      const guest = getCurrentView()?.guests.getById(guestId);
      if (guest) {
        Keyboard.dismiss();
        setTarget({guest});
      }
    },
    [getCurrentView, setTarget],
  );

  /** Checks in a lone guest with no note or warning, and otherwise opens the pop-up. */
  const requestCheckIn = useCallback(
    (guestId: string) => {
      const currentView = getCurrentView();
      const guest = currentView?.guests.getById(guestId);
      if (currentView && guest && canCheckInWithoutPopup(currentView, guest)) {
        announceCheckIn(engine.checkInGuest(eventId, guestId));
      } else {
        openPopup(guestId);
      }
    },
    [announceCheckIn, engine, eventId, getCurrentView, openPopup],
  );

  /**
   * Returns whether the pop-up now shows `code`. A valid result is never
   * replaced, so that "Check in" admits the guest whose name was read.
   */
  const submitCode = useCallback(
    (code: string) => {
      const currentView = getCurrentView();
      const currentResult = getCurrentResult();
      if (!currentView) {
        return false;
      }
      if (currentResult?.kind === 'valid') {
        return currentResult.guest.qr_code === code;
      }
      const target = createScanTarget(currentView, code);
      setTarget(target);
      if ('code' in target) {
        engine.refreshEvent(eventId);
      }
      return true;
    },
    [engine, eventId, getCurrentResult, getCurrentView, setTarget],
  );

  /** Checks in the pop-up's guest, unless another check-in came first. */
  const confirmCheckIn = useCallback(
    ({admittedCount, isOverCapacityConfirmed}: CheckInOptions) => {
      const result = getCurrentResult();
      if (result?.kind !== 'valid' && result?.kind !== 'partly_arrived') {
        return;
      }
      const {guest} = result;
      const isWholeParty = admittedCount === getHeadcount(guest);
      closePopup();
      announceCheckIn(
        engine.checkInGuest(eventId, guest.id, {
          admittedCount: isWholeParty ? undefined : admittedCount,
          isOverCapacityConfirmed,
        }),
      );
      onCheckIn?.(guest);
    },
    [announceCheckIn, closePopup, engine, eventId, getCurrentResult, onCheckIn],
  );

  return {
    popupVersion: popup.version,
    result: popup.target && getScanResult(view, popup.target),
    openPopup,
    closePopup,
    requestCheckIn,
    submitCode,
    confirmCheckIn,
  };
}
