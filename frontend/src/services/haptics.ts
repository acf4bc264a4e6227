import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone with no motor must not fail the action.
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  warning: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
  error: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
