import {SignInScreen} from '../screens/Auth/SignInScreen';
import {SignUpScreen} from '../screens/Auth/SignUpScreen';
import {ForgotPasswordScreen} from '../screens/Auth/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/Auth/ResetPasswordScreen';
import {SCREEN_OPTIONS, Stack} from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
