import type {ReactNode} from 'react';
import {AppRegistry} from 'react-native';
import App from '../../App';
import type {Session} from '../../src/types/entities';
import {Controls} from './Controls';
import {previewDevice} from './device';
import type {DeviceState} from './device';
import {blockRequestsInAirplaneMode} from './network';
import {patchReactNativeWeb} from './reactNativeWeb';
import {createPreviewServices, storeSession} from './services';

declare global {
  interface Window {
    /** Set by an end-to-end test before this bundle runs. */
    previewOptions?: {
      serverUrl: string;
      session?: Session;
      deviceState?: Partial<DeviceState>;
    };
    previewDevice: typeof previewDevice;
  }
}

function renderRoot(elementId: string, content: ReactNode) {
  AppRegistry.registerComponent(elementId, () => () => content);
  AppRegistry.runApplication(elementId, {
    rootTag: document.getElementById(elementId),
  });
}

async function startPreview() {
  const {
    serverUrl = `http://${location.hostname}:8080`,
    session,
    deviceState,
  } = window.previewOptions ?? {};
  const services = createPreviewServices(serverUrl);
  window.previewDevice = previewDevice;
  previewDevice.setState(deviceState ?? {});
  // A reload simulates a restart of the app, which must use what the app stored itself.
  if (session && !sessionStorage.getItem('hasStarted')) {
    await storeSession(services, session);
  }
  sessionStorage.setItem('hasStarted', 'true');

  patchReactNativeWeb();
  blockRequestsInAirplaneMode();
  renderRoot('root', <App services={services} />);
  if (!window.previewOptions) {
    renderRoot('controls', <Controls services={services} />);
  }
}

startPreview();
