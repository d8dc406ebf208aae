import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a long press, a recording or a send. A phone without a haptic engine ignores it. */
export function triggerHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
