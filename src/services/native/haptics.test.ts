import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('%s plays %s even when touch feedback is off', (feedback, expectedType) => {
  haptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType, {
    ignoreAndroidSystemSettings: true,
  });
});

test('an impact follows the touch feedback setting', () => {
  haptics.playFeedback('impact');

  expect(trigger).toHaveBeenLastCalledWith('impactLight', {
    ignoreAndroidSystemSettings: false,
  });
});
