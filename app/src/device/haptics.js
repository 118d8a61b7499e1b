import * as Haptics from 'expo-haptics';

// Some phones have no motor, and the screen says the same.
const quietly = (feedback) => {
  feedback.catch(() => {});
};

export const buzzRead = () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
export const buzzAccepted = () =>
  quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
export const buzzRefused = () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
