import type { ShopSession } from '@money-transfer/core/stall/api';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Where customers send their money. */
export interface PayeeAccount {
  name: string;
  bank: string;
  number: string;
}

/** All that shop mode needs, so that it starts again with no unlock and no connection. */
export interface Shop extends ShopSession {
  account: PayeeAccount;
}

/** Null unless shop mode is on. It is on only behind the lock. */
export const useShopStore = create<{ shop: Shop | null }>(() => ({ shop: null }));

export const isInShopMode = (): boolean => useShopStore.getState().shop !== null;

/** Shop mode is in view, and announces each credit itself. */
export const isOnCounter = (): boolean => isInShopMode() && AppState.currentState === 'active';
