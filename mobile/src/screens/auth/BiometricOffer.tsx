import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import type { IconName } from '../../components/basics/Icon';
import { Page } from '../../components/layout/Page';
import { BIOMETRIC_NAMES, useBiometricSetting } from '../../hooks/settings/useBiometricSetting';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import type { BiometricKind } from '../../platform/biometrics';
import { finishSignIn } from '../../services/auth/signIn';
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
