import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { BiometricKind } from '../../platform/biometrics';
import { RequestFailure } from '../../services/client/failure';
import { readAttemptsLeft } from '../../services/auth/offlinePin';
import { unlockWithBiometrics, unlockWithPin } from '../../services/auth/unlock';
import { useBiometricSetting } from '../settings/useBiometricSetting';

interface Unlock {
  /** Undefined until the phone's count has been read. */
  attemptsLeft: number | undefined;
  failure: RequestFailure | undefined;
  /** Null unless biometrics are on and still enrolled. */
  biometrics: BiometricKind | null;
  withPin: (pin: string) => Promise<void>;
  withBiometrics: () => Promise<void>;
}

export function useUnlock(isInFront: boolean, takesBiometrics: boolean): Unlock {
  const [attemptsLeft, setAttemptsLeft] = useState<number>();
  const [failure, setFailure] = useState<RequestFailure>();
  const { setting, reread } = useBiometricSetting();
  const biometrics = takesBiometrics && setting?.isOn ? setting.kind : null;

  useEffect(() => void readAttemptsLeft().then(setAttemptsLeft), []);

  function show(error: unknown): void {
    if (!(error instanceof RequestFailure)) throw error;
    setFailure(error);
    setAttemptsLeft((before) => error.problem.attemptsLeft ?? before);
  }
  const withBiometrics = (): Promise<void> =>
    unlockWithBiometrics().catch(async (error: unknown) => {
      show(error);
      await reread();
    });

  // Once only: dismissing the prompt brings the app to the front again.
  const hasPrompted = useRef(false);
  const prompt = useEffectEvent(withBiometrics);
  useEffect(() => {
    if (!biometrics || !isInFront || hasPrompted.current) return;
    hasPrompted.current = true;
    void prompt();
  }, [biometrics, isInFront]);

  return {
    attemptsLeft,
    failure,
    biometrics,
    withPin: (pin) => unlockWithPin(pin).catch(show),
    withBiometrics,
  };
}
