// Entry point on a phone.
import {AppRegistry} from 'react-native';
import {install as installCrypto} from 'react-native-quick-crypto';

import {createNativeServices} from '@/services/native';

import {App} from './App';
import {name as appName} from './app.json';

// uuid needs crypto.getRandomValues, which Hermes lacks.
installCrypto();

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
