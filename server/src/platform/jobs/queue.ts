import { after } from '@money-transfer/core/common/time';
import type { Db } from '../db/database';
import { DatabaseUnavailable } from '../db/outage';
import type { PartnerLane } from '../partners/client';
import type { Deps, Platform, Slot } from '../platform';
import { nextIdleTurn } from './idle-turn';
import type { LaneLease } from './lease';

const POLL_MS = 500;
const PACE_STEP_MS = 10;
const WATCH_MS = 2_000;

export interface Job {
  lane: string;
}

/** Rows with a due time, and what to do with each. */
export interface Queue<Claimed extends Job = Job, Needs = Platform> {
  name: string;
  /** Each lane has its own capacity, so a stuck one never holds up another. */
  lanes(deps: Needs): string[];
  /** How many jobs a lane runs at once, or the partner whose pace and health decide that. */
  laneCapacity: number | { partnerLane(deps: Needs, lane: string): PartnerLane };
  /** A lease that ends early costs a needless repeat, and a long one delays crash recovery. */
  leaseMs(deps: Needs, lane: string): number;
  /** Made by `leaseFrom`. */
  claim(db: Db, now: Date, leases: LaneLease[]): Promise<Claimed[]>;
  run(deps: Needs, job: Claimed): Promise<void>;
  /** Runs on every node every two seconds, to keep in memory what it needs to know of the queue. */
  watch?(deps: Needs): Promise<void>;
  /** Runs as the node stops, for work that is only in its memory, where no other node finds it. */
  flush?(deps: Needs): Promise<void>;
}

export interface Worker {
  /** Runs everything that is due, and says whether there was anything. */
  drain(): Promise<boolean>;
  stop(): Promise<void>;
}

/** Undefined when the lane is full or has older work. The row then waits for a lease like any other. */
export const takeSlot = <Claimed extends Job>(
  { workers }: Deps<'workers'>,
  queue: Pick<Queue<Claimed>, 'name' | 'claim'>,
  lane: string,
): Slot<Claimed> | undefined =>
  workers.get(queue.name)?.takeSlot(lane) as Slot<Claimed> | undefined;

export function startWorker<Needs extends Platform>(deps: Needs, queue: Queue<Job, Needs>): Worker {
  const lanes = queue.lanes(deps);
  const running = new Map(lanes.map((lane) => [lane, new Set<Promise<void>>()]));
  const unfilledSlots = new Set<Promise<void>>();
  const allRunning = (): Promise<void>[] => [...running.values()].flatMap((jobs) => [...jobs]);
  const logFailure = (err: unknown): void => {
    // An outage is logged once, where it is noticed, and not again by every poll.
    const level = err instanceof DatabaseUnavailable ? 'debug' : 'error';
    deps.log[level]({ err, queue: queue.name }, 'queued work failed');
  };
  const runningIn = (lane: string): number => running.get(lane)?.size ?? 0;

  /** The lanes that may have due rows. One that is served goes to the back. */
  const inLine = new Set<string>();
  /** The lanes whose last lease may have left due rows behind. */
  const behind = new Set<string>();
  let claiming: Promise<void> | undefined;
  let watching: Promise<void> | undefined;
  let nextLook: NodeJS.Timeout | undefined;
  let wanted = false;
  let stopped = false;
  let startedCount = 0;

  function start(job: Job): void {
    const done: Promise<void> = queue
      .run(deps, job)
      .catch(logFailure)
      .finally(() => {
        running.get(job.lane)?.delete(done);
        if (inLine.has(job.lane)) wake();
      });
    running.get(job.lane)?.add(done);
    startedCount += 1;
  }

  function roomsIn(waiting: string[]): number[] {
    const { laneCapacity } = queue;
    if (typeof laneCapacity === 'number')
      return waiting.map((lane) => laneCapacity - runningIn(lane));
    return deps.partners.grant(
      waiting.map((lane) => ({
        ...laneCapacity.partnerLane(deps, lane),
        running: runningIn(lane),
      })),
    );
  }

  async function claimWhileWanted(): Promise<void> {
    while (wanted && !stopped) {
      // One claim then serves every wake-up that came meanwhile.
      await nextIdleTurn();
      wanted = false;
      const now = deps.clock.now();
      const waiting = [...inLine];
      const rooms = roomsIn(waiting);
      const leases = waiting
        .map((lane, index) => ({
          lane,
          room: rooms[index] ?? 0,
          until: after(now, queue.leaseMs(deps, lane)),
        }))
        .filter(({ room }) => room > 0);
      for (const [index, lane] of waiting.entries()) if (!rooms[index]) behind.add(lane);
      if (leases.length === 0) return;

      for (const { lane } of leases) inLine.delete(lane);
      const jobs = await queue.claim(deps.db, now, leases);
      for (const { lane, room } of leases) {
        behind.delete(lane);
        if (jobs.filter((job) => job.lane === lane).length < room) continue;
        inLine.add(lane);
        behind.add(lane);
      }
      jobs.forEach(start);
      // What an empty lane did not use may go to another.
      wanted ||= inLine.size > 0;
    }
  }

  function wake(withWork: string[] = []): void {
    for (const lane of withWork) inLine.add(lane);
    wanted = true;
    clearTimeout(nextLook);
    claiming ??= claimWhileWanted()
      .catch(logFailure)
      .finally(() => {
        claiming = undefined;
        if (stopped) return;
        if (wanted) wake();
        // A partner's pace makes room as time passes, and no job's end tells of that.
        else if (inLine.size > 0 && typeof queue.laneCapacity !== 'number') {
          nextLook = setTimeout(wake, PACE_STEP_MS);
        }
      });
  }

  function takeSlot(lane: string): Slot<Job> | undefined {
    if (stopped || behind.has(lane)) return undefined;
    // A partner's room is shared by its lanes, and a slot has made no call yet.
    if ((roomsIn([lane])[0] ?? 0) <= unfilledSlots.size) return undefined;
    let filled: () => void;
    const unfilled = new Promise<void>((resolve) => (filled = resolve));
    unfilledSlots.add(unfilled);
    return {
      until: after(deps.clock.now(), queue.leaseMs(deps, lane)),
      fill(job) {
        unfilledSlots.delete(unfilled);
        if (job) start(job);
        filled();
      },
    };
  }

  const watch = (): Promise<void> | undefined =>
    (watching ??= queue
      .watch?.(deps)
      .catch(logFailure)
      .finally(() => (watching = undefined)));

  const timers = [setInterval(wake, POLL_MS, lanes), setInterval(() => void watch(), WATCH_MS)];
  deps.workers.set(queue.name, { takeSlot });
  deps.wakeUps.on(queue.name, (lane?: string) => wake(lane ? [lane] : lanes));
  wake(lanes);
  void watch();

  return {
    async drain() {
      const countBefore = startedCount - allRunning().length;
      do {
        await Promise.all(allRunning());
        wake(lanes);
        while (claiming) await claiming;
      } while (allRunning().length > 0);
      // One that is under way may have looked before the work was done.
      await watching;
      await watch();
      return startedCount > countBefore;
    },
    async stop() {
      stopped = true;
      [...timers, nextLook].forEach(clearTimeout);
      await Promise.all([claiming, watching, ...unfilledSlots]);
      await Promise.all(allRunning());
      await queue.flush?.(deps).catch(logFailure);
    },
  };
}
