import AsyncStorage from '@react-native-async-storage/async-storage';
import { readPermission, requestPermission } from '../../platform/notifications';
import { useAlertsStore, type NotificationPermission } from '../../stores/alerts';
import { DEVICE_KEY_PREFIX } from '../auth/vault';

// Android reports "never asked" and "refused once" alike, so the app remembers having asked.
const ASKED_KEY = `${DEVICE_KEY_PREFIX}notifications-asked`;
const EXPLAINER_KEY = 'alert-explainer-dismissed';

export async function refreshPermission(): Promise<NotificationPermission> {
  const [{ granted, canAskAgain }, asked] = await Promise.all([
    readPermission(),
    AsyncStorage.getItem(ASKED_KEY),
  ]);
  const permission = granted ? 'granted' : canAskAgain && !asked ? 'unasked' : 'denied';
  useAlertsStore.setState({ permission });
  return permission;
}

export async function askPermission(): Promise<NotificationPermission> {
  await requestPermission();
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  return refreshPermission();
}

export const wasExplainerDismissed = async (): Promise<boolean> =>
  (await AsyncStorage.getItem(EXPLAINER_KEY)) !== null;

export const dismissExplainer = (): Promise<void> => AsyncStorage.setItem(EXPLAINER_KEY, 'true');
