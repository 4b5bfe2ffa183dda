import * as Haptics from 'expo-haptics';

import type { HapticEffect } from '../types';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Never fails: the action must not depend on a vibration motor. */
export function playHaptic(effect: HapticEffect): void {
  EFFECTS[effect]().catch(() => undefined);
}
