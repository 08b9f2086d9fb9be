import { MINUTE_MS } from '../common/time';

/** A device locks this long after its user last touched it. */
export const IDLE_LOCK_MS = 15 * MINUTE_MS;

/** Says how long ago that was, so that a poll is not taken for activity. Without it: just now. */
export const IDLE_HEADER = 'idle-seconds';
