import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { leaveForSystemPrompt } from './systemPrompt';

export type BiometricKind = 'face' | 'fingerprint';

const KEY = 'biometricSecret';
const GUARDED = {
  requireAuthentication: true,
  authenticationPrompt: 'Unlock your wallet',
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** Null unless the phone has biometrics enrolled that are strong enough to guard a key. */
export async function enrolledBiometrics(): Promise<BiometricKind | null> {
  if (!SecureStore.canUseBiometricAuthentication()) return null;
  const types = await supportedAuthenticationTypesAsync();
  // Most Android face unlock is too weak to guard a key, so a sensor for fingers comes first there.
  const prefersFinger = Platform.OS === 'android' && types.includes(AuthenticationType.FINGERPRINT);
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) && !prefersFinger
    ? 'face'
    : 'fingerprint';
}

/** Android prompts on writing too. Rejects if the user cancels. */
export const guardWithBiometrics = (secret: string): Promise<void> =>
  leaveForSystemPrompt(() => SecureStore.setItemAsync(KEY, secret, GUARDED));

/** Null once the enrolled fingers or faces have changed. Rejects if the user cancels. */
export const releaseWithBiometrics = (): Promise<string | null> =>
  leaveForSystemPrompt(() => SecureStore.getItemAsync(KEY, GUARDED));

export const eraseBiometricSecret = (): Promise<void> => SecureStore.deleteItemAsync(KEY, GUARDED);
