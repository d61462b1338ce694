import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../device';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  impact: 'impactLight',
} as const;

export const haptics: Haptics = {
  playFeedback(feedback) {
    trigger(FEEDBACK_TYPES[feedback], {
      // A scan result must vibrate even when Android's touch feedback is off.
      ignoreAndroidSystemSettings: feedback !== 'impact',
    });
  },
};
