// The native modules of React Native and of the libraries that are not Expo's, by the names that
// their JavaScript asks for. A module that is missing here is missing for the app too.
import type { Platform } from '../bundles';
import type { Engine } from './engine';
import { WINDOW } from './views';

const nothing = () => undefined;
const withConstants = (constants: object) => ({ getConstants: () => constants });
const EMITTER = { addListener: nothing, removeListeners: nothing };

/** For a module that only takes orders, such as to vibrate: each of its methods does nothing. */
const obedient = (answers = {}) =>
  new Proxy(answers, { get: (known, name) => (name in known ? known[name] : nothing) });

export function reactNativeModules(
  engine: Engine,
  platform: Platform,
  storage: Map<string, string>,
) {
  const { global, enter, later, noteFault } = engine;
  const answerNo = (answer) => later(answer, false);
  const accessibility = obedient({
    isReduceMotionEnabled: answerNo,
    isTouchExplorationEnabled: answerNo,
    getCurrentReduceMotionState: answerNo,
    getCurrentVoiceOverState: answerNo,
  });
  const linking = obedient({ getInitialURL: async () => null });
  const animated = obedient({
    queueAndExecuteBatchedOperations: undefined,
    getValue: (_tag, answer) => later(answer, 0),
    startAnimatingNode: (_id, _tag, { toValue }, end) =>
      later(end, { finished: true, value: toValue }),
  });

  const ofPlatform = {
    android: {
      PlatformConstants: withConstants({ Version: 35, reactNativeVersion: {} }),
      AccessibilityInfo: accessibility,
      IntentAndroid: linking,
      DeviceEventManager: obedient(),
      SoundManager: obedient(),
    },
    ios: {
      PlatformConstants: withConstants({ osVersion: '26.0', interfaceIdiom: 'phone' }),
      AccessibilityManager: accessibility,
      LinkingManager: linking,
      KeyboardObserver: EMITTER,
    },
  }[platform];

  return {
    ...ofPlatform,
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    AppState: obedient(withConstants({ initialAppState: 'active' })),
    Appearance: obedient({ getColorScheme: () => 'light' }),
    StatusBarManager: obedient(withConstants({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 })),
    ExceptionsManager: { reportException: ({ message }) => noteFault(message) },
    NativeMicrotasksCxx: { queueMicrotask: (task) => queueMicrotask(() => enter(task)) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task) => global.setTimeout(task, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: global.clearTimeout,
    },
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    // With no answer, each flag takes React Native's default.
    NativeReactNativeFeatureFlagsCxx: obedient(),
    FileReaderModule: {},
    ImageLoader: obedient(),
    Vibration: obedient(),
    RNViewShot: {},
    RNCNetInfo: obedient({
      getCurrentState: async () => ({ type: 'cellular', isConnected: true, details: {} }),
    }),
    RNCAsyncStorage: {
      getAllKeys: (done) => later(done, null, [...storage.keys()]),
      multiGet: (keys, done) =>
        later(
          done,
          null,
          keys.map((key) => [key, storage.get(key) ?? null]),
        ),
      multiSet(entries, done) {
        for (const [key, value] of entries) storage.set(key, value);
        later(done, null);
      },
      multiRemove(keys, done) {
        for (const key of keys) storage.delete(key);
        later(done, null);
      },
    },
  };
}
