// Finds how many calls a second a partner allows, from nothing but its refusals. Nodes share no
// state: each drops just under what was let in when it is refused, and climbs while it is not.
import { SECOND_MS } from '@money-transfer/core/common/time';

const SLOT_MS = 20;
/** Under this, the partner's pauses set the pace. */
const SLOWEST_PER_SECOND = 0.7;
const UNPACED_PER_SECOND = 20_000;
/** Calls may be saved up for this long, so that a late timer loses none. */
const BURST_SECONDS = 0.1;
/** For a refusal that names no wait. */
const OWN_PAUSE_MS = { least: 100, most: SECOND_MS };
/** A limiter takes a while to notice a rate that is too high, so the one before it is trusted. */
const NOTICE_LAG_MS = 750;
const MARGIN = 0.96;
/** How many pauses long a climb's doubling is. Each refusal wastes a pause, so they must be rare. */
const DOUBLING_PAUSES = 120;
/** After this long without a refusal, the allowance has probably grown. */
const LEVEL_MS = 40 * SECOND_MS;
/** A burst that was cut short says little about the steady rate, which is then sought quickly. */
const ROUGH_DOUBLING_MS = { least: 2 * SECOND_MS, pauses: 4 };

interface Slot {
  atMs: number;
  count: number;
}

/** A call that the pace has counted. */
export interface Sent {
  atMs: number;
  slot: Slot;
  pauses: number;
}

export interface Pace {
  /** How many calls may start now. Infinity until the partner has refused one. */
  room(nowMs: number): number;
  pausedForMs(nowMs: number): number;
  /** Counts a call. One made without room is paid for by those that follow. */
  send(nowMs: number): Sent;
  refuse(sent: Sent, nowMs: number, retryAfterMs?: number): void;
}

interface Climb {
  fromPerSecond: number;
  sinceMs: number;
  doublingMs: number;
}

/** Level at first, near the rate that worked, and then ever steeper. */
function rateAt(climb: Climb | undefined, nowMs: number): number {
  if (!climb) return Infinity;
  const ageMs = Math.max(0, nowMs - climb.sinceMs);
  const age = ageMs / climb.doublingMs;
  const perSecond =
    climb.fromPerSecond * 2 ** (age ** 2 + (Math.max(0, ageMs - LEVEL_MS) / LEVEL_MS) ** 2);
  return perSecond < UNPACED_PER_SECOND ? perSecond : Infinity;
}

export function createPace(): Pace {
  let climb: Climb | undefined;
  let lastSecond: Slot[] = [];
  let sinceRefusal: Slot = { atMs: -Infinity, count: 0 };
  let refusedAtMs: number | undefined;
  let [pauses, pauseMs, resumeAtMs, refusedInMs] = [0, 0, 0, 0];
  let [tokens, filledAtMs] = [0, 0];

  function nextClimb(atMs: number): Climb {
    if (climb && sinceRefusal.count <= 0) return { ...climb, sinceMs: resumeAtMs };
    const lately = lastSecond.reduce((sum, { count }) => sum + count, 0);
    const letIn = Math.max(
      // A long pause means a long window, which that last second may have used up.
      lately / Math.max(1, pauseMs / SECOND_MS),
      (sinceRefusal.count * SECOND_MS) / (atMs - sinceRefusal.atMs),
      SLOWEST_PER_SECOND,
    );
    const trusted = Math.min(letIn, rateAt(climb, atMs - NOTICE_LAG_MS));
    const fromPerSecond = Math.max(SLOWEST_PER_SECOND, MARGIN * trusted);
    const isRough = letIn < rateAt(climb, atMs) / 2;
    const costMs = Math.min(Math.max(pauseMs, SECOND_MS / fromPerSecond), SECOND_MS);
    const doublingMs = isRough
      ? Math.max(ROUGH_DOUBLING_MS.least, ROUGH_DOUBLING_MS.pauses * Math.min(pauseMs, SECOND_MS))
      : DOUBLING_PAUSES * costMs;
    return { fromPerSecond, sinceMs: resumeAtMs, doublingMs };
  }

  function fill(nowMs: number): void {
    // Only after the pause is it known how many of the calls under way were refused.
    if (refusedAtMs !== undefined) {
      climb = nextClimb(refusedAtMs);
      const isShut = sinceRefusal.count <= 0;
      if (!isShut) sinceRefusal = { atMs: refusedAtMs, count: 0 };
      // A partner that let nothing in gets one call, and time to refuse it, before any more.
      const probeMs = isShut ? OWN_PAUSE_MS.least + 2 * refusedInMs : 0;
      // Were every short pause to earn a call, being refused would raise a low rate.
      tokens = isShut ? 1 : Math.min(1, 0.5 + (climb.fromPerSecond * pauseMs) / SECOND_MS);
      [refusedAtMs, filledAtMs] = [undefined, resumeAtMs + probeMs];
    }
    const perSecond = rateAt(climb, nowMs);
    const earned = (perSecond * Math.max(0, nowMs - filledAtMs)) / SECOND_MS;
    tokens =
      perSecond === Infinity
        ? Infinity
        : Math.min(tokens + earned, 1.5 + perSecond * BURST_SECONDS);
    filledAtMs = Math.max(filledAtMs, nowMs);
  }

  return {
    pausedForMs: (nowMs) => Math.max(0, resumeAtMs - nowMs),
    room(nowMs) {
      if (nowMs < resumeAtMs) return 0;
      fill(nowMs);
      return Math.max(0, Math.floor(tokens));
    },
    send(nowMs) {
      fill(nowMs);
      let slot = lastSecond.at(-1);
      if (!slot || nowMs - slot.atMs >= SLOT_MS) {
        slot = { atMs: nowMs, count: 0 };
        lastSecond = [...lastSecond.filter(({ atMs }) => nowMs - atMs < SECOND_MS), slot];
      }
      slot.count += 1;
      sinceRefusal.count += 1;
      tokens -= 1;
      return { atMs: nowMs, slot, pauses };
    },
    refuse(sent, nowMs, retryAfterMs = 0) {
      sent.slot.count -= 1;
      if (sent.atMs > sinceRefusal.atMs) sinceRefusal.count -= 1;
      // The calls that were under way together are one refusal.
      if (sent.pauses === pauses) {
        refusedInMs = nowMs - sent.atMs;
        const ownMs = sinceRefusal.count > 0 ? refusedInMs : 2 * pauseMs;
        pauseMs = Math.max(retryAfterMs || Math.min(ownMs, OWN_PAUSE_MS.most), OWN_PAUSE_MS.least);
        [pauses, refusedAtMs] = [pauses + 1, nowMs];
        resumeAtMs = Math.max(resumeAtMs, nowMs + pauseMs);
      }
      resumeAtMs = Math.max(resumeAtMs, nowMs + retryAfterMs);
    },
  };
}
