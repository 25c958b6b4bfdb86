import { NativeModules } from 'react-native';

const trigger = jest.fn();
NativeModules.RNHapticFeedback = { trigger };
const { haptics } = require('./haptics');

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s, following the system settings', (feedback, type) => {
  haptics.play(feedback);
  expect(trigger).toHaveBeenLastCalledWith(type, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
