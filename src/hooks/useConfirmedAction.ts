import {useConfirmation} from '../components/Confirmation';
import type {ConfirmationOptions} from '../components/Confirmation';
import {showFailureToast} from '../components/Toast';
import {useAsyncAction} from './useAsyncAction';

interface ConfirmedActionOptions extends ConfirmationOptions {
  /** The title of the toast that reports a rejection of `action`. */
  failureTitle: string;
  action(): Promise<unknown>;
}

/** Returns a function that asks before it runs a destructive action, and whether that is running. */
export function useConfirmedAction({
  failureTitle,
  action,
  ...confirmation
}: ConfirmedActionOptions) {
  const requestConfirmation = useConfirmation();
  const [runAction, isRunning] = useAsyncAction(() =>
    action().catch(error => showFailureToast(failureTitle, error)),
  );

  async function confirmAction() {
    if (await requestConfirmation({isDestructive: true, ...confirmation})) {
      await runAction();
    }
  }

  return [confirmAction, isRunning] as const;
}
