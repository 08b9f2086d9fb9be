import { accept, type Reader } from '@money-transfer/core/common/reading';
import { readMessage, readSubject } from '@money-transfer/core/support/rules';
import { TYPE_LABELS } from '@money-transfer/core/money/transaction';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { useDraftForm } from '../../hooks/common/useDraftForm';
import { showThread } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/routes';
import { openTicket } from '../../services/support/support';
import { SubmitBar } from '../auth/SubmitBar';
import { lengthHint } from './length-hint';
import { TransactionPicker } from './TransactionPicker';

const readChoice: Reader<string | undefined> = (id) => accept(id || undefined);
const READERS = { subject: readSubject, message: readMessage, transactionId: readChoice };

export function NewTicket({ route, navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const ifFocused = useIfFocused();
  const { about, words } = route.params ?? {};
  const blank = {
    subject: about ? `Help with: ${TYPE_LABELS[about.type]}` : '',
    message: '',
    ...words,
    transactionId: about?.id ?? '',
  };
  const { form, ...request } = useDraftForm(
    `${words ? 'filled' : 'new'}-ticket:${blank.transactionId}`,
    READERS,
    blank,
    async (ticket) => {
      const thread = await openTicket(ticket);
      await showThread(thread);
      ifFocused(() => navigation.replace('Ticket', { ticketId: thread.id }));
    },
  );
  const { control } = form;
  const [message, transactionId] = useWatch({ control, name: ['message', 'transactionId'] });

  return (
    <Page title="New ticket" footer={<SubmitBar label="Send to support" {...request} />}>
      <Stack>
        <FormField
          control={control}
          name="subject"
          label="Subject"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('message')}
        />
        <FormField
          control={control}
          name="message"
          label="Message"
          placeholder="Tell us what happened"
          multiline
          hint={lengthHint(message) ?? 'We never ask for your PIN, password or SMS code.'}
        />
        <TransactionPicker
          about={about}
          value={transactionId}
          onChange={(id) => form.setValue('transactionId', id)}
        />
      </Stack>
    </Page>
  );
}
