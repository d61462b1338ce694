import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {name as appName} from '../../app.json';
import {installAppEnvironment} from '../support/app';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({init: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
// Nothing calls these before the user signs in.
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

installAppEnvironment();
Object.assign(NativeModules.DevSettings, {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

test.each(['index.js', 'dev/phone.tsx'])(
  '%s starts the app with the native services',
  async entryFile => {
    NativeModules.SourceCode.getConstants = () => ({
      scriptURL: 'http://metro.test:8081/dev/phone.bundle',
    });
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    require(`../../${entryFile}`);
    const [registeredName, getComponent] = registerComponent.mock.lastCall;
    const RootComponent = getComponent();
    render(<RootComponent />);

    expect(registeredName).toBe(appName);
    expect(await screen.findByRole('heading', {name: 'Sign in'})).toBeVisible();
  },
);
