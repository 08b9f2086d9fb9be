import { readDeviceName } from '@money-transfer/core/people/devices';
import { modelName } from 'expo-device';

/** The model, by which a user tells phones apart. One that the server would refuse is left out. */
export function deviceName(): string | undefined {
  const name = readDeviceName(modelName ?? '');
  return name.ok ? name.value : undefined;
}
