import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export function confirmByTouch(): void {
  void notificationAsync(NotificationFeedbackType.Success)
}
