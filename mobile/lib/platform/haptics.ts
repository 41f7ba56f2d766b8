import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  saved: Haptics.NotificationFeedbackType.Success,
  attention: Haptics.NotificationFeedbackType.Warning,
  refused: Haptics.NotificationFeedbackType.Error,
};

export function feel(event: keyof typeof FEEDBACK): void {
  // Many phones have no motor, and nothing depends on it.
  Haptics.notificationAsync(FEEDBACK[event]).catch(() => undefined);
}
