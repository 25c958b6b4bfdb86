// Must be first: it defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from './app.json';
import App from './src/app/App';
import { createNativeDevice } from './src/shared/device/native';

// The development computer, as the Android emulator and the iOS simulator address it.
const getDebugServerUrl = () =>
  Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

const device = createNativeDevice();
const config = {
  defaultServerUrl: __DEV__ ? getDebugServerUrl() : null,
  allowsHttp: __DEV__,
};

function Root() {
  return <App device={device} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
