import { readCheckedText } from '@money-transfer/core/alerts/rules';
import type { CheckResult } from '@money-transfer/core/alerts/api/alerts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { FormField } from '../../components/forms/FormField';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useOnline } from '../../hooks/common/useOnline';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { pasteText } from '../../platform/clipboard';
import { checkAlert } from '../../services/alerts/alerts';
import { Verdict } from './Verdict';

export function AlertCheck(): ReactElement {
  const online = useOnline();
  const form = useReaderForm({ text: readCheckedText });
  const [result, setResult] = useState<CheckResult>();
  const request = useFormRequest(form, ({ text }) => checkAlert(text).then(setResult));

  async function paste(): Promise<void> {
    const text = await pasteText().catch(() => '');
    if (text) form.setValue('text', text, { shouldValidate: true });
    else notify.info('Nothing to paste', 'Copy the message first, then come back.');
  }

  if (result) {
    return (
      <Page
        title="Check an alert"
        footer={
          <Button kind="secondary" label="Check again" onPress={() => setResult(undefined)} />
        }
      >
        <Verdict result={result} />
      </Page>
    );
  }
  return (
    <Page
      title="Check an alert"
      footer={
        <Button label="Check" busy={request.busy} disabled={!online} onPress={request.submit} />
      }
    >
      <Text colour="muted">
        Anyone can fake an SMS or a screenshot. Before you hand over goods, ask your wallet whether
        the money really came.
      </Text>
      <Stack gap="md">
        <FormField
          control={form.control}
          name="text"
          label="Message or reference"
          hint="The first 8 characters of a reference are enough. A bank’s session ID works too."
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button kind="secondary" compact icon="clipboard" label="Paste" onPress={paste} />
      </Stack>
      {!online && (
        <Callout
          tone="waiting"
          icon="wifi-off"
          message="A check needs a connection. It is never answered from a saved copy."
        />
      )}
      {online && !!request.problem && (
        <Callout tone="negative" title="Not checked" message={request.problem} />
      )}
    </Page>
  );
}
