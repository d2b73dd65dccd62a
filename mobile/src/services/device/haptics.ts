import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** A light tick for a key press. */
export const tapFeedback = (): void => void selectionAsync();

export const refusalFeedback = (): void => void notificationAsync(NotificationFeedbackType.Error);
