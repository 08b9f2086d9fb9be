import {
  DECISION_DAYS,
  DISPUTE_REASONS,
  readDisputeNote,
  REASON_LABELS,
  type DisputeReason,
} from '@money-transfer/core/cards/disputes/rules';
import { accept, reject, type Reader } from '@money-transfer/core/common/reading';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text } from '../../../components/basics/Text';
import { Callout } from '../../../components/feedback/Callout';
import { FormField } from '../../../components/forms/FormField';
import { PickerField } from '../../../components/forms/PickerField';
import { Page } from '../../../components/layout/Page';
import { Stack } from '../../../components/layout/Stack';
import { refreshCards } from '../../../hooks/cards/useCards';
import { useDraftForm } from '../../../hooks/common/useDraftForm';
import { useIfFocused } from '../../../hooks/common/useIfFocused';
import type { ScreenProps } from '../../../navigation/routes';
import { openDispute } from '../../../services/cards/disputes';
import { SubmitBar } from '../../auth/SubmitBar';

const CHOICES = DISPUTE_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

const readReason: Reader<DisputeReason> = (typed) => {
  const reason = DISPUTE_REASONS.find((known) => known === typed);
  return reason ? accept(reason) : reject('Choose what went wrong.');
};
const READERS = { reason: readReason, note: readDisputeNote };

export function NewDispute({ route, navigation }: ScreenProps<'NewDispute'>): ReactElement {
  const { id, about } = route.params;
  const ifFocused = useIfFocused();
  const { form, ...request } = useDraftForm(
    `dispute:${id}`,
    READERS,
    { reason: '', note: '' },
    async ({ reason, note }) => {
      const dispute = await openDispute(id, { reason, note }).finally(() => void refreshCards());
      ifFocused(() => navigation.replace('Dispute', { id: dispute.id }));
    },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <Page title="Dispute a purchase" footer={<SubmitBar label="Send dispute" {...request} />}>
      <Stack>
        <Text weight={500}>{about}</Text>
        <PickerField<string>
          label="What went wrong"
          placeholder="Choose a reason"
          choices={CHOICES}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        <FormField
          control={form.control}
          name="note"
          label="Explanation (optional)"
          hint="Dates, and what the merchant told you, help. Leave out the card's number."
          multiline
        />
        <Callout
          message={`It is free. The card's issuer decides within about ${DECISION_DAYS} days, and the money returns only if you win. A refund from the merchant is often quicker.`}
        />
      </Stack>
    </Page>
  );
}
