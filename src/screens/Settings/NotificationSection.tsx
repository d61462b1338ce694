import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {showFailureToast} from '../../components/Toast';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useUpdateProfile} from '../../queries/profile';
import {useIsOnline} from '../../sync/hooks';
import type {Profile, Schemas} from '../../types/entities';

const ALERT_SWITCHES = [
  {field: 'notify_vip_arrival', title: 'VIP arrivals'},
  {field: 'notify_new_guest', title: 'New guests'},
  {field: 'notify_event_full', title: 'Event full'},
  {field: 'notify_list_full', title: 'List full'},
] as const;

export function NotificationSection({profile}: {profile: Profile}) {
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();

  function saveSetting(update: Schemas['ProfileUpdate']) {
    updateProfile
      .mutateAsync(update)
      .catch(error => showFailureToast('Couldn’t save that setting', error));
  }

  return (
    <>
      <SectionHeader title="Notifications" />
      {profile.push_enabled && <PermissionNotice />}
      <RowGroup>
        <SwitchRow
          title="Notify me"
          leading={<IconAvatar icon={profile.push_enabled ? Bell : BellOff} />}
          value={profile.push_enabled}
          isDisabled={!isOnline}
          onChange={value => saveSetting({push_enabled: value})}
        />
        {ALERT_SWITCHES.map(({field, title}) => (
          <SwitchRow
            key={field}
            title={title}
            value={profile.push_enabled && profile[field]}
            isDisabled={!isOnline || !profile.push_enabled}
            onChange={value => saveSetting({[field]: value})}
          />
        ))}
      </RowGroup>
      <AppText variant="small" color="textSecondary">
        Alerts arrive while Ropeline is open. When it’s closed or offline, they
        arrive the next time it syncs. Every alert also appears under Alerts,
        whatever you choose here.
      </AppText>
    </>
  );
}

function PermissionNotice() {
  const {permission, requestPermission, openSettings} =
    useNotificationPermission();
  switch (permission) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          message="This phone is blocking notifications"
          detail="Tap to allow them in your phone’s settings."
          onPress={openSettings}
        />
      );
    case 'undetermined':
      return (
        <Notice
          tone="primary"
          icon={Bell}
          message="Allow notifications on this phone"
          onPress={requestPermission}
        />
      );
    default:
      return null;
  }
}
