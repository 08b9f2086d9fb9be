// Who may call one partner next: those who wait for the answer, then new work, then status queries.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, type Clock } from '@money-transfer/core/common/time';
import { createCircuit, type Circuit } from './circuit';
import { createConcurrency, type Concurrency } from './concurrency';
import type { Exchanged } from './exchange';
import { createPace } from './pace';

/** Under a backlog that never ends, queries still get one call after this many others. */
const SENDS_PER_QUERY = 19;
/** A lane may hold this share of what the others leave of the cap, so a stuck one leaves some. */
const LANE_SHARE = 0.8;
const FAILURES_TO_STALL = 3;
/** With no call for this long, only a new one can tell whether a lane is still down. */
const STALL_KNOWN_MS = MINUTE_MS;
/** A pending order is asked about every ten minutes, so a longer gap parts one outage from the next. */
const OUTAGE_GAP_MS = 12 * MINUTE_MS;
const LOOK_AGAIN_MS = 20;

export interface Purpose {
  /** Names the queue's lane that makes the call. A call without one goes ahead of every lane. */
  lane?: string;
  /** Billers ration status queries by rules of their own, so a refused one slows only the others. */
  isQuery?: boolean;
}

/** A lane that may have work, and how many of its jobs are under way. */
export type Want = Purpose & { lane: string; running: number };

/** What this node has seen of a lane. */
export interface Stall {
  /** How long its new work has been getting no answer. */
  downMs: number;
  /** What is left of a wait that the partner asked for. */
  pausedMs: number;
}

export interface Traffic {
  /** How many jobs each lane may start now. Earlier lanes get the odd ones. */
  grant(wants: Want[]): number[];
  /** A pause has begun, or the cap was reached, since the call was granted. */
  isShut(purpose: Purpose): boolean;
  /** Holds every lane back, and waits out a pause. False if it will outlast the deadline. */
  awaitTurn(purpose: Purpose, deadlineMs: number): Promise<boolean>;
  /** Notes a call, and gives what to do with its result. */
  send(purpose: Purpose): (result: Exchanged<unknown>) => void;
  stallOf(lane: string): Stall;
}

interface Flow {
  circuit: Circuit;
  concurrency: Concurrency;
}

interface Lane extends Record<'sends' | 'queries', Flow> {
  lastCallAtMs: number;
  /** When its first call after a long gap was made. */
  inUseSinceMs: number;
}

export function createTraffic(clock: Clock, maxOpen: number, timeoutMs: number): Traffic {
  const [pace, queryPace] = [createPace(), createPace()];
  const lanes = new Map<string, Lane>();
  let [open, openOnLanes, waiting, sendsInARow] = [0, 0, 0, 0];
  const nowMs = (): number => clock.now().getTime();

  function laneNamed(name: string): Lane {
    const newFlow = (): Flow => ({
      circuit: createCircuit(),
      concurrency: createConcurrency(timeoutMs),
    });
    const lane = lanes.get(name) ?? {
      sends: newFlow(),
      queries: newFlow(),
      lastCallAtMs: 0,
      inUseSinceMs: 0,
    };
    lanes.set(name, lane);
    return lane;
  }

  const flowOf = (lane: string, isQuery = false): Flow =>
    laneNamed(lane)[isQuery ? 'queries' : 'sends'];

  function roomFor({ lane, isQuery, running }: Want, free: number, atMs: number): number {
    const { circuit, concurrency } = flowOf(lane, isQuery);
    const share = Math.max(1, Math.floor((free + concurrency.open) * LANE_SHARE));
    const rooms = [circuit.room(atMs), concurrency.limit - running, share - concurrency.open, free];
    return Math.max(0, Math.min(...rooms));
  }

  function grant(wants: Want[]): number[] {
    const atMs = nowMs();
    const granted = new Map<Want, number>();
    let free = maxOpen - open;

    /** Shares calls out evenly, and gives how many are left over. */
    function deal(among: Want[], calls: number): number {
      return among.reduce((left, want, index) => {
        const room = Math.min(Math.ceil(left / (among.length - index)), roomFor(want, free, atMs));
        granted.set(want, room);
        free -= room;
        return left - room;
      }, calls);
    }

    const ready = wants.filter((want) => roomFor(want, free, atMs) > 0);
    const [sends, queries] = [
      ready.filter((want) => !want.isQuery),
      ready.filter((want) => want.isQuery),
    ];
    const calls = waiting > 0 ? 0 : pace.room(atMs);
    const queryCalls = queryPace.room(atMs);
    if (calls === Infinity) sendsInARow = 0;
    const owed = sendsInARow < SENDS_PER_QUERY ? 0 : Math.min(1, queries.length, calls, queryCalls);
    deal(queries, Math.min(deal(sends, calls - owed) + owed, queryCalls));
    return wants.map((want) => granted.get(want) ?? 0);
  }

  const pausedForMs = ({ isQuery }: Purpose): number =>
    Math.max(pace.pausedForMs(nowMs()), isQuery ? queryPace.pausedForMs(nowMs()) : 0);

  async function awaitTurn(purpose: Purpose, deadlineMs: number): Promise<boolean> {
    while (pausedForMs(purpose) > 0) {
      if (performance.now() + pausedForMs(purpose) > deadlineMs) return false;
      waiting += 1;
      await sleep(LOOK_AGAIN_MS);
      waiting -= 1;
    }
    return true;
  }

  function noteCall(lane: Lane): void {
    if (nowMs() - lane.lastCallAtMs > OUTAGE_GAP_MS) lane.inUseSinceMs = nowMs();
    lane.lastCallAtMs = nowMs();
  }

  function sendOnLane(lane: string, isQuery = false): (result: Exchanged<unknown>) => void {
    noteCall(laneNamed(lane));
    const { circuit, concurrency } = flowOf(lane, isQuery);
    const [fail, end, startedMs] = [circuit.send(nowMs()), concurrency.send(), performance.now()];
    sendsInARow = isQuery ? 0 : sendsInARow + 1;
    openOnLanes += 1;
    return ({ reply: { outcome }, retryAfterMs }) => {
      openOnLanes -= 1;
      const isAnswered = outcome === 'answered' || outcome === 'duplicate';
      end(isAnswered ? performance.now() - startedMs : undefined);
      if (outcome === 'unknown' || outcome === 'unsent') fail(nowMs(), retryAfterMs);
      if (!isAnswered) return;
      circuit.close();
      // A partner that knows of an order has been taking them.
      if (isQuery) flowOf(lane).circuit.close();
    };
  }

  function send({ lane, isQuery }: Purpose): (result: Exchanged<unknown>) => void {
    const sent = pace.send(nowMs());
    const query = isQuery ? queryPace.send(nowMs()) : undefined;
    const endOnLane = lane === undefined ? undefined : sendOnLane(lane, isQuery);
    open += 1;
    return (result) => {
      open -= 1;
      endOnLane?.(result);
      if (result.reply.outcome !== 'throttled') return;
      if (query) queryPace.refuse(query, nowMs(), result.retryAfterMs);
      else pace.refuse(sent, nowMs(), result.retryAfterMs);
    };
  }

  function stallOf(lane: string): Stall {
    const { sends, queries, inUseSinceMs } = laneNamed(lane);
    const { count = 0, firstAtMs = 0, lastAtMs = 0 } = sends.circuit.failures ?? {};
    const knownAtMs = Math.max(lastAtMs, queries.circuit.failures?.lastAtMs ?? 0);
    const isDown = count >= FAILURES_TO_STALL && nowMs() - knownAtMs < STALL_KNOWN_MS;
    const pausedMs = Math.max(pausedForMs({}), sends.circuit.retryAtMs - nowMs());
    return { downMs: isDown ? nowMs() - Math.max(firstAtMs, inUseSinceMs) : 0, pausedMs };
  }

  // A slot and a lease can be granted the same room, so the limits are held at the call too.
  function isShut(purpose: Purpose): boolean {
    const { lane, isQuery } = purpose;
    const openOnLane = lane === undefined ? 0 : flowOf(lane, isQuery).concurrency.open;
    const isFull = openOnLane >= Math.max(1, Math.floor(maxOpen * LANE_SHARE));
    return isFull || openOnLanes >= maxOpen || pausedForMs(purpose) > 0;
  }

  return { grant, isShut, awaitTurn, send, stallOf };
}
