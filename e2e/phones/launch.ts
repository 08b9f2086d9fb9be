import { onTestFinished } from 'vitest';
import type { Platform } from './bundles';
import { screenOf } from './screen';
import { createEngine } from './stand-ins/engine';
import { expoGlobal, type Device } from './stand-ins/expo-modules';
import { createNetwork } from './stand-ins/network';
import { reactNativeModules } from './stand-ins/react-native-modules';
import { createViews } from './stand-ins/views';

interface Launch {
  platform: Platform;
  bundle: string;
  device: Device;
  serverUrl: string;
}

/** Runs a bundle and starts its app, as the native shell does when its icon is tapped. */
export function launchApp({ platform, bundle, device, serverUrl }: Launch) {
  const engine = createEngine();
  const { global, faults } = engine;
  const views = createViews(engine);
  const network = createNetwork(engine, platform, serverUrl);

  global.expo = expoGlobal(device, network.ExpoFetchModule);
  global.nativeModuleProxy = {
    ...reactNativeModules(engine, platform, device.storage),
    NativeDOMCxx: views.NativeDOMCxx,
    Networking: network.Networking,
  };
  function quit() {
    engine.stop();
    network.stop();
  }
  onTestFinished(quit);

  engine.run(bundle, `${platform}.bundle`);
  engine.enter(() => global.RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true }));
  return { ...screenOf(views, faults), faults, quit };
}
