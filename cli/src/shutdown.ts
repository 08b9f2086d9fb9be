const PARENT_CHECK_MS = 200;

/**
 * Resolves when the process is asked to stop. Later signals are ignored, because one Ctrl+C
 * can arrive twice under npm: from the terminal, and passed on.
 */
export const stopRequested = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());

    // `npm start` passes a signal to its shell, and Debian's shell dies without passing it to us.
    if (process.env.npm_lifecycle_event !== 'start') return;
    const shellId = process.ppid;
    setInterval(() => process.ppid !== shellId && resolve(), PARENT_CHECK_MS).unref();
  });
