import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useIsOnline} from '../sync/hooks';
import {Notice} from './Notice';

/** While offline, says that `action` (such as "Saving a tier") needs a connection. */
export function OfflineNotice({action}: {action: string}) {
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={`You’re offline. ${action} needs a connection.`}
    />
  );
}
