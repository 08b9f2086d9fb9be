// Payments that left this phone with no answer yet. They outlive the app, and never hold a PIN.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PaymentAttempt } from './payments';

const KEY_PREFIX = 'unanswered-payment.';

const keyOf = ({ references }: PaymentAttempt): string => KEY_PREFIX + references[0];

export const rememberAttempt = (attempt: PaymentAttempt): Promise<void> =>
  AsyncStorage.setItem(keyOf(attempt), JSON.stringify(attempt));

export const forgetAttempt = (attempt: PaymentAttempt): Promise<void> =>
  AsyncStorage.removeItem(keyOf(attempt));

export async function findUnansweredAttempt(
  otherThan?: PaymentAttempt,
): Promise<PaymentAttempt | undefined> {
  const key = (await AsyncStorage.getAllKeys()).find(
    (name) => name.startsWith(KEY_PREFIX) && name !== (otherThan && keyOf(otherThan)),
  );
  const stored = key && (await AsyncStorage.getItem(key));
  return stored ? (JSON.parse(stored) as PaymentAttempt) : undefined;
}
