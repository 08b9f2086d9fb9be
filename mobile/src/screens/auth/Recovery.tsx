import type { Forgotten, PendingReset } from '@money-transfer/core/people/api/account';
import type { VerifyRequest } from '@money-transfer/core/people/api/auth';
import { formatPhone } from '@money-transfer/core/people/phone';
import { useState, type ReactElement } from 'react';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { requestRecoveryCode, submitRecoveryCode } from '../../services/auth/recovery';
import { RequestFailure } from '../../services/client/failure';
import { CodeStep } from './CodeStep';
import { NothingToReset } from './NothingToReset';
import { RecoveryChoice } from './RecoveryChoice';
import { RecoveryOutcome } from './RecoveryOutcome';
import { RecoveryProof } from './RecoveryProof';

interface RecoveryProps {
  suggested: Forgotten;
  /** For someone who is signed out, and so has to say whose account it is. */
  typedPhone?: string;
  /** Given where signing up is possible. */
  onSignUp?: () => void;
  onClose: () => void;
}

type Step =
  | { name: 'choice'; notice?: string }
  | { name: 'code'; challengeId: string }
  | { name: 'proof'; recoveryToken: string }
  | { name: 'no-pins'; message: string; maySignUp: boolean }
  | { name: 'outcome'; reset: PendingReset };

/** Resets a forgotten password or PIN. It needs no navigator, so that it also runs over the lock. */
export function Recovery({
  suggested,
  typedPhone = '',
  onSignUp,
  onClose,
}: RecoveryProps): ReactElement {
  const [{ forgotten, phone }, setSubject] = useState({ forgotten: suggested, phone: typedPhone });
  const [step, setStep] = useState<Step>({ name: 'choice' });
  const requestCode = useCodeRequest(requestRecoveryCode);
  const restart = (notice?: string): void => setStep({ name: 'choice', notice });
  useHardwareBack(step.name === 'code' || step.name === 'proof' ? restart : onClose);

  async function submitCode(answer: VerifyRequest): Promise<void> {
    try {
      setStep({ name: 'proof', ...(await submitRecoveryCode(answer)) });
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      const { code, message } = error.problem;
      if (code !== 'sign_up_unfinished' && code !== 'no_pins') throw error;
      setStep({ name: 'no-pins', message, maySignUp: code === 'sign_up_unfinished' });
    }
  }

  switch (step.name) {
    case 'choice':
      return (
        <RecoveryChoice
          suggested={forgotten}
          typedPhone={phone}
          notice={step.notice}
          onBack={onClose}
          onChoose={async (subject) => {
            const { challengeId } = await requestCode(subject.phone);
            setSubject(subject);
            setStep({ name: 'code', challengeId });
          }}
        />
      );
    case 'code':
      return (
        <CodeStep
          challengeId={step.challengeId}
          message={`If ${formatPhone(phone)} has a wallet, we sent it a six-digit code by SMS.`}
          onSubmit={submitCode}
          onBack={restart}
        />
      );
    case 'proof':
      return (
        <RecoveryProof
          forgotten={forgotten}
          recoveryToken={step.recoveryToken}
          onReset={(reset) => setStep({ name: 'outcome', reset })}
          onRestart={restart}
        />
      );
    case 'no-pins':
      return (
        <NothingToReset
          message={step.message}
          onSignUp={step.maySignUp ? onSignUp : undefined}
          onClose={onClose}
        />
      );
    case 'outcome':
      return <RecoveryOutcome forgotten={forgotten} reset={step.reset} onClose={onClose} />;
  }
}
