import { formatPhone } from '@money-transfer/core/people/phone';
import { useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Hem } from '../../components/basics/Hem';
import { Page } from '../../components/layout/Page';
import { PinPad } from '../../components/forms/PinPad';
import { Stack } from '../../components/layout/Stack';
import { Wordmark } from '../../components/basics/Wordmark';
import { BIOMETRIC_NAMES } from '../../hooks/settings/useBiometricSetting';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { useUnlock } from '../../hooks/auth/useUnlock';
import { failedWith } from '../../services/client/failure';
import { useIsLocked, useSessionStore } from '../../stores/session';
import { BIOMETRIC_ICONS } from './BiometricOffer';
import { Intro } from './Intro';
import { PendingResetWarning } from './PendingResetWarning';
import { PinLayout } from './PinLayout';
import { Recovery } from './Recovery';
import { SignOutDialog } from './SignOutDialog';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const describeAttempts = (left: number): string =>
  left === 1 ? '1 attempt left before you are signed out' : `${left} attempts left`;

const maskedPhone = (phone: string): string => formatPhone(phone).replace(/ \d{3} /, ' ••• ');

interface LockProps {
  isInFront: boolean;
  /** For leaving shop mode, which takes the PIN itself and offers a stranger no way to sign out. */
  onBackToShop?: () => void;
}

export function Lock(props: LockProps): ReactElement {
  const [isRecovering, setIsRecovering] = useState(false);
  return isRecovering ? (
    <Recovery suggested="signInPin" onClose={() => setIsRecovering(false)} />
  ) : (
    <LockPad {...props} onForgot={() => setIsRecovering(true)} />
  );
}

function LockPad({
  isInFront,
  onBackToShop,
  onForgot,
}: LockProps & { onForgot: () => void }): ReactElement {
  const phone = useSessionStore((session) => session.phone ?? '');
  const notice = useSessionStore((session) => session.notice);
  const { attemptsLeft, failure, biometrics, withPin, withBiometrics } = useUnlock(
    isInFront,
    !onBackToShop,
  );
  const [isLeaving, setIsLeaving] = useState(false);
  // Otherwise the button would reach the screens beneath the lock.
  useHardwareBack(useIsLocked() ? (onBackToShop ?? (() => BackHandler.exitApp())) : null);

  const attempts = attemptsLeft === undefined ? undefined : describeAttempts(attemptsLeft);
  const intro = (
    <>
      <Wordmark size={44} markOnly />
      <Intro
        title={onBackToShop ? 'Leave shop mode' : 'Welcome back'}
        message={notice ?? `Enter the sign-in PIN for ${maskedPhone(phone)}.`}
        align="center"
      />
    </>
  );
  return (
    <Page wide header={<Hem />}>
      <PendingResetWarning />
      <PinLayout intro={intro}>
        <PinPad
          key={String(isInFront)}
          onComplete={withPin}
          hint={attempts}
          error={failedWith(failure, 'wrong_pin') ? `Wrong PIN. ${attempts}.` : failure?.message}
          extraKey={
            biometrics
              ? {
                  icon: BIOMETRIC_ICONS[biometrics],
                  label: `Unlock with ${BIOMETRIC_NAMES[biometrics]}`,
                  onPress: withBiometrics,
                }
              : undefined
          }
        />
        <Stack row style={styles.links}>
          <Button label="Forgot PIN?" kind="quiet" compact onPress={onForgot} />
          {onBackToShop ? (
            <Button label="Back to shop mode" kind="quiet" compact onPress={onBackToShop} />
          ) : (
            <Button label="Not you?" kind="quiet" compact onPress={() => setIsLeaving(true)} />
          )}
        </Stack>
        <SupportContacts />
      </PinLayout>
      <SignOutDialog visible={isLeaving} onCancel={() => setIsLeaving(false)} />
    </Page>
  );
}

const styles = StyleSheet.create({ links: { flexWrap: 'wrap', justifyContent: 'center' } });
