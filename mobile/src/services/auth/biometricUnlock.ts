// Biometrics release a secret that the server issued to this phone. They never see the PIN.
import type { BiometricEnrolment } from '@money-transfer/core/people/api/auth';
import {
  enrolledBiometrics,
  eraseBiometricSecret,
  guardWithBiometrics,
  type BiometricKind,
} from '../../platform/biometrics';
import { api } from '../client/client';
import { vault } from './vault';

const ROUTE = '/devices/current/biometrics';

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
  const { biometricSecret } = await api.put<BiometricEnrolment>(ROUTE);
  await guardWithBiometrics(biometricSecret).then(
    () => vault.write('biometricsOn', true),
    turnBiometricsOff,
  );
}

export async function turnBiometricsOff(): Promise<void> {
  await api.delete(ROUTE);
  await forgetBiometrics();
}

export async function forgetBiometrics(): Promise<void> {
  await Promise.all([vault.erase('biometricsOn'), eraseBiometricSecret()]);
}
