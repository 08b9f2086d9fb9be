// A JavaScript realm with what Hermes and React Native's C++ give a bundle, and nothing of a
// browser's or of Node's. All else must come from the bundle's own polyfills.
import { constants, createContext, runInContext } from 'node:vm';

/** What V8 has and this React Native's Hermes lacks, by Hermes's release notes and its Intl page. */
const NOT_IN_HERMES = [
  ...['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator'],
  ...['Array.prototype.toSorted', 'Object.groupBy', 'Map.groupBy', 'Promise.withResolvers'],
  ...['Set.prototype.union', 'Set.prototype.intersection', 'Set.prototype.difference'],
  ...['String.prototype.isWellFormed', 'String.prototype.toWellFormed'],
  ...['Intl.PluralRules', 'Intl.RelativeTimeFormat', 'Intl.ListFormat', 'Intl.Segmenter'],
  ...['Intl.DisplayNames', 'Intl.Locale'],
];
const ERROR_LEVEL = 3;
const FRAME_MS = 16;

export function createEngine() {
  const global = createContext(constants.DONT_CONTEXTIFY);
  runInContext(NOT_IN_HERMES.map((name) => `delete globalThis.${name}`).join(';'), global);

  /** All that would have crashed the app or been logged as an error. */
  const faults: string[] = [];
  const noteFault = (error) => void faults.push(error?.stack ?? String(error));
  const timers = new Map();
  let lastTimerId = 0;
  let isStopped = false;

  /** Every call from the native side into JavaScript goes through here. */
  function enter(callback, ...args) {
    try {
      if (!isStopped) callback(...args);
    } catch (error) {
      noteFault(error);
    }
  }
  const later = (callback, ...args) => void setImmediate(enter, callback, ...args);
  const timer =
    (start) =>
    (callback, delayMs = 0, ...args) => {
      if (!isStopped) timers.set(++lastTimerId, start(enter, delayMs, callback, ...args));
      return lastTimerId;
    };
  const clear = (id) => clearTimeout(timers.get(id));
  const bytes = (source) => global.Uint8Array.from(source);

  Object.assign(global, {
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    clearTimeout: clear,
    clearInterval: clear,
    requestAnimationFrame: (draw) => timer(setTimeout)(() => draw(performance.now()), FRAME_MS),
    cancelAnimationFrame: clear,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && noteFault(message),
    atob,
    btoa,
    TextEncoder: class {
      encode = (text) => bytes(Buffer.from(text));
    },
  });
  process.on('unhandledRejection', noteFault);

  return {
    global,
    faults,
    noteFault,
    enter,
    later,
    bytes,
    run: (code: string, filename: string) => enter(() => runInContext(code, global, { filename })),
    stop() {
      isStopped = true;
      timers.forEach((handle) => clearTimeout(handle));
      process.off('unhandledRejection', noteFault);
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
