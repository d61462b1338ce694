import {useConfirmation} from '../../components/Confirmation';

/** Returns a function that calls `discardChanges` if the user confirms. `subject` names the changes. */
export function useDiscardConfirmation() {
  const requestConfirmation = useConfirmation();
  return async function confirmDiscard(
    subject: string,
    discardChanges: () => void,
  ) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard these changes?',
      message: `${subject} will never be sent.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardChanges();
    }
  };
}
