import { formatPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { submitCode } from '../../services/auth/signIn';
import { CodeStep } from './CodeStep';
import type { SignedOutProps } from './routes';

export function VerifyCode({ route }: SignedOutProps<'VerifyCode'>): ReactElement {
  const { phone, challengeId } = route.params;
  return (
    <CodeStep
      challengeId={challengeId}
      message={`We texted ${formatPhone(phone)} a six-digit code.`}
      onSubmit={(answer) => submitCode(phone, answer)}
    />
  );
}
