import {useNavigation} from '@react-navigation/native';
import type {EventView} from '../../types/eventView';
import {useConfirmation} from '../Confirmation';
import {getHeadcountPrompt} from './headcountPrompt';
import type {HeadcountRequest} from './headcountPrompt';

/**
 * Returns a function that resolves to whether the headcount may grow. It shows
 * the refusal or the "Over capacity" confirmation itself.
 */
export function useHeadcountGuard(view: EventView) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  return async function confirmIncrease(request: HeadcountRequest) {
    const prompt = getHeadcountPrompt(view, request);
    if (!prompt) {
      return true;
    }
    const {verdict, ...options} = prompt;
    const isConfirmed = await requestConfirmation(options);
    if (isConfirmed && verdict === 'free_limit_exceeded') {
      navigation.navigate('Plan', {eventId: view.details.event.id});
    }
    return isConfirmed && verdict === 'needs_confirmation';
  };
}
