import { DAY_MS } from './time';

/** How long the server keeps the reply to a request that carried an idempotency key. */
export const STORED_REPLY_LIFE_MS = DAY_MS;
