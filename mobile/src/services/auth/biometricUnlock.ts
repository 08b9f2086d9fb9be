// Biometrics release a secret that the server issued to this phone. They never see the PIN.
import {
  enrolledBiometrics,
  eraseBiometricSecret,
  guardWithBiometrics,
  type BiometricKind,
} from '../../platform/biometrics';
import { api } from '../client/client';
import { vault } from './vault';

export interface BiometricSetting {
  /** Null when the phone has none enrolled. */
  kind: BiometricKind | null;
  isOn: boolean;
}

export async function readBiometricSetting(): Promise<BiometricSetting> {
  const [kind, chosen] = await Promise.all([enrolledBiometrics(), vault.read('biometricsOn')]);
  return { kind, isOn: kind !== null && chosen !== null };
}

/** Stays off if the user dismisses the phone's prompt. */
export async function turnBiometricsOn(): Promise<void> {
  const { biometricSecret } = await api('PUT /devices/current/biometrics');
  await guardWithBiometrics(biometricSecret).then(
    () => vault.write('biometricsOn', true),
    turnBiometricsOff,
  );
}

export async function turnBiometricsOff(): Promise<void> {
  await api('DELETE /devices/current/biometrics');
  await forgetBiometrics();
}

export async function forgetBiometrics(): Promise<void> {
  await Promise.all([vault.erase('biometricsOn'), eraseBiometricSecret()]);
}
