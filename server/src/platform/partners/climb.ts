// A guess at a partner's allowance. It starts just under what was let in before a refusal, and
// climbs until the next.
import { SECOND_MS } from '@money-transfer/core/common/time';

/** Under this, the partner's pauses set the pace. */
const SLOWEST_PER_SECOND = 0.7;
const UNPACED_PER_SECOND = 20_000;
/** A limiter takes a while to notice a rate that is too high, so the one before it is trusted. */
const NOTICE_LAG_MS = 750;
const MARGIN = 0.96;
/** How many pauses long a climb's doubling is. Each refusal wastes a pause, so they must be rare. */
const DOUBLING_PAUSES = 120;
const ROUGH_DOUBLING = { leastMs: 2 * SECOND_MS, pauses: 4 };
const BATCHED_DOUBLING_MS = 60 * SECOND_MS;
const SMALLEST_BATCH = 5;
/** After this long without a refusal, the allowance has probably grown. */
const LEVEL_MS = 40 * SECOND_MS;

export interface Climb {
  /**
   * `rough` follows a burst that was cut short, which says little of the steady rate, and climbs
   * fast. `batched` sends each second's calls together, so that a pause of a second wastes no
   * window. `even` is for a limiter that takes no such bursts.
   */
  manner: 'rough' | 'batched' | 'even';
  fromPerSecond: number;
  sinceMs: number;
  doublingMs: number;
}

/** What was seen up to a refusal. */
export interface Refusal {
  atMs: number;
  pauseMs: number;
  resumeAtMs: number;
  /** The calls let in during the last second, or in the last batch. */
  lately: number;
  /** The calls let in for each second since the refusal before. */
  meanPerSecond: number;
}

/** Level at first, near the rate that worked, and then ever steeper. */
export function rateAt(climb: Climb | undefined, nowMs: number): number {
  if (!climb) return Infinity;
  const ageMs = Math.max(0, nowMs - climb.sinceMs);
  const doublings = (ageMs / climb.doublingMs) ** 2 + Math.max(0, ageMs / LEVEL_MS - 1) ** 2;
  const perSecond = climb.fromPerSecond * 2 ** doublings;
  return perSecond < UNPACED_PER_SECOND ? perSecond : Infinity;
}

export function nextClimb(climb: Climb | undefined, refusal: Refusal): Climb {
  const { atMs, pauseMs, resumeAtMs: sinceMs, lately, meanPerSecond } = refusal;
  const refusedRate = rateAt(climb, atMs);
  // A long pause means a long window, which that last second may have used up.
  const letIn = Math.max(
    lately / Math.max(1, pauseMs / SECOND_MS),
    meanPerSecond,
    SLOWEST_PER_SECOND,
  );
  const isFarOff = letIn < refusedRate / 2;

  const batched = (fromPerSecond: number): Climb => ({
    manner: 'batched',
    fromPerSecond,
    sinceMs,
    doublingMs: BATCHED_DOUBLING_MS,
  });
  const isBatched = climb?.manner === 'batched' && pauseMs === SECOND_MS;
  // Only the batch that follows a pause is sure to find the whole allowance. A later one may be early.
  if (isBatched && atMs - climb.sinceMs >= SECOND_MS)
    return batched(Math.max(lately, climb.fromPerSecond));
  // A rough climb that ends this soon shows that the first burst was a whole second's allowance.
  const wasRight = climb?.manner === 'rough' && refusedRate < 2 * climb.fromPerSecond;
  if ((isBatched || (wasRight && pauseMs === SECOND_MS)) && !isFarOff && lately >= SMALLEST_BATCH)
    return batched(lately);

  const wasBatchTooBig = isBatched && isFarOff;
  const trusted = wasBatchTooBig
    ? refusedRate
    : Math.min(letIn, rateAt(climb, atMs - NOTICE_LAG_MS));
  const fromPerSecond = Math.max(SLOWEST_PER_SECOND, MARGIN * trusted);
  const wastedMs = Math.min(pauseMs, SECOND_MS);
  if (isFarOff && !wasBatchTooBig) {
    const doublingMs = Math.max(ROUGH_DOUBLING.leastMs, ROUGH_DOUBLING.pauses * wastedMs);
    return { manner: 'rough', fromPerSecond, sinceMs, doublingMs };
  }
  const costMs = Math.max(wastedMs, SECOND_MS / Math.max(1, fromPerSecond));
  return { manner: 'even', fromPerSecond, sinceMs, doublingMs: DOUBLING_PAUSES * costMs };
}
