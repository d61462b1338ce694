import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash-2';
import {Avatar, IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {ListRow} from '../../components/ListRow';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {showFailureToast} from '../../components/Toast';
import {useToneColors} from '../../constants/theme';
import {useThemePreference} from '../../context/themePreference';
import type {ScreenProps} from '../../navigation/routes';
import {useOptimisticProfile} from '../../queries/profile';
import {NotificationSection} from './NotificationSection';
import {SignOutRow} from './SignOutRow';

const THEME_LABELS = {system: 'System', light: 'Light', dark: 'Dark'};

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const profile = useOptimisticProfile();
  const avatarColors = useToneColors('primary');
  const {preference, savePreference} = useThemePreference();
  return (
    <Screen title="Settings">
      <OfflineNotice action="Changing your account" />
      <RowGroup>
        <ListRow
          title={profile.display_name}
          detail={profile.email}
          maxDetailLineCount={1}
          leading={<Avatar name={profile.display_name} colors={avatarColors} />}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </RowGroup>
      <NotificationSection profile={profile} />
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        isLabelHidden
        labels={THEME_LABELS}
        value={preference}
        onChange={value =>
          savePreference(value).catch(error =>
            showFailureToast('Couldn’t save the theme', error),
          )
        }
      />
      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          title="Change password"
          leading={<IconAvatar icon={KeyRound} />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <ListRow
          title="Delete account"
          titleColor="error"
          leading={<IconAvatar icon={Trash} tone="error" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
