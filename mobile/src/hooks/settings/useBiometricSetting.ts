import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { BiometricKind } from '../../platform/biometrics';
import {
  readBiometricSetting,
  turnBiometricsOff,
  turnBiometricsOn,
  type BiometricSetting,
} from '../../services/auth/biometricUnlock';
import type { RequestFailure } from '../../services/client/failure';

export const BIOMETRIC_NAMES: Record<BiometricKind, string> = {
  face: 'face recognition',
  fingerprint: 'fingerprint',
};

interface BiometricControl {
  /** Undefined until the phone has answered. */
  setting: BiometricSetting | undefined;
  reread: () => Promise<unknown>;
  change: UseMutationResult<void, RequestFailure, boolean>;
}

export function useBiometricSetting(): BiometricControl {
  const { data: setting, refetch: reread } = useQuery({
    queryKey: ['biometrics'],
    queryFn: readBiometricSetting,
    networkMode: 'always',
  });
  const change = useMutation({
    mutationFn: (isOn: boolean) => (isOn ? turnBiometricsOn() : turnBiometricsOff()),
    onSettled: () => reread(),
  });
  return { setting, reread, change };
}
