import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  play: feedback => HapticFeedback.trigger(FEEDBACK_TYPES[feedback]),
};
