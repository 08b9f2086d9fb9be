// What the app keeps on the phone between launches, and when it is wiped.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseBiometricSecret } from '../../platform/biometrics';
import { eraseSecret, readSecret, writeSecret } from '../../platform/secureStore';
import type { Shop } from '../../stores/shop';

export interface StoredSession {
  resumeAt: 'set_pins' | 'confirm_pins' | 'locked';
  phone: string;
  refreshToken: string;
  feedToken: string | null;
}

interface Secrets {
  session: StoredSession;
  pinCheck: { salt: string; digest: string };
  wrongPins: number;
  biometricsOn: true;
  deviceToken: string;
  shop: Shop;
}

const USER_SECRETS = ['session', 'pinCheck', 'wrongPins', 'biometricsOn', 'shop'] as const;

/** AsyncStorage keys that start with this belong to the phone, and survive signing out. */
export const DEVICE_KEY_PREFIX = 'device.';
const INSTALLED_KEY = `${DEVICE_KEY_PREFIX}installed`;

export const vault = {
  async read<Key extends keyof Secrets>(key: Key): Promise<Secrets[Key] | null> {
    const stored = await readSecret(key);
    return stored === null ? null : (JSON.parse(stored) as Secrets[Key]);
  },
  write: <Key extends keyof Secrets>(key: Key, value: Secrets[Key]): Promise<void> =>
    writeSecret(key, JSON.stringify(value)),
  erase: (key: keyof Secrets): Promise<void> => eraseSecret(key),
};

export async function wipeUserData(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all([
    ...USER_SECRETS.map(vault.erase),
    eraseBiometricSecret(),
    AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX))),
  ]);
}

/** The iOS keychain outlives an uninstall, and AsyncStorage does not. */
export async function wipeAfterReinstall(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALLED_KEY)) return;
  await Promise.all([wipeUserData(), vault.erase('deviceToken')]);
  await AsyncStorage.setItem(INSTALLED_KEY, 'true');
}
