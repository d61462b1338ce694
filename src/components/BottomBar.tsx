import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {READABLE_WIDTH, SPACING} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {useBottomOverlay} from '../hooks/useBottomOverlay';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {OmitButtonIconsContext} from './Button';

/** A screen's main actions, within reach of the thumb. Give each button a `flex`. */
export function BottomBar({children}: PropsWithChildren) {
  const {colors} = useAppTheme();
  const paddingBottom = useBottomPadding();
  const handleLayout = useBottomOverlay();
  const [isNarrow, handleButtonsLayout] = useIsNarrowLayout();
  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.bar,
        {
          paddingBottom,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}>
      <View onLayout={handleButtonsLayout} style={styles.buttons}>
        <OmitButtonIconsContext value={isNarrow}>
          {children}
        </OmitButtonIconsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, paddingTop: SPACING.gap},
  buttons: {
    ...READABLE_WIDTH,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.gutter,
  },
});
