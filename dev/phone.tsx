// The entry point of debug builds. It uses the real device adapters, and adds
// controls for the fakes to React Native's Dev Menu.
import {AppRegistry, DevSettings, NativeModules} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import type {Services} from '../src/services';
import {createNativeServices} from '../src/services/native';
import {createFakeBilling} from './fakes/billing';
import {ALERT_KINDS, createScriptedPush} from './fakes/pushService';

const SERVER_PORT = 8080;
const BILLING_OUTCOMES = ['confirm', 'decline', 'hang', 'unavailable'] as const;

/** The development server runs on the host that served this bundle. */
function getServerUrl() {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const hostname = /^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1];
  if (!hostname) {
    throw new Error(
      `Metro did not serve the bundle at ${bundleUrl}. Run "npm run dev" and reload.`,
    );
  }
  return `http://${hostname}:${SERVER_PORT}`;
}

const billing = createFakeBilling();
const {createPushService, emitScriptedAlert} = createScriptedPush();
const services: Services = {
  ...createNativeServices({serverUrl: getServerUrl(), sentryDsn: ''}),
  billing,
  createPushService,
};

for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Billing: ${outcome} purchases`, () =>
    billing.setOutcome(outcome),
  );
}
for (const kind of ALERT_KINDS) {
  DevSettings.addMenuItem(`Emit alert: ${kind}`, () => emitScriptedAlert(kind));
}

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
