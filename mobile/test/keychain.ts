/** What the phone's keychain holds, by service and key. */
export const keychain = new Map();

const slot = (key, options) => `${options?.keychainService ?? 'app'}/${key}`;

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when-unlocked-this-device-only',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  canUseBiometricAuthentication: jest.fn(() => false),
  getItemAsync: jest.fn(async (key, options) => keychain.get(slot(key, options)) ?? null),
  setItemAsync: jest.fn(
    async (key, value, options) => void keychain.set(slot(key, options), value),
  ),
  deleteItemAsync: jest.fn(async (key, options) => void keychain.delete(slot(key, options))),
};
