import {useConfirmation} from '../../components/Confirmation';

/** Returns a function that asks `title`, and calls `discardChanges` if the user confirms. */
export function useDiscardConfirmation() {
  const requestConfirmation = useConfirmation();
  return async function confirmDiscard(
    title: string,
    discardChanges: () => void,
  ) {
    const isConfirmed = await requestConfirmation({
      title,
      message:
        'What you discard is removed from this phone and never sent. This can’t be undone.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardChanges();
    }
  };
}
