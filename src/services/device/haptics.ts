import * as Haptics from 'expo-haptics';
import type { HapticEffect } from '../services';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: HapticEffect): void {
  void EFFECT_PLAYERS[effect]();
}
