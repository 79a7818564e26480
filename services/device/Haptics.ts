import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
}

export const expoHaptics: Haptics = {
  signalSelection: () => void selectionAsync(),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
