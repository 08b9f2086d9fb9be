// For work that every feed can want at once, as after a restart or an outage. A wave's tasks share
// their statements, so it uses about one connection, and payments get their turn between waves.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export const WAVE_SIZE = 100;
/** A task that waits for a locked row is left behind, so that it holds up no stranger. */
const LONGEST_WAVE_MS = 100;

export type InWave = <Result>(task: () => Promise<Result> | Result) => Promise<Result>;

export function createWaves(): InWave {
  const waiting: (() => Promise<void>)[] = [];
  let isRunning = false;

  async function run(): Promise<void> {
    isRunning = true;
    await nextTurn();
    while (waiting.length > 0) {
      const startedMs = performance.now();
      const wave = waiting.splice(0, WAVE_SIZE).map((start) => start());
      await Promise.race([Promise.all(wave), sleep(LONGEST_WAVE_MS, undefined, { ref: false })]);
      // Resting as long as it worked leaves at least half of the time to everything else.
      if (waiting.length > 0) await sleep(Math.min(performance.now() - startedMs, LONGEST_WAVE_MS));
    }
    isRunning = false;
  }

  return (task) =>
    new Promise((resolve, reject) => {
      waiting.push(() => Promise.resolve().then(task).then(resolve, reject));
      if (!isRunning) void run();
    });
}
