import type { Forgotten, PendingReset } from '@money-transfer/core/api/account';
import { useState, type ReactElement } from 'react';
import { RecoveryChoice, type RecoveryAttempt } from './RecoveryChoice';
import { RecoveryOutcome } from './RecoveryOutcome';
import { RecoveryProof } from './RecoveryProof';

interface RecoveryProps {
  suggested: Forgotten;
  /** For someone who is signed out, and so has to say whose account it is. */
  typedPhone?: string;
  onClose: () => void;
}

/** Resets a forgotten password or PIN. It needs no navigator, so that it also runs over the lock. */
export function Recovery({ suggested, typedPhone, onClose }: RecoveryProps): ReactElement {
  const [attempt, setAttempt] = useState<RecoveryAttempt>();
  const [isProving, setIsProving] = useState(false);
  const [reset, setReset] = useState<PendingReset>();

  if (attempt && reset) {
    return <RecoveryOutcome forgotten={attempt.forgotten} reset={reset} onClose={onClose} />;
  }
  if (attempt && isProving) {
    return (
      <RecoveryProof attempt={attempt} onReset={setReset} onBack={() => setIsProving(false)} />
    );
  }
  return (
    <RecoveryChoice
      suggested={attempt?.forgotten ?? suggested}
      typedPhone={attempt?.phone ?? typedPhone}
      onBack={onClose}
      onCodeSent={(sent) => {
        setAttempt(sent);
        setIsProving(true);
      }}
    />
  );
}
