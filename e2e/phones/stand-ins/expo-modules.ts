// The native halves of Expo's packages. A method that is missing here fails when it is called.
import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import appConfig from '../../../mobile/app.json';

/** What a phone keeps while the app is not running. */
export class Device {
  storage = new Map<string, string>();
  keychain = new Map<string, string>();
  tray = new Map<string, { title: string; body: string }>();
  allowsNotifications = false;
  soundsPlayed = 0;
}

export class SharedObject {
  #events = new EventEmitter();
  addListener(event, listener) {
    this.#events.on(event, listener);
    return { remove: () => this.removeListener(event, listener) };
  }
  removeListener(event, listener) {
    this.#events.off(event, listener);
  }
  emit(event, ...args) {
    this.#events.emit(event, ...args);
  }
}

const done = async () => undefined;

class EmptyFolder {
  exists = false;
  constructor(uri) {
    Object.assign(this, { uri });
  }
  validatePath() {}
}

function notificationModules(device: Device) {
  const permission = async () => ({
    granted: device.allowsNotifications,
    status: device.allowsNotifications ? 'granted' : 'undetermined',
    canAskAgain: true,
  });
  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync() {
        device.allowsNotifications = true;
        return permission();
      },
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: done,
      getNotificationChannelAsync: async () => ({ importance: 6 }),
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (id, content) => void device.tray.set(id, content),
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoBadgeModule: { setBadgeCountAsync: done },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoNotificationPresenter: {},
    ExpoNotificationsHandlerModule: {},
    ExpoNotificationCategoriesModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoBackgroundNotificationTasksModule: {},
    ExpoPushTokenManager: {},
  };
}

/** The global that expo-modules-core installs. */
export function expoGlobal(device: Device, ExpoFetchModule: object) {
  const { keychain } = device;
  const modules = {
    ...notificationModules(device),
    ExpoFetchModule,
    ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig.expo },
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: done },
    ExpoDevice: { modelName: 'Stand-in' },
    ExpoCrypto: {
      randomUUID,
      getRandomValues: (array) => randomFillSync(array),
      digestStringAsync: async (name, text, { encoding }) =>
        createHash(name).update(text).digest(encoding),
    },
    ExpoSecureStore: {
      canUseBiometricAuthentication: () => false,
      getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    },
    ExpoScreenCapture: {
      preventScreenCapture: done,
      allowScreenCapture: done,
      enableAppSwitcherProtection: done,
    },
    ExpoHaptics: { selectionAsync: done, notificationAsync: done, impactAsync: done },
    FileSystem: {
      cacheDirectory: 'file:///cache/',
      FileSystemDirectory: EmptyFolder,
      FileSystemFile: class {},
    },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoAudio: {
      setAudioModeAsync: done,
      AudioPlayer: class {
        seekTo = done;
        play() {
          device.soundsPlayed += 1;
        }
      },
      AudioRecorder: class {},
    },
    ExpoKeepAwake: { activate: done, deactivate: done },
    ExpoSpeech: {},
    ExpoApplication: {},
    ExpoClipboard: {},
    ExpoContacts: {},
    ExpoLocalAuthentication: {},
    ExpoPrint: {},
    ExpoSharing: {},
  };
  return {
    EventEmitter: SharedObject,
    NativeModule: SharedObject,
    SharedObject,
    SharedRef: SharedObject,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, module]) => [
        name,
        Object.assign(new SharedObject(), module),
      ]),
    ),
  };
}
