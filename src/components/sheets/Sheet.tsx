import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
} from '@react-navigation/native';
import {useContext} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_STYLE, RADII, SPACING} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {useBackButton} from '../../hooks/useBackButton';
import {useBottomOverlay} from '../../hooks/useBottomOverlay';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {AppText} from '../AppText';
import {SheetLayer} from './SheetHost';

const HANDLE_HEIGHT = 24;

export interface SheetProps {
  title: string;
  onClose(): void;
}

/**
 * A bottom sheet, open while it is mounted and its screen has focus.
 *
 * It renders through a portal, one commit after its parent. Keep the state of a
 * text field in a component inside the sheet, or the cursor jumps.
 */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  // The portal's host is outside the screen, so the screen's contexts are passed on.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return useIsFocused() ? (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetLayer>
            <SheetOverlay {...props} />
          </SheetLayer>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  ) : null;
}

function SheetOverlay({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const handleLayout = useBottomOverlay(HANDLE_HEIGHT);
  useBackButton(onClose);
  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.gap}
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={[styles.background, {backgroundColor: colors.surface}]}
      handleIndicatorStyle={[styles.handle, {backgroundColor: colors.outline}]}>
      <BottomSheetScrollView keyboardShouldPersistTaps="always">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={handleLayout}
          style={[CONTENT_STYLE, {paddingBottom}]}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** The library's own is announced as an adjustable control named "Bottom Sheet". */
function Background({style}: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
    />
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {width: 44, height: 4},
});
