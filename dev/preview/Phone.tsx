import { TextInput } from 'react-native';
import App from '../../src/app/App';
import { createBrowserDevice } from './device/createBrowserDevice';
import './phone.css';
import { API_PATH } from './protocol';

// The bottom sheet calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const { device, controls } = createBrowserDevice();
const config = {
  defaultServerUrl: window.location.origin + API_PATH,
  allowsHttp: true,
};

window.phoneControls = controls;
window.parent.dispatchEvent(new Event('phoneready'));

export default function Phone() {
  return <App device={device} config={config} />;
}
