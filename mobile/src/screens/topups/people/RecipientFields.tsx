import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { NetworkChoice } from '../../../components/forms/NetworkChoice';
import { IconButton } from '../../../components/basics/IconButton';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/basics/Text';
import { TextField } from '../../../components/forms/TextField';
import { useContactPicker } from '../../../hooks/topups/useContactPicker';
import { SPACE } from '../../../theme/metrics';
import { useRoom } from '../../../theme/useRoom';
import type { Recipient } from './useRecipient';
import { NetworkTrouble } from '../NetworkTrouble';
import { PeopleSheet } from './PeopleSheet';

interface RecipientFieldsProps {
  recipient: Recipient;
  ref?: Ref<TextInput>;
  /** Leaves room for what follows: no heading and no name, and People is a button in the field. */
  compact?: boolean;
  /** Stands in the field in place of the network tiles. */
  folded?: ReactNode;
}

export function RecipientFields({
  recipient,
  ref,
  compact,
  folded,
}: RecipientFieldsProps): ReactElement {
  const { text, name, network, setText } = recipient;
  const [peopleOpen, setPeopleOpen] = useState(false);
  const { cramped } = useRoom();
  const contacts = useContactPicker(setText);

  const people = { label: 'People', onPress: () => setPeopleOpen(true) };
  const whose = !compact && !!name && (
    <Text variant="caption" colour="muted" numberOfLines={1} style={!cramped && styles.inField}>
      {name}
    </Text>
  );

  const field = (
    <>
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
        style={compact && styles.tight}
        leading={folded}
        trailing={
          <>
            {!cramped && whose}
            {compact && (
              <View style={styles.people}>
                <IconButton icon="users" colour="brand" {...people} />
              </View>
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
      {cramped && whose}
      <FieldMessage hint={contacts.note} />
    </>
  );

  return (
    <Stack gap={compact ? 'sm' : 'md'}>
      {compact ? (
        field
      ) : (
        <Section title="Phone number" action={people}>
          {field}
        </Section>
      )}
      {!folded && (
        <NetworkChoice networks={NETWORKS} value={network} onChange={recipient.chooseNetwork} />
      )}
      <FieldMessage error={recipient.networkError} hint={recipient.networkHint} />
      <NetworkTrouble networks={network ? [network] : []} />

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

const styles = StyleSheet.create({
  inField: { maxWidth: '30%' },
  tight: { paddingRight: 0 },
  people: { marginHorizontal: -SPACE.sm },
});
