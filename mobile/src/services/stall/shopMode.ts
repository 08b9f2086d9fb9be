// Shop mode is the lock with another face: the server locks the device as ever, so no idle time,
// restart or trick of the screen opens anything.
import { clearNotifications } from '../../platform/notifications';
import { speak, stopSpeaking } from '../../platform/speech';
import { useSessionStore } from '../../stores/session';
import { isInShopMode, useShopStore, type PayeeAccount, type Shop } from '../../stores/shop';
import { lockApp } from '../auth/lock';
import { vault } from '../auth/vault';
import { api } from '../client/client';

export async function startShopMode(account: PayeeAccount): Promise<void> {
  const shop = { ...(await api('POST /shop')), account };
  await vault.write('shop', shop);
  lockApp();
  useShopStore.setState({ shop });
  // Those in the tray state the balance.
  await clearNotifications();
}

/** Stored before anything is said, so that a restart repeats nothing. */
export async function moveShopTo(position: number): Promise<void> {
  const { shop } = useShopStore.getState();
  if (!shop || shop.position === position) return;
  const moved: Shop = { ...shop, position };
  useShopStore.setState({ shop: moved });
  await vault.write('shop', moved);
}

export function endShopMode(): void {
  useShopStore.setState({ shop: null });
  void vault.erase('shop');
  stopSpeaking();
  // Unless its owner ended it, she may still be listening for payments.
  if (useSessionStore.getState().phase !== 'unlocked') speak('Shop mode has ended');
}

useSessionStore.subscribe(({ phase }, before) => {
  if (phase !== before.phase && phase !== 'locked' && isInShopMode()) endShopMode();
});
