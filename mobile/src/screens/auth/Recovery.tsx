import type { Forgotten, PendingReset } from '@money-transfer/core/people/api/account';
import { formatPhone } from '@money-transfer/core/people/phone';
import { useState, type ReactElement } from 'react';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { requestRecoveryCode, submitRecoveryCode } from '../../services/auth/recovery';
import { CodeStep } from './CodeStep';
import { RecoveryChoice } from './RecoveryChoice';
import { RecoveryOutcome } from './RecoveryOutcome';
import { RecoveryProof } from './RecoveryProof';

interface RecoveryProps {
  suggested: Forgotten;
  /** For someone who is signed out, and so has to say whose account it is. */
  typedPhone?: string;
  onClose: () => void;
}

type Step =
  | { name: 'choice'; notice?: string }
  | { name: 'code'; challengeId: string }
  | { name: 'proof'; recoveryToken: string }
  | { name: 'outcome'; reset: PendingReset };

/** Resets a forgotten password or PIN. It needs no navigator, so that it also runs over the lock. */
export function Recovery({ suggested, typedPhone = '', onClose }: RecoveryProps): ReactElement {
  const [{ forgotten, phone }, setSubject] = useState({ forgotten: suggested, phone: typedPhone });
  const [step, setStep] = useState<Step>({ name: 'choice' });
  const requestCode = useCodeRequest(requestRecoveryCode);
  const restart = (notice?: string): void => setStep({ name: 'choice', notice });
  useHardwareBack(step.name === 'code' || step.name === 'proof' ? restart : onClose);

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
          onSubmit={async (answer) =>
            setStep({ name: 'proof', ...(await submitRecoveryCode(answer)) })
          }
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
    case 'outcome':
      return <RecoveryOutcome forgotten={forgotten} reset={step.reset} onClose={onClose} />;
  }
}
