// Lets the sign-in PIN open the cached screens before the server has answered, or without it.
import { PIN_ATTEMPTS } from '@money-transfer/core/money/limits';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { useSessionStore } from '../../stores/session';
import { wentUnanswered } from '../client/failure';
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
    await forgetPin();
  }
}

export const readAttemptsLeft = async (): Promise<number> =>
  PIN_ATTEMPTS - ((await vault.read('wrongPins')) ?? 0);

export const writeAttemptsLeft = (attemptsLeft: number): Promise<void> =>
  vault.write('wrongPins', PIN_ATTEMPTS - attemptsLeft);

export const forgetPin = (): Promise<void> => vault.erase('pinCheck');

/** Until the server has said which PIN stands, neither opens the app offline. */
export async function whilePinChanges<Reply>(
  newPin: string,
  change: () => Promise<Reply>,
): Promise<Reply> {
  const { phone } = useSessionStore.getState();
  const isSameUser = (): boolean => phone !== null && useSessionStore.getState().phone === phone;
  const oldCheck = await vault.read('pinCheck');
  await forgetPin();
  try {
    const reply = await change();
    if (isSameUser()) await rememberPin(newPin);
    return reply;
  } catch (error) {
    if (oldCheck && isSameUser() && !wentUnanswered(error)) await vault.write('pinCheck', oldCheck);
    throw error;
  }
}

/**
 * Null when this phone has no PIN data yet. The guess is counted before it is judged, so that
 * killing the app on a miss buys no other.
 */
export async function checkPinOffline(pin: string, attemptsLeft: number): Promise<boolean | null> {
  const check = await vault.read('pinCheck');
  if (!check) return null;
  await writeAttemptsLeft(attemptsLeft - 1);
  const matches = check.digest === (await digestOf(check.salt, pin));
  if (matches) await writeAttemptsLeft(attemptsLeft);
  return matches;
}
