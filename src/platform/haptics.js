import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects, and the feedback is optional.
const ignoreError = () => {};

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
  selectionChanged: () => selectionAsync().catch(ignoreError),
};
