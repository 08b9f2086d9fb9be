import type { Services } from '../../app/services';
import { nextIdleTurn } from './idle-turn';

const POLL_MS = 500;

export interface Job {
  lane: string;
}

/**
 * Work is rows with a due time. `claim` takes due rows with SKIP LOCKED and moves their due time
 * ahead as a lease, so a crash loses nothing and any number of nodes can run.
 */
export interface Queue<Claimed extends Job = Job> {
  name: string;
  /** Each lane has its own capacity, so a stuck one never holds up another. */
  lanes(services: Services): string[];
  laneCapacity: number;
  /** Takes at most `room[i]` jobs from `lanes[i]`. */
  claim(services: Services, lanes: string[], room: number[]): Promise<Claimed[]>;
  run(services: Services, job: Claimed): Promise<void>;
  /** Runs as the node stops, for work that is only in its memory, where no other node finds it. */
  flush?(services: Services): Promise<void>;
}

export interface Worker {
  /** Runs everything that is due, and says whether there was anything. */
  drain(): Promise<boolean>;
  stop(): Promise<void>;
}

export function startWorker(services: Services, queue: Queue): Worker {
  const lanes = queue.lanes(services);
  const running = new Map(lanes.map((lane) => [lane, new Set<Promise<void>>()]));
  const allRunning = (): Promise<void>[] => [...running.values()].flatMap((jobs) => [...jobs]);
  const roomIn = (lane: string): number => queue.laneCapacity - (running.get(lane)?.size ?? 0);
  const logFailure = (err: unknown): void =>
    services.log.error({ err, queue: queue.name }, 'queued work failed');

  let backloggedLanes = new Set<string>();
  let claiming: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;
  let startedCount = 0;

  function start(job: Job): void {
    const done: Promise<void> = queue
      .run(services, job)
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
      const room = lanes.map(roomIn);
      const jobs = await queue.claim(services, lanes, room);
      backloggedLanes = new Set(
        lanes.filter((lane, i) => jobs.filter((job) => job.lane === lane).length === room[i]),
      );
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
  services.wakeUps.on(queue.name, (lane?: string) => {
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
      await queue.flush?.(services).catch(logFailure);
    },
  };
}
