import {useNavigation} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import {useCallback, useState} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {Button} from '../../components/Button';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {EventGate} from '../../components/EventGate';
import {Screen} from '../../components/Screen';
import {DARK_THEME} from '../../constants/theme';
import {useServices} from '../../context/services';
import type {ScreenProps} from '../../navigation/routes';
import type {EventView} from '../../types/eventView';
import {CameraScanner} from './CameraScanner';
import {useCameraPermission} from './useCameraPermission';

const TITLE = 'Scan';

export function ScannerScreen({route}: ScreenProps<'Scanner'>) {
  return (
    <ThemeProvider theme={DARK_THEME}>
      <EventGate
        eventId={route.params.eventId}
        title={TITLE}
        permission="check_in">
        {view => <Scanner view={view} />}
      </EventGate>
    </ThemeProvider>
  );
}

function Scanner({view}: {view: EventView}) {
  const navigation = useNavigation();
  const {crashReporter} = useServices();
  const {permission, openSettings} = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const eventId = view.details.event.id;

  const handleCameraError = useCallback(
    (error: Error) => {
      crashReporter.reportError(error, {source: 'camera'});
      setHasCameraError(true);
    },
    [crashReporter],
  );

  function openSearch() {
    navigation.navigate('Search', {eventId}, {pop: true});
  }

  if (permission === 'denied') {
    return (
      <CameraUnavailable
        title="Camera access is off"
        message="Ropeline uses the camera to read invitation codes. You can still check guests in by name."
        action={{label: 'Open settings', onPress: openSettings}}
        onSearch={openSearch}
      />
    );
  }
  if (hasCameraError) {
    return (
      <CameraUnavailable
        title="The camera isn’t working"
        message="Another app may be using it. You can still check guests in by name."
        action={{
          label: 'Try again',
          icon: RefreshCw,
          onPress: () => setHasCameraError(false),
        }}
        onSearch={openSearch}
      />
    );
  }
  return (
    <CameraScanner
      view={view}
      hasPermission={permission === 'granted'}
      onCameraError={handleCameraError}
      onSearch={openSearch}
    />
  );
}

function CameraUnavailable({
  title,
  message,
  action,
  onSearch,
}: {
  title: string;
  message: string;
  action: ButtonProps;
  onSearch(): void;
}) {
  return (
    <Screen title={TITLE}>
      <EmptyState icon={CameraOff} title={title} message={message}>
        <Button {...action} />
        <Button
          label="Search guests"
          icon={Search}
          variant="secondary"
          onPress={onSearch}
        />
      </EmptyState>
    </Screen>
  );
}
