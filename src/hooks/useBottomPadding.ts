import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../constants/layout';
import {useKeyboardHeight} from './useKeyboardHeight';

/** The padding below the lowest control: clear of the home indicator, or of the keyboard. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  return useKeyboardHeight() > 0
    ? SPACING.gap
    : Math.max(insets.bottom + 4, SPACING.cardPadding);
}
