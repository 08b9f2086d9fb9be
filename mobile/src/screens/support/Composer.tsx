import { readMessage } from '@money-transfer/core/support/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Callout } from '../../components/feedback/Callout';
import { FormField } from '../../components/forms/FormField';
import { IconButton } from '../../components/basics/IconButton';
import { useDraftForm } from '../../hooks/common/useDraftForm';
import { useOnline } from '../../hooks/common/useOnline';
import { showThread } from '../../hooks/support/useTickets';
import { sendMessage } from '../../services/support/support';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { lengthHint } from './length-hint';

const READERS = { message: readMessage };
const BLANK = { message: '' };

export function Composer({ ticketId }: { ticketId: string }): ReactElement {
  const { colours } = useTheme();
  const online = useOnline();
  const { form, submit, busy, problem } = useDraftForm(ticketId, READERS, BLANK, (message) =>
    sendMessage(ticketId, message).then(showThread),
  );
  const message = useWatch({ control: form.control, name: 'message' });

  const send = busy ? (
    <ActivityIndicator aria-label="Sending" color={colours.brand} style={styles.spinner} />
  ) : (
    <IconButton
      icon="send"
      label="Send message"
      colour="brand"
      disabled={!online || message.trim() === ''}
      onPress={submit}
    />
  );

  return (
    <>
      {problem && <Callout tone="negative" message={problem} />}
      <FormField
        control={form.control}
        name="message"
        label="Your message"
        labelHidden
        placeholder="Write a message"
        multiline
        hint={lengthHint(message)}
        trailing={send}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, maxHeight: 120 },
  spinner: { width: TOUCH_TARGET },
});
