import { Platform } from 'react-native';

/** The notifications that the phone is showing, by identifier. */
export const tray = new Map();

const subscription = () => ({ remove: jest.fn() });

/** Stands in for expo-notifications, on a phone that has not been asked for permission yet. */
export const notifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => {}),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
  scheduleNotificationAsync: jest.fn(
    async (request) => void tray.set(request.identifier, { request }),
  ),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(subscription),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  // As the library's BadgeHelper.kt does.
  setBadgeCountAsync: jest.fn(async (count) => {
    if (Platform.OS === 'android' && count === 0) tray.clear();
    return true;
  }),
  getPresentedNotificationsAsync: jest.fn(async () => [...tray.values()]),
  dismissNotificationAsync: jest.fn(async (identifier) => void tray.delete(identifier)),
  dismissAllNotificationsAsync: jest.fn(async () => tray.clear()),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(subscription),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
};
