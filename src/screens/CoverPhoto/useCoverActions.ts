import {useState} from 'react';
import {getFailureCode} from '../../api/apiError';
import type {FailureCode} from '../../api/apiError';
import {useConfirmation} from '../../components/Confirmation';
import {getFailureMessage} from '../../constants/failureMessages';
import {useServices} from '../../context/services';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDeleteCover, useUploadCover} from '../../queries/covers';

/** The server stores no larger side, in pixels. */
const MAX_DIMENSION = 1600;

const PHOTO_FAILURE_MESSAGES: Partial<Record<FailureCode, string>> = {
  invalid_file: 'That photo couldn’t be read. Choose a JPEG or PNG.',
  file_too_large:
    'That photo is too large. Use one up to 20 MB and 25 megapixels.',
  unavailable: 'Photos can’t be saved right now. Try again in a moment.',
};

export function useCoverActions(eventId: string) {
  const {filePicker} = useServices();
  const requestConfirmation = useConfirmation();
  const uploadCover = useUploadCover(eventId);
  const deleteCover = useDeleteCover(eventId);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown) {
    setErrorMessage(
      PHOTO_FAILURE_MESSAGES[getFailureCode(error)] ?? getFailureMessage(error),
    );
  }

  const [choosePhoto, isUploading] = useAsyncAction(async () => {
    setErrorMessage(undefined);
    const photo = await filePicker
      .pickPhoto(MAX_DIMENSION)
      .catch(() => setErrorMessage(PHOTO_FAILURE_MESSAGES.invalid_file));
    if (photo) {
      await uploadCover.mutateAsync(photo).catch(showError);
    }
  });

  async function removePhoto() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: 'The event goes back to its drawn cover.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      setErrorMessage(undefined);
      deleteCover.mutate(undefined, {onError: showError});
    }
  }

  return {
    choosePhoto,
    removePhoto,
    isUploading,
    isRemoving: deleteCover.isPending,
    errorMessage,
  };
}
