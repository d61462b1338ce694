import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmation} from '../components/Confirmation';

/**
 * Asks before the user leaves a screen with unsaved edits. Call the returned
 * function after a save or a delete, before navigating away.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
