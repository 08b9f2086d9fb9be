/**
 * Resolves when the process is asked to stop. Later signals are ignored, because one Ctrl+C
 * arrives twice under npm: from the terminal, and passed on.
 */
export const stopRequested = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
