const subscription = () => ({ remove: jest.fn() });

/** Stands in for expo-notifications, on a phone that has not been asked for permission yet. */
export const notifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => {}),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
  scheduleNotificationAsync: jest.fn(async () => {}),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(subscription),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  setBadgeCountAsync: jest.fn(async () => true),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(subscription),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
};
