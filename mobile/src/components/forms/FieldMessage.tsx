import type { ReactElement } from 'react';
import { useBalanceWords } from '../../hooks/home/useHiddenBalance';
import { Text } from '../basics/Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
  align?: 'left' | 'center';
}

/** The line beneath an input: its problem or, when it has none, its hint. */
export function FieldMessage({ error, hint, align }: FieldMessageProps): ReactElement | null {
  const discreet = useBalanceWords();
  const message = error || hint;
  if (!message) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      colour={error ? 'negative' : 'muted'}
      align={align}
    >
      {discreet(message)}
    </Text>
  );
}
