import type { ReactElement } from 'react';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';

interface IntroProps {
  title: string;
  message: string;
  align?: 'center';
}

/** The heading that opens a step, and the sentence beneath it. */
export function Intro({ title, message, align }: IntroProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="heading" align={align} aria-live="polite">
        {title}
      </Text>
      <Text colour="muted" align={align}>
        {message}
      </Text>
    </Stack>
  );
}
