import { useEffect } from 'react';
import { sayAtLock } from '../../services/auth/lock';
import { resumeChanges } from '../../services/client/changes';
import { useChangesStore, type LateOutcome } from '../../stores/changes';
import { useIsLocked, useSessionStore } from '../../stores/session';
import { notify } from './notices';

function titleOf({ name, failure }: LateOutcome): string {
  if (!failure) return `Your ${name} went through`;
  return failure.unanswered ? `Your ${name} is not confirmed` : `Your ${name} did not go through`;
}

function announce(): void {
  const { unshown } = useChangesStore.getState();
  if (unshown.length === 0) return;
  useChangesStore.setState({ unshown: [] });
  for (const outcome of unshown) {
    const { failure } = outcome;
    if (!failure) notify.success(titleOf(outcome));
    else notify[failure.unanswered ? 'warning' : 'error'](titleOf(outcome), failure.message);
  }
}

/** Someone at the lock needs to know which PIN stands. The rest can wait for the unlock. */
function announcePinChange(): void {
  const outcome = useChangesStore
    .getState()
    .unshown.findLast(({ route }) => route === 'PUT /account/pins/:name');
  if (outcome) sayAtLock(`${titleOf(outcome)}.`);
}

/** Says how an overdue change ended, since the screen that made it may have closed. */
export function LateOutcomes(): null {
  const locked = useIsLocked();
  const started = useSessionStore(({ phase }) => phase !== 'starting');

  useEffect(() => void (started && resumeChanges()), [started]);
  useEffect(() => {
    const tell = locked ? announcePinChange : announce;
    tell();
    return useChangesStore.subscribe(tell);
  }, [locked]);
  return null;
}
