import { readPassword } from '@money-transfer/core/common/fields';
import { AFTER_FREEZING, WHAT_FREEZING_DOES } from '@money-transfer/core/people/freezing';
import { readPhone } from '@money-transfer/core/people/phone';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { SupportContacts } from '../../components/feedback/SupportContacts';
import { FormField } from '../../components/forms/FormField';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { freezeLostWallet } from '../../services/auth/freeze';
import { OWN_PHONE_FIELD } from './fields';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';
import type { SignedOutProps } from './routes';
import { SubmitBar } from './SubmitBar';

export function LostPhone({ route, navigation }: SignedOutProps<'LostPhone'>): ReactElement {
  const [isFrozen, setIsFrozen] = useState(false);
  const form = useReaderForm(
    { phone: readPhone, password: readPassword },
    { phone: route.params.typedPhone },
  );
  const request = useFormRequest(form, async (details) => {
    await freezeLostWallet(details);
    setIsFrozen(true);
  });
  if (isFrozen) return <Frozen onClose={navigation.goBack} />;

  return (
    <Page wide footer={<SubmitBar label="Freeze my wallet" {...request} />}>
      <Intro title="I lost my phone" message={`${WHAT_FREEZING_DOES} You need no SMS code.`} />
      <Stack>
        <FormField
          control={form.control}
          name="phone"
          {...OWN_PHONE_FIELD}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          // The phone is probably borrowed.
          autoComplete="off"
          onSubmitEditing={request.submit}
        />
        <Text variant="caption" colour="muted">
          Forgot the password? Support can freeze the wallet for you.
        </Text>
      </Stack>
      <SupportContacts />
    </Page>
  );
}

function Frozen({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Page wide footer={<Button label="Done" onPress={onClose} />}>
      <Intro
        title="Your wallet is frozen"
        message="Nobody can spend from it. Here is what to do next."
      />
      <Panel ruled>
        {AFTER_FREEZING.map((step, index) => (
          <ListRow
            key={step}
            leading={
              <Text variant="title" colour="brand">
                {index + 1}
              </Text>
            }
            title={step}
          />
        ))}
      </Panel>
      <SupportContacts />
    </Page>
  );
}
