import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

/** On Android this is the one haptics call that needs no VIBRATE permission. */
export function lightHaptic(): void {
  if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(noop);
  if (Platform.OS === 'ios') impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}
