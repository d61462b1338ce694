import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FailureCode} from '../api/apiError';
import {describeFailureCode} from '../constants/failureMessages';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  failureCode: FailureCode;
  onRetry(): Promise<unknown>;
}

/** A failed load: its cause, and a retry. */
export function ErrorState({failureCode, onRetry}: ErrorStateProps) {
  const [retryLoad, isRetrying] = useAsyncAction(onRetry);
  const isOffline = failureCode === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={describeFailureCode(failureCode)}>
      <Button
        label="Try again"
        icon={RefreshCw}
        isBusy={isRetrying}
        onPress={retryLoad}
      />
    </EmptyState>
  );
}
