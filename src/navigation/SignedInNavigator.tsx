import {EventFormScreen} from '../screens/EventForm/EventFormScreen';
import {ActivityScreen} from '../screens/Activity/ActivityScreen';
import {EventHomeScreen} from '../screens/EventHome/EventHomeScreen';
import {EventsScreen} from '../screens/Events/EventsScreen';
import {ScannerScreen} from '../screens/Scanner/ScannerScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {GuestFormScreen} from '../screens/Guests/GuestFormScreen';
import {GuestListScreen} from '../screens/Guests/GuestListScreen';
import {StatsScreen} from '../screens/Stats/StatsScreen';
import {SCREEN_OPTIONS, Stack} from './stack';

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="EventHome" component={EventHomeScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
      <Stack.Screen name="GuestList" component={GuestListScreen} />
      <Stack.Screen name="GuestForm" component={GuestFormScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
    </Stack.Navigator>
  );
}
