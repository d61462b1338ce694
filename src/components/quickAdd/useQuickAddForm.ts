import {useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {TextInput} from 'react-native';
import {useServices} from '../../context/services';
import {useSyncEngine} from '../../context/session';
import {getHeadcount} from '../../domain/arrival';
import {needsOverCapacityConfirmation} from '../../domain/checkIn';
import {findList} from '../../domain/eventDetails';
import {parseGuestLine} from '../../domain/guestLine';
import type {GuestDetails} from '../../domain/guestSchema';
import type {EventView} from '../../types/eventView';
import {formatPartyName} from '../checkIn/messages';
import {useAnnounceCheckIn} from '../checkIn/UndoProvider';
import {useHeadcountGuard} from '../headcount/useHeadcountGuard';
import {classifyTextChange, hasMultipleLines} from './textChange';
import type {QuickAddSelection} from './useQuickAddSelection';

export interface QuickAddFormOptions {
  view: EventView;
  initialText: string;
  selection: QuickAddSelection;
  onChangeText(text: string): void;
  /** Absent for a role that cannot import. */
  onPasteLines?(text: string): void;
}

export function useQuickAddForm({
  view,
  initialText,
  selection: {listId, tierId},
  onChangeText,
  onPasteLines,
}: QuickAddFormOptions) {
  const engine = useSyncEngine();
  const {haptics} = useServices();
  const confirmIncrease = useHeadcountGuard(view);
  const announceCheckIn = useAnnounceCheckIn();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  // A last letter and Enter, or two taps, can arrive before the next render.
  const latestTextRef = useRef(initialText);
  const [error, setError] = useState<string>();
  const [successMessage, setSuccessMessage] = useState<string>();
  const parsedLine = parseGuestLine(text);

  function replaceText(nextText: string) {
    latestTextRef.current = nextText;
    setText(nextText);
    setError(undefined);
    setSuccessMessage(undefined);
    onChangeText(nextText);
  }

  function changeText(nextText: string) {
    const change = classifyTextChange(latestTextRef.current, nextText);
    if (change === 'submit') {
      addGuest({isCheckingIn: false});
    } else if (change === 'paste_lines' && onPasteLines) {
      onPasteLines(nextText);
    } else {
      replaceText(nextText);
    }
  }

  function announceAddition(guest: GuestDetails) {
    const message = `${formatPartyName(guest)} added to ${findList(view.details, listId)?.name}`;
    haptics.playFeedback('impact');
    setSuccessMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function addGuest({isCheckingIn}: {isCheckingIn: boolean}) {
    const submittedText = latestTextRef.current;
    if (hasMultipleLines(submittedText)) {
      return setError('Add one guest at a time');
    }
    const line = parseGuestLine(submittedText);
    if (!line.isValid) {
      return setError(
        submittedText.trim() === '' ? 'Enter a name' : line.cause,
      );
    }
    const guest = {...line.guest, list_id: listId, tier_id: tierId};
    const headcount = getHeadcount(guest);
    const isAllowed = await confirmIncrease({
      listId,
      listDelta: headcount,
      eventDelta: headcount,
      isCheckingIn,
    });
    // Different text means that an earlier call has added this guest.
    if (!isAllowed || latestTextRef.current !== submittedText) {
      return;
    }

    replaceText('');
    const eventId = view.details.event.id;
    if (isCheckingIn) {
      const isOverCapacityConfirmed = needsOverCapacityConfirmation(
        view,
        listId,
      );
      announceCheckIn(
        engine.addAndCheckInGuest(eventId, guest, {isOverCapacityConfirmed}),
      );
    } else {
      engine.addGuests(eventId, [guest]);
      announceAddition(guest);
    }
    inputRef.current?.focus();
  }

  return {
    inputRef,
    text,
    error,
    successMessage,
    parsedGuest: parsedLine.isValid ? parsedLine.guest : undefined,
    changeText,
    addGuest,
  };
}
