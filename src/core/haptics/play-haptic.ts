import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  select: () => Haptics.selectionAsync(),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  confirm: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // The call rejects on a device without a vibration motor.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
