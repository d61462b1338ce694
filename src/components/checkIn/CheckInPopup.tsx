import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, READABLE_WIDTH} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import type {ScanResult} from '../../domain/checkIn';
import {hasPermission} from '../../domain/permissions';
import {useBackButton} from '../../hooks/useBackButton';
import {useBottomOverlay} from '../../hooks/useBottomOverlay';
import {useIsTapGuardActive} from '../../hooks/useIsTapGuardActive';
import {AdmissionResult} from './AdmissionResult';
import {GuestStatusResult, RemovedGuestResult} from './GuestResults';
import {PopupProvider} from './popupContext';
import type {PopupContext} from './popupContext';
import {IncompleteDownloadResult, UnknownCodeResult} from './NoMatchResults';

const ENTRANCE_OFFSET = 120;
const ENTRANCE_SPRING = {duration: 160, dampingRatio: 1};
/** Leaves room for the undo bar above the tallest pop-up. */
const TOP_MARGIN = 80;

interface CheckInPopupProps extends Omit<PopupContext, 'needsTapGuard'> {
  result: ScanResult;
  /** Differs for each scan. */
  version: number;
}

export function CheckInPopup({result, version, ...context}: CheckInPopupProps) {
  const {view, isOverCamera, onClose} = context;
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const handleLayout = useBottomOverlay();
  const entranceStyle = useEntranceAnimation();
  useBackButton(onClose);

  // A new key remounts the content, which repeats its feedback and tap guard.
  const arrivedCount = 'guest' in result ? result.guest.arrived_count : 0;
  const contentKey = `${version}/${result.kind}/${arrivedCount}`;
  const [initialContentKey] = useState(contentKey);
  const needsTapGuard = !isOverCamera || contentKey !== initialContentKey;

  return (
    <View
      accessibilityViewIsModal={!isOverCamera}
      style={[styles.container, {paddingTop: insets.top + TOP_MARGIN}]}>
      {!isOverCamera && <Backdrop onPress={onClose} />}
      <Animated.View
        role="dialog"
        aria-label="Check-in"
        onAccessibilityEscape={onClose}
        onLayout={handleLayout}
        style={[
          styles.panel,
          {backgroundColor: colors.surface},
          entranceStyle,
        ]}>
        <PopupProvider key={contentKey} value={{...context, needsTapGuard}}>
          {renderResult(
            result,
            hasPermission(view.details.membership.role, 'check_in'),
          )}
        </PopupProvider>
      </Animated.View>
    </View>
  );
}

function renderResult(result: ScanResult, canCheckIn: boolean): ReactElement {
  switch (result.kind) {
    case 'valid':
    case 'partly_arrived':
      return canCheckIn ? (
        <AdmissionResult guest={result.guest} />
      ) : (
        <GuestStatusResult guest={result.guest} />
      );
    case 'duplicate':
      return <GuestStatusResult guest={result.guest} />;
    case 'removed':
      return <RemovedGuestResult {...result} />;
    case 'unknown':
      return <UnknownCodeResult />;
    case 'download_incomplete':
      return <IncompleteDownloadResult progress={result.progress} />;
  }
}

function Backdrop({onPress}: {onPress(): void}) {
  const {colors} = useAppTheme();
  return (
    <Pressable
      aria-hidden
      focusable={false}
      onPress={useIsTapGuardActive() ? undefined : onPress}
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
    />
  );
}

function useEntranceAnimation() {
  const offset = useSharedValue(ENTRANCE_OFFSET);
  useEffect(() => {
    offset.set(withSpring(0, ENTRANCE_SPRING));
  }, [offset]);
  return useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  panel: {
    ...READABLE_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
