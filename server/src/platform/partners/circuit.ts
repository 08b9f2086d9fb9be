// A circuit breaker: a lane that has stopped answering gets one call now and then.
import { SECOND_MS } from '@money-transfer/core/common/time';

const FAILURES_TO_OPEN = 10;
const PROBE_EVERY_MS = 2 * SECOND_MS;

export interface Circuit {
  /** The calls in a row that got no answer, and when the first and the last of them ended. */
  readonly failures: { count: number; firstAtMs: number; lastAtMs: number } | undefined;
  /** When a failure's Retry-After ends. */
  readonly retryAtMs: number;
  room(nowMs: number): number;
  /** Notes a call, and gives what to do if it fails. */
  send(nowMs: number): (failedAtMs: number, retryAfterMs?: number) => void;
  close(): void;
}

export function createCircuit(): Circuit {
  let failures: Circuit['failures'];
  let [answers, probeAtMs, retryAtMs] = [0, 0, 0];
  const isOpen = (): boolean => (failures?.count ?? 0) >= FAILURES_TO_OPEN;

  return {
    get failures() {
      return failures;
    },
    get retryAtMs() {
      return retryAtMs;
    },
    room(nowMs) {
      if (nowMs < retryAtMs) return 0;
      if (!isOpen()) return Infinity;
      return nowMs < probeAtMs ? 0 : 1;
    },
    send(nowMs) {
      const answersBefore = answers;
      probeAtMs = nowMs + PROBE_EVERY_MS;
      return (atMs, retryAfterMs = 0) => {
        retryAtMs = Math.max(retryAtMs, atMs + retryAfterMs);
        // Timeouts end in clumps. They are no outage if other calls were answered meanwhile.
        if (answers > answersBefore) return;
        const { count = 0, firstAtMs = atMs } = failures ?? {};
        failures = { count: count + 1, firstAtMs, lastAtMs: atMs };
      };
    },
    close() {
      failures = undefined;
      answers += 1;
    },
  };
}
