// Lets the sign-in PIN open the cached screens when the server cannot be reached.
import { PIN_ATTEMPTS } from '@money-transfer/core/limits';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { vault } from './vault';

// No hash protects 10,000 values. The keychain and the count of attempts do.
const digestOf = (salt: string, pin: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

/** For a PIN that the server has accepted. Offline access is an extra, so it may fail quietly. */
export async function rememberPin(pin: string): Promise<void> {
  await vault.erase('wrongPins');
  const salt = uuid();
  try {
    await vault.write('pinCheck', { salt, digest: await digestOf(salt, pin) });
  } catch {
    await vault.erase('pinCheck');
  }
}

export const readAttemptsLeft = async (): Promise<number> =>
  PIN_ATTEMPTS - ((await vault.read('wrongPins')) ?? 0);

export const writeAttemptsLeft = (attemptsLeft: number): Promise<void> =>
  vault.write('wrongPins', PIN_ATTEMPTS - attemptsLeft);

/** Null when this phone has no PIN data yet. */
export async function matchesRememberedPin(pin: string): Promise<boolean | null> {
  const check = await vault.read('pinCheck');
  return check && check.digest === (await digestOf(check.salt, pin));
}
