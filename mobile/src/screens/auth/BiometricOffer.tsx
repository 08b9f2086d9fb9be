import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { IconName } from '../../components/Icon';
import { Page } from '../../components/Page';
import { BIOMETRIC_NAMES, useBiometricSetting } from '../../hooks/useBiometricSetting';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { BiometricKind } from '../../platform/biometrics';
import { finishSignIn } from '../../services/signIn';
import { Announcement } from './Announcement';

export const BIOMETRIC_ICONS: Record<BiometricKind, IconName> = {
  face: 'smile',
  fingerprint: 'fingerprint',
};

export function BiometricOffer(): ReactElement | null {
  const { setting, change } = useBiometricSetting();
  const hasNothingToOffer = setting !== undefined && (setting.kind === null || setting.isOn);
  useHardwareBack(finishSignIn);
  useEffect(() => {
    if (hasNothingToOffer) finishSignIn();
  }, [hasNothingToOffer]);
  if (!setting?.kind) return null;

  const name = BIOMETRIC_NAMES[setting.kind];
  const footer = (
    <>
      {change.error && <Callout tone="negative" message={change.error.message} />}
      <Button label={`Use ${name}`} busy={change.isPending} onPress={() => change.mutate(true)} />
      <Button label="Not now" kind="quiet" compact onPress={finishSignIn} />
    </>
  );
  return (
    <Page wide header={null} footer={footer}>
      <Announcement
        icon={BIOMETRIC_ICONS[setting.kind]}
        title="Unlock faster"
        message={`Open the app with ${name}. Payments will still ask for your transaction PIN.`}
      />
    </Page>
  );
}
