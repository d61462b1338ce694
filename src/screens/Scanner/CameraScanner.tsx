import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import type {ButtonProps} from '../../components/Button';
import {Column} from '../../components/Flex';
import {QuickAddSheet} from '../../components/quickAdd/QuickAddSheet';
import {ScreenFrame} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {SPACING} from '../../constants/layout';
import {useServices} from '../../context/services';
import type {EventView} from '../../types/eventView';
import {ScannerHeader} from './ScannerHeader';
import {useIsAppActive} from './useIsAppActive';
import {useScanFlow} from './useScanFlow';
import {Viewfinder} from './Viewfinder';

interface CameraScannerProps {
  view: EventView;
  /** False while the system asks for the camera permission. */
  hasPermission: boolean;
  onCameraError(error: Error): void;
  onSearch(): void;
}

export function CameraScanner({
  view,
  hasPermission,
  onCameraError,
  onSearch,
}: CameraScannerProps) {
  const {camera, keepAwake} = useServices();
  const {result, resultTone, popup, handleCodeScanned} = useScanFlow(view);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const isFocused = useIsFocused();
  const isCameraActive = useIsAppActive() && isFocused && !isQuickAddOpen;

  useFocusEffect(
    useCallback(() => {
      keepAwake.acquireWakeLock();
      return () => keepAwake.releaseWakeLock();
    }, [keepAwake]),
  );

  return (
    <ScreenFrame>
      {hasPermission && (
        <camera.CameraView
          isActive={isCameraActive}
          isTorchOn={isTorchOn && isCameraActive}
          onCodeScanned={handleCodeScanned}
          onError={onCameraError}
        />
      )}
      <ScannerHeader view={view} />
      <Column flex={1} style={styles.content}>
        <Viewfinder resultTone={resultTone} />
        <SyncBadge view={view} />
      </Column>
      {!result && (
        <BottomBar>
          <ToolbarButton
            label="Search guests"
            icon={Search}
            onPress={onSearch}
          />
          <ToolbarButton
            label="Torch"
            icon={Flashlight}
            role="switch"
            aria-checked={isTorchOn}
            variant={isTorchOn ? 'primary' : 'secondary'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <ToolbarButton
            label="Quick add"
            icon={UserPlus}
            onPress={() => setIsQuickAddOpen(true)}
          />
        </BottomBar>
      )}
      {isQuickAddOpen && (
        <QuickAddSheet view={view} onClose={() => setIsQuickAddOpen(false)} />
      )}
      {popup}
    </ScreenFrame>
  );
}

function ToolbarButton(props: ButtonProps) {
  return (
    <Button
      variant="secondary"
      layout="stacked"
      flex={1}
      style={styles.toolbarButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.gutter},
  toolbarButton: {flexBasis: 0},
});
