import * as SecureStore from 'expo-secure-store';

// Out of backups, and still writable while the screen goes off in the middle of a token refresh.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> =>
  SecureStore.getItemAsync(key, OPTIONS);

export const writeSecret = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, OPTIONS);

export const eraseSecret = (key: string): Promise<void> =>
  SecureStore.deleteItemAsync(key, OPTIONS);

/** A phone runs one copy of the app, so nothing changes a secret behind its back. */
export const onSecretChangedElsewhere: (key: string, listener: () => void) => void = () => {};
