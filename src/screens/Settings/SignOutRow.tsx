import LogOut from 'lucide-react-native/icons/log-out';
import {IconAvatar} from '../../components/Avatar';
import {useConfirmation} from '../../components/Confirmation';
import {ListRow} from '../../components/ListRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSignOut} from '../../queries/account';
import {useIsOnline} from '../../sync/hooks';
import {useUnsentChangesWarning} from './useUnsentChangesWarning';

const OFFLINE_WARNING =
  'You’re offline. Signing out erases your guest lists from this phone, and signing in again needs a connection.';

export function SignOutRow() {
  const signOut = useSignOut();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const warning =
    useUnsentChangesWarning() ?? (isOnline ? undefined : OFFLINE_WARNING);

  const [requestSignOut] = useAsyncAction(async () => {
    const isConfirmed =
      !warning ||
      (await requestConfirmation({
        title: 'Sign out now?',
        message: warning,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  });

  return (
    <ListRow
      title="Sign out"
      leading={<IconAvatar icon={LogOut} />}
      hasChevron={false}
      onPress={requestSignOut}
    />
  );
}
