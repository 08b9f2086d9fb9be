import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { NetworkChoice } from '../../../components/forms/NetworkChoice';
import { IconButton } from '../../../components/basics/IconButton';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/basics/Text';
import { TextField } from '../../../components/forms/TextField';
import { useContactPicker } from '../../../hooks/topups/useContactPicker';
import { useRoom } from '../../../theme/useRoom';
import type { Recipient } from './useRecipient';
import { NetworkTrouble } from '../NetworkTrouble';
import { PeopleSheet } from './PeopleSheet';

interface RecipientFieldsProps {
  recipient: Recipient;
  ref?: Ref<TextInput>;
}

export function RecipientFields({ recipient, ref }: RecipientFieldsProps): ReactElement {
  const { text, name, network, setText } = recipient;
  const [peopleOpen, setPeopleOpen] = useState(false);
  const { cramped } = useRoom();
  const contacts = useContactPicker(setText);

  return (
    <Stack>
      <Section
        title="Phone number"
        action={{ label: 'People', onPress: () => setPeopleOpen(true) }}
      >
        <TextField
          ref={ref}
          label="Phone number"
          labelHidden
          placeholder="0803 123 4567"
          inputMode="tel"
          autoComplete="off"
          maxLength={40}
          selectTextOnFocus
          value={text}
          onChangeText={(typed) => {
            contacts.dismiss();
            setText(typed);
          }}
          onBlur={() => text !== '' && recipient.check()}
          error={recipient.phoneError}
          trailing={
            <>
              {!!name && !cramped && (
                <Text
                  variant="caption"
                  colour="muted"
                  numberOfLines={1}
                  style={{ maxWidth: '30%' }}
                >
                  {name}
                </Text>
              )}
              <IconButton
                icon="book"
                colour="brand"
                label="Choose from contacts"
                onPress={contacts.open}
              />
            </>
          }
        />
        {!!name && cramped && (
          <Text variant="caption" colour="muted">
            {name}
          </Text>
        )}
        <FieldMessage hint={contacts.note} />
      </Section>

      <Stack gap="md">
        <NetworkChoice networks={NETWORKS} value={network} onChange={recipient.chooseNetwork} />
        <FieldMessage error={recipient.networkError} hint={recipient.networkHint} />
        <NetworkTrouble networks={network ? [network] : []} />
      </Stack>

      {peopleOpen && <PeopleSheet onChoose={setText} onClose={() => setPeopleOpen(false)} />}
      {contacts.several && (
        <PickerSheet
          visible
          label="Which number?"
          choices={contacts.several.choices}
          value={undefined}
          onChange={(phone) => setText(phone, contacts.several?.name)}
          onClose={contacts.dismiss}
        />
      )}
    </Stack>
  );
}
