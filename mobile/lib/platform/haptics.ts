import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const effects = {
  tap: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function haptic(effect: keyof typeof effects): void {
  void effects[effect]();
}
