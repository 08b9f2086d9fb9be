import type { ReactElement } from 'react';
import { failureNotice } from '../../components/feedback/notices';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { BIOMETRIC_NAMES, useBiometricSetting } from '../../hooks/settings/useBiometricSetting';
import { useOnline } from '../../hooks/common/useOnline';
import type { BiometricKind } from '../../platform/biometrics';
import { BIOMETRIC_ICONS } from '../auth/BiometricOffer';

export function BiometricsRow({ kind }: { kind: BiometricKind }): ReactElement {
  const { setting, change } = useBiometricSetting();
  const online = useOnline();
  return (
    <SwitchRow
      icon={BIOMETRIC_ICONS[kind]}
      title={`Unlock with ${BIOMETRIC_NAMES[kind]}`}
      subtitle="Payments still need your transaction PIN."
      value={setting?.isOn ?? false}
      disabled={change.isPending || !online}
      onChange={(isOn) => change.mutate(isOn, { onError: failureNotice('Not changed') })}
    />
  );
}
