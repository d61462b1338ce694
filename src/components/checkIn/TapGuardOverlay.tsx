import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../constants/layout';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {useIsTapGuardActive} from '../../hooks/useIsTapGuardActive';

const BUTTON_AREA_HEIGHT = 2 * SIZES.button + SPACING.gap;

/**
 * Covers the area of the closed pop-up's buttons for 500 ms. The second tap of a
 * double tap would otherwise check in the guest in the row underneath.
 */
export function TapGuardOverlay() {
  const height = useBottomPadding() + BUTTON_AREA_HEIGHT;
  return (
    useIsTapGuardActive() && (
      <View collapsable={false} style={[styles.overlay, {height}]} />
    )
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
