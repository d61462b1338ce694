import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RouteParams} from './routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** Screens draw their own headers. */
export const SCREEN_OPTIONS = {headerShown: false};
