// How many calls a lane may have open. A slow partner needs more of them for the same rate.

const AT_FIRST = 256;
/** A partner that is quicker than this has no use for more. */
const SLOW_MS = 500;
/** Were every added call only to queue, the wait should still be within this share of the timeout. */
const SAFE_SHARE = 0.55;
/** Answers that slow down this much as calls are added mean that the partner only queues them. */
const QUEUEING = 1.5;
const SMOOTHING = 0.05;

export interface Concurrency {
  readonly open: number;
  readonly limit: number;
  /** Notes a call, and gives what to do when it ends, with how long its answer took if it had one. */
  send(): (answeredInMs?: number) => void;
}

const smoothed = (mean: number | undefined, value: number): number =>
  mean === undefined ? value : mean + (value - mean) * SMOOTHING;

export function createConcurrency(timeoutMs: number): Concurrency {
  let [open, peak, limit] = [0, 0, AT_FIRST];
  let meanMs: number | undefined;
  /** The partner's own slowness, seen while few calls were open. */
  let unloadedMs: number | undefined;

  /** One more for each answer doubles the limit in one round trip. */
  function stepAfter(answeredInMs: number, openAtStart: number): number {
    meanMs = smoothed(meanMs, answeredInMs);
    if (openAtStart <= AT_FIRST) unloadedMs = smoothed(unloadedMs, answeredInMs);
    if (meanMs < SLOW_MS || meanMs > QUEUEING * (unloadedMs ?? 0)) return -1;
    return Math.min(1, (SAFE_SHARE * timeoutMs) / Math.max(meanMs, answeredInMs) - 1);
  }

  return {
    get open() {
      return open;
    },
    get limit() {
      return Math.floor(limit);
    },
    send() {
      const openAtStart = (open += 1);
      peak = open === 1 ? 1 : Math.max(peak, open);
      return (answeredInMs) => {
        const step = answeredInMs === undefined ? -1 : stepAfter(answeredInMs, openAtStart);
        limit = Math.max(AT_FIRST, Math.min(limit + step, 2 * peak));
        open -= 1;
      };
    },
  };
}
