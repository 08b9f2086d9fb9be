// Keeps calls to what a partner allows, which it learns from nothing but refusals. Nodes share no
// state: each backs off when it is refused, and so together they settle at the allowance.
import { SECOND_MS } from '@money-transfer/core/common/time';
import { nextClimb, rateAt, type Climb } from './climb';

const SLOT_MS = 20;
/** Calls may be saved up for this long, so that a late timer loses none. */
const BURST_SECONDS = 0.1;
/** For a refusal that names no wait. */
const OWN_PAUSE_MS = { least: 100, most: SECOND_MS };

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

export function createPace(): Pace {
  let climb: Climb | undefined;
  let lastSecond: Slot[] = [];
  let sinceRefusal: Slot = { atMs: -Infinity, count: 0 };
  let refusedAtMs: number | undefined;
  let [pauses, pauseMs, resumeAtMs, refusedInMs] = [0, 0, 0, 0];
  let [tokens, filledAtMs] = [0, 0];

  /** Only after the pause is it known how many of the calls under way were refused. */
  function resume(atMs: number): void {
    if (climb && sinceRefusal.count <= 0) {
      // A partner that let nothing in gets one call, and time to refuse it, before any more.
      climb = { ...climb, sinceMs: resumeAtMs };
      [tokens, filledAtMs] = [1, resumeAtMs + OWN_PAUSE_MS.least + 2 * refusedInMs];
      return;
    }
    const slots = lastSecond.filter(
      (slot) => climb?.manner !== 'batched' || slot.atMs >= filledAtMs,
    );
    climb = nextClimb(climb, {
      atMs,
      pauseMs,
      resumeAtMs,
      lately: slots.reduce((sum, { count }) => sum + count, 0),
      meanPerSecond: (sinceRefusal.count * SECOND_MS) / (atMs - sinceRefusal.atMs),
    });
    sinceRefusal = { atMs, count: 0 };
    const { manner, fromPerSecond } = climb;
    // Were every short pause to earn a call, being refused would raise a low rate.
    const earned = Math.min(1, 0.5 + (fromPerSecond * pauseMs) / SECOND_MS);
    [tokens, filledAtMs] = [manner === 'batched' ? fromPerSecond : earned, resumeAtMs];
  }

  function fill(nowMs: number): void {
    if (refusedAtMs !== undefined) resume(refusedAtMs);
    refusedAtMs = undefined;
    const perSecond = rateAt(climb, nowMs);
    const seconds = Math.max(0, nowMs - filledAtMs) / SECOND_MS;
    if (perSecond === Infinity) [climb, tokens] = [undefined, Infinity];
    else if (climb?.manner !== 'batched') {
      tokens = Math.min(tokens + perSecond * seconds, 1.5 + perSecond * BURST_SECONDS);
      filledAtMs = Math.max(filledAtMs, nowMs);
    } else if (seconds >= 1) {
      tokens = Math.min(tokens, 0) + Math.floor(perSecond);
      filledAtMs += Math.floor(seconds) * SECOND_MS;
    }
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
