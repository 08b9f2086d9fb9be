import type { ReactElement } from 'react';
import { useChangesStore } from '../../stores/changes';
import { Callout } from './Callout';

export function useOverdueMessage(): string | undefined {
  const name = useChangesStore(({ overdue }) => overdue[0]?.name);
  return (
    name &&
    `No answer yet to your ${name}. It may have gone through, and we will tell you once we know.`
  );
}

/** For a sheet or dialog, which covers its page's banner. */
export function OverdueNote(): ReactElement | null {
  const message = useOverdueMessage();
  return message ? <Callout tone="waiting" message={message} /> : null;
}
