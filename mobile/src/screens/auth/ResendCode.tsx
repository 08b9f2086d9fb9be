import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { Stack } from '../../components/Stack';
import type { CodeResend } from '../../hooks/useCodeResend';

export function ResendCode({ secondsLeft, resend, busy, problem }: CodeResend): ReactElement {
  return (
    <Stack gap="xs">
      <Button
        label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
        kind="quiet"
        compact
        disabled={secondsLeft > 0}
        busy={busy}
        onPress={resend}
      />
      <FieldMessage error={problem} align="center" />
    </Stack>
  );
}
