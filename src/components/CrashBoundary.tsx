import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../constants/theme';
import {useServices} from '../context/services';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ErrorBoundary} from './ErrorBoundary';
import {ScrollContent} from './Screen';

interface CrashBoundaryProps {
  /** Absent when there is no screen to return to. */
  onBack?(): void;
}

/** Reports a rendering error in `children`, and offers to restart them. */
export function CrashBoundary({
  onBack,
  children,
}: PropsWithChildren<CrashBoundaryProps>) {
  const {crashReporter} = useServices();
  return (
    <ErrorBoundary
      onError={error => crashReporter.reportError(error, {source: 'render'})}
      renderFallback={remountChildren => (
        <CrashFallback onRestart={remountChildren} onBack={onBack} />
      )}>
      {children}
    </ErrorBoundary>
  );
}

/** It can replace the navigator, so it uses no navigation context. */
function CrashFallback({
  onRestart,
  onBack,
}: CrashBoundaryProps & {onRestart(): void}) {
  const {dark} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollContent top={<View style={{height: insets.top}} />}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped working"
        message="Your saved guests and check-ins aren’t affected.">
        <Button label="Restart screen" icon={RefreshCw} onPress={onRestart} />
        {onBack && (
          <Button label="Go back" variant="secondary" onPress={onBack} />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
