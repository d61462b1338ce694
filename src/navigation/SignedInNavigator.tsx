import type {PropsWithChildren} from 'react';
import {CrashBoundary} from '../components/CrashBoundary';
import {CoverPhotoScreen} from '../screens/CoverPhoto/CoverPhotoScreen';
import {EventFormScreen} from '../screens/EventForm/EventFormScreen';
import {ActivityScreen} from '../screens/Activity/ActivityScreen';
import {EventHomeScreen} from '../screens/EventHome/EventHomeScreen';
import {EventsScreen} from '../screens/Events/EventsScreen';
import {ListFormScreen} from '../screens/ListForm/ListFormScreen';
import {PlanScreen} from '../screens/Plan/PlanScreen';
import {ScannerScreen} from '../screens/Scanner/ScannerScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {GuestFormScreen} from '../screens/Guests/GuestFormScreen';
import {GuestListScreen} from '../screens/Guests/GuestListScreen';
import {StatsScreen} from '../screens/Stats/StatsScreen';
import {ChangePasswordScreen} from '../screens/Settings/ChangePasswordScreen';
import {DeleteAccountScreen} from '../screens/Settings/DeleteAccountScreen';
import {DisplayNameScreen} from '../screens/Settings/DisplayNameScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {MemberFormScreen} from '../screens/Team/MemberFormScreen';
import {TeamScreen} from '../screens/Team/TeamScreen';
import {ExportScreen} from '../screens/Export/ExportScreen';
import {ImportScreen} from '../screens/Import/ImportScreen';
import {SyncProblemsScreen} from '../screens/SyncProblems/SyncProblemsScreen';
import {TierFormScreen} from '../screens/Tiers/TierFormScreen';
import {TiersScreen} from '../screens/Tiers/TiersScreen';
import {AlertsScreen} from '../screens/Alerts/AlertsScreen';
import {InvitationScreen} from '../screens/Invitations/InvitationScreen';
import {MailInvitationsScreen} from '../screens/Invitations/MailInvitationsScreen';
import {SCREEN_OPTIONS, Stack} from './stack';

export function SignedInNavigator() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="EventHome" component={EventHomeScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
      <Stack.Screen name="GuestList" component={GuestListScreen} />
      <Stack.Screen name="GuestForm" component={GuestFormScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="MailInvitations" component={MailInvitationsScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="MemberForm" component={MemberFormScreen} />
      <Stack.Screen name="SyncProblems" component={SyncProblemsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="CoverPhoto" component={CoverPhotoScreen} />
      <Stack.Screen name="Tiers" component={TiersScreen} />
      <Stack.Screen name="TierForm" component={TierFormScreen} />
      <Stack.Screen name="ListForm" component={ListFormScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
    </Stack.Navigator>
  );
}

/** An error in one screen leaves the rest of the stack, and the undo bar, as they are. */
function renderScreenLayout({
  navigation,
  route,
  children,
}: PropsWithChildren<{navigation: {goBack(): void}; route: {name: string}}>) {
  return (
    <CrashBoundary
      onBack={route.name === 'Events' ? undefined : navigation.goBack}>
      {children}
    </CrashBoundary>
  );
}
