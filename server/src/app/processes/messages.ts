import type { AddressHits } from '../http/address-counts';

/** Between the supervisor and its workers. A worker is `ready`, is told to `listen`, and is `serving`. */
export type Message =
  | { type: 'ready' | 'listen' | 'serving' }
  | { type: 'failed'; reason: string }
  | { type: 'address_hits'; hits: AddressHits };
