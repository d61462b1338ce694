import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import releaseSettings from './release-settings.json';
import {createNativeServices} from './src/services/native';

const services = createNativeServices(releaseSettings);

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
