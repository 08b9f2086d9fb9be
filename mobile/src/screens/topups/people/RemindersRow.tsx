import type { ReactElement } from 'react';
import { failureNotice } from '../../../components/feedback/notices';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useSavedChange, useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { setReminders } from '../../../services/topups/top-ups';

export function RemindersRow(): ReactElement {
  const saved = useSavedTopUps().data;
  const change = useSavedChange(setReminders);
  return (
    <SwitchRow
      icon="clock"
      title="Data expiry reminders"
      subtitle="The day before a bundle should end"
      value={change.isPending ? change.variables : (saved?.remindersOn ?? true)}
      disabled={!saved || change.isPending}
      onChange={(on) => change.mutate(on, { onError: failureNotice('Not changed') })}
    />
  );
}
