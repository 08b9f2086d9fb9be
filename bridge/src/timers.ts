/** Timers in real time, all of which end on `close`. */
export interface Timers {
  after(delayMs: number, action: () => void): void;
  close(): void;
}

export function createTimers(): Timers {
  const running = new Set<NodeJS.Timeout>();
  let closed = false;
  return {
    after(delayMs, action) {
      if (closed) return;
      const timer = setTimeout(() => {
        running.delete(timer);
        action();
      }, delayMs);
      running.add(timer);
    },
    close() {
      closed = true;
      running.forEach(clearTimeout);
    },
  };
}

/** Gives undefined when the work takes longer. The work itself goes on. */
export function within<Result>(
  limitMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), limitMs).unref();
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
