import {EventFormScreen} from '../screens/EventForm/EventFormScreen';
import {EventHomeScreen} from '../screens/EventHome/EventHomeScreen';
import {EventsScreen} from '../screens/Events/EventsScreen';
import {ScannerScreen} from '../screens/Scanner/ScannerScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SCREEN_OPTIONS, Stack} from './stack';

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="EventHome" component={EventHomeScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
    </Stack.Navigator>
  );
}
