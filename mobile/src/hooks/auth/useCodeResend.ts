import { SMS_RESEND_SECONDS } from '@money-transfer/core/money/limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { requestNewCode } from '../../services/auth/signIn';

interface CodeResend {
  /** That of the latest code. */
  challengeId: string;
  secondsLeft: number;
  resend: () => void;
  busy: boolean;
  problem: string | undefined;
}

export function useCodeResend(firstChallengeId: string): CodeResend {
  const [challengeId, setChallengeId] = useState(firstChallengeId);
  // Counted by the clock, because timers stop while the user is reading the SMS in another app.
  const [nowMs, setNowMs] = useState(Date.now);
  const [allowedAtMs, setAllowedAtMs] = useState(nowMs + SMS_RESEND_SECONDS * 1000);
  const secondsLeft = Math.max(0, Math.ceil((allowedAtMs - nowMs) / 1000));

  useEffect(() => {
    if (nowMs >= allowedAtMs) return;
    const tick = setTimeout(() => setNowMs(Date.now()), 1000);
    return () => clearTimeout(tick);
  }, [nowMs, allowedAtMs]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => requestNewCode(challengeId),
    onSuccess: (challenge) => {
      const sentAtMs = Date.now();
      setChallengeId(challenge.challengeId);
      setNowMs(sentAtMs);
      setAllowedAtMs(sentAtMs + SMS_RESEND_SECONDS * 1000);
    },
  });
  return {
    challengeId,
    secondsLeft,
    resend: () => mutate(),
    busy: isPending,
    problem: error?.message,
  };
}
