/** Timers in real time, all of which end when the sandbox closes. */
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
