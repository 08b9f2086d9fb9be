import { after } from '@money-transfer/core/common/time';
import type { Db } from '../db/database';
import { DatabaseUnavailable } from '../db/outage';
import type { Platform } from '../platform';
import { nextIdleTurn } from './idle-turn';
import type { LaneLease } from './lease';

const POLL_MS = 500;

export interface Job {
  lane: string;
}

/** Rows with a due time, and what to do with each. */
export interface Queue<Claimed extends Job = Job, Needs = Platform> {
  name: string;
  /** Each lane has its own capacity, so a stuck one never holds up another. */
  lanes(deps: Needs): string[];
  laneCapacity: number;
  /** A lease that ends early costs a needless repeat, and a long one delays crash recovery. */
  leaseMs(deps: Needs, lane: string): number;
  /** Made by `leaseFrom`. */
  claim(db: Db, now: Date, leases: LaneLease[]): Promise<Claimed[]>;
  run(deps: Needs, job: Claimed): Promise<void>;
  /** Runs as the node stops, for work that is only in its memory, where no other node finds it. */
  flush?(deps: Needs): Promise<void>;
}

export interface Worker {
  /** Runs everything that is due, and says whether there was anything. */
  drain(): Promise<boolean>;
  stop(): Promise<void>;
}

export function startWorker<Needs extends Platform>(deps: Needs, queue: Queue<Job, Needs>): Worker {
  const lanes = queue.lanes(deps);
  const running = new Map(lanes.map((lane) => [lane, new Set<Promise<void>>()]));
  const allRunning = (): Promise<void>[] => [...running.values()].flatMap((jobs) => [...jobs]);
  const roomIn = (lane: string): number => queue.laneCapacity - (running.get(lane)?.size ?? 0);
  const logFailure = (err: unknown): void => {
    // An outage is logged once, where it is noticed, and not again by every poll.
    const level = err instanceof DatabaseUnavailable ? 'debug' : 'error';
    deps.log[level]({ err, queue: queue.name }, 'queued work failed');
  };

  let backloggedLanes = new Set<string>();
  let claiming: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;
  let startedCount = 0;

  function start(job: Job): void {
    const done: Promise<void> = queue
      .run(deps, job)
      .catch(logFailure)
      .finally(() => {
        running.get(job.lane)?.delete(done);
        if (backloggedLanes.has(job.lane)) wake();
      });
    running.get(job.lane)?.add(done);
    startedCount += 1;
  }

  async function claimWhileWanted(): Promise<void> {
    while (wanted && !stopped) {
      // One claim then serves every wake-up that came meanwhile.
      await nextIdleTurn();
      wanted = false;
      const now = deps.clock.now();
      const leases = lanes.map((lane) => ({
        lane,
        room: roomIn(lane),
        until: after(now, queue.leaseMs(deps, lane)),
      }));
      const jobs = await queue.claim(deps.db, now, leases);
      const filled = leases.filter(
        ({ lane, room }) => jobs.filter((job) => job.lane === lane).length === room,
      );
      backloggedLanes = new Set(filled.map(({ lane }) => lane));
      jobs.forEach(start);
    }
  }

  function wake(): void {
    wanted = true;
    claiming ??= claimWhileWanted()
      .catch(logFailure)
      .finally(() => {
        claiming = undefined;
        if (wanted && !stopped) wake();
      });
  }

  const poll = setInterval(wake, POLL_MS);
  deps.wakeUps.on(queue.name, (lane?: string) => {
    // A full lane is claimed from again as soon as one of its jobs ends.
    if (lane && roomIn(lane) === 0) backloggedLanes.add(lane);
    else wake();
  });
  wake();

  return {
    async drain() {
      const countBefore = startedCount - allRunning().length;
      do {
        await Promise.all(allRunning());
        wake();
        while (claiming) await claiming;
      } while (allRunning().length > 0);
      return startedCount > countBefore;
    },
    async stop() {
      stopped = true;
      clearInterval(poll);
      await claiming;
      await Promise.all(allRunning());
      await queue.flush?.(deps).catch(logFailure);
    },
  };
}
