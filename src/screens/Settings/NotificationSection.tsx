import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Crown from 'lucide-react-native/icons/crown';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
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
  {field: 'notify_vip_arrival', title: 'VIP arrivals', icon: Crown},
  {field: 'notify_new_guest', title: 'New guests', icon: UserPlus},
  {field: 'notify_event_full', title: 'Event full', icon: Users},
  {field: 'notify_list_full', title: 'List full', icon: TriangleAlert},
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
          leading={
            <IconAvatar
              icon={profile.push_enabled ? Bell : BellOff}
              tone="primary"
            />
          }
          value={profile.push_enabled}
          isDisabled={!isOnline}
          onChange={value => saveSetting({push_enabled: value})}
        />
      </RowGroup>
      <RowGroup>
        {ALERT_SWITCHES.map(({field, title, icon}) => (
          <SwitchRow
            key={field}
            title={title}
            leading={<IconAvatar icon={icon} />}
            value={profile.push_enabled && profile[field]}
            isDisabled={!isOnline || !profile.push_enabled}
            onChange={value => saveSetting({[field]: value})}
          />
        ))}
      </RowGroup>
      <AppText variant="small" color="textSecondary">
        Alerts arrive while Ropeline is open, and otherwise the next time it
        syncs. With or without a notification, you’ll find them under Alerts.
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
