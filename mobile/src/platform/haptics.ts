import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  tick: (): void => void selectionAsync(),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  warning: (): void => void notificationAsync(NotificationFeedbackType.Warning),
  error: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
