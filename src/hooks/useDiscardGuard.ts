import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmation} from '../components/Confirmation';
import type {ConfirmationOptions} from '../components/Confirmation';

const DISCARD_PROMPT: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the user leaves a screen with unsaved edits. Call the returned
 * function after a save or a delete, before navigating away.
 */
export function useDiscardGuard(
  hasUnsavedEdits: boolean,
  prompt = DISCARD_PROMPT,
) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({...prompt, isDestructive: true}));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
