import { SECOND_MS } from '@money-transfer/core/common/time';

export interface Allowance {
  limiter: 'window' | 'bucket';
  callsPerSecond: number;
  /** A window's length, or how long an empty bucket takes to fill. */
  spanMs: number;
}

/** Counts a call and gives 0, or refuses it and gives the wait until one would be let in. */
export type Limiter = (nowMs: number) => number;

function fixedWindow(size: number, spanMs: number): Limiter {
  let [window, used] = [0, 0];
  return (nowMs) => {
    const current = Math.floor(nowMs / spanMs);
    if (current !== window) [window, used] = [current, 0];
    used += 1;
    return used <= size ? 0 : (window + 1) * spanMs - nowMs;
  };
}

function tokenBucket(size: number, tokenMs: number): Limiter {
  let fullAtMs = -Infinity;
  return (nowMs) => {
    const waitMs = fullAtMs - (size - 1) * tokenMs - nowMs;
    if (waitMs > 0) return waitMs;
    fullAtMs = Math.max(fullAtMs, nowMs) + tokenMs;
    return 0;
  };
}

export function createLimiter({ limiter, callsPerSecond, spanMs }: Allowance): Limiter {
  const callMs = SECOND_MS / callsPerSecond;
  const size = Math.max(1, Math.round(spanMs / callMs));
  return limiter === 'window'
    ? fixedWindow(size, Math.round(size * callMs))
    : tokenBucket(size, callMs);
}
