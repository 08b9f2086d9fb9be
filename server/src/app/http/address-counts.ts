// Requests by address, counted in memory. A node's processes tell each other of theirs in lots.
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { LruMap } from 'toad-cache';

/** So a node can let through up to this many too many, for each further process. */
const LOT = 100;
const ADDRESSES_REMEMBERED = 20_000;

export interface AddressHits {
  key: string;
  count: number;
  windowMs: number;
}

interface Window {
  endsAtMs: number;
  count: number;
  untold: number;
}

export interface AddressCounts {
  Store: FastifyRateLimitStoreCtor;
  /** Counts what another process saw. */
  add(hits: AddressHits): Window;
}

export function createAddressCounts(tellOthers?: (hits: AddressHits) => void): AddressCounts {
  const windows = new LruMap<Window>(ADDRESSES_REMEMBERED);

  function add({ key, count, windowMs }: AddressHits): Window {
    let window = windows.get(key);
    if (!window || window.endsAtMs <= Date.now()) {
      window = { endsAtMs: Date.now() + windowMs, count: 0, untold: 0 };
      windows.set(key, window);
    }
    window.count += count;
    return window;
  }

  class Store implements FastifyRateLimitStore {
    incr(...[address, answer, windowMs, max]: Parameters<FastifyRateLimitStore['incr']>): void {
      // Routes with a limit of their own are counted apart.
      const key = `${max} ${address}`;
      const window = add({ key, count: 1, windowMs });
      window.untold = (window.untold + 1) % LOT;
      if (window.untold === 0) tellOthers?.({ key, count: LOT, windowMs });
      answer(null, { current: window.count, ttl: window.endsAtMs - Date.now() });
    }

    child = (): Store => this;
  }
  return { Store, add };
}
