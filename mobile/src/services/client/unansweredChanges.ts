// Changes that have left this phone and have no answer yet.
import { STORED_REPLY_LIFE_MS } from '@money-transfer/core/common/rules';
import { HOUR_MS } from '@money-transfer/core/common/time';
import type { RouteName } from '@money-transfer/core/routes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from '../../stores/session';
import { outlivesRestart } from './change-kinds';

const KEY_PREFIX = 'unanswered-change.';

/** It may be stored, so it holds nothing of the request's body. */
export interface SentChange {
  /** The idempotency key. */
  key: string;
  route: RouteName;
  params?: Record<string, string>;
  /** Who was signed in. */
  phone: string | null;
  sentAtMs: number;
}

/** Once the server has dropped a reply, it would say that the request never came. */
export const isTooOld = ({ sentAtMs }: SentChange): boolean =>
  Date.now() - sentAtMs > STORED_REPLY_LIFE_MS - HOUR_MS;

export function hasOwnerLeft({ route, phone }: SentChange): boolean {
  const session = useSessionStore.getState();
  // Closing the account is itself what signs its owner out.
  if (session.phone === null && route === 'POST /account/close') return false;
  return session.phone !== phone;
}

/** A full disk must not stop a change of PIN, so this fails quietly. */
export async function storeChange(change: SentChange): Promise<void> {
  if (!outlivesRestart(change.route)) return;
  await AsyncStorage.setItem(KEY_PREFIX + change.key, JSON.stringify(change)).catch(
    () => undefined,
  );
}

export function dropChange({ key, route }: SentChange): void {
  if (outlivesRestart(route)) AsyncStorage.removeItem(KEY_PREFIX + key).catch(() => undefined);
}

export async function readStoredChanges(): Promise<SentChange[]> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(names);
  return entries.flatMap(([, stored]) => (stored ? (JSON.parse(stored) as SentChange) : []));
}
