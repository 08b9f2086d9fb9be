import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/basics/IconButton';
import { notify } from '../../components/feedback/notices';
import { TextField } from '../../components/forms/TextField';
import { pasteText } from '../../platform/clipboard';

interface QuestionBoxProps {
  value: string;
  error: string | undefined;
  onType: (text: string) => void;
  onAsk: (text: string) => void;
}

export function QuestionBox({ value, error, onType, onAsk }: QuestionBoxProps): ReactElement {
  async function paste(): Promise<void> {
    const text = await pasteText().catch(() => '');
    if (text) onAsk(text);
    else notify.info('Nothing to paste', 'Copy the message first, then come back.');
  }

  return (
    <TextField
      label="Amount, name, reference or message"
      placeholder="5000 Bola"
      value={value}
      error={error}
      onChangeText={onType}
      onSubmitEditing={() => onAsk(value)}
      // A message's lines say which label is whose, and a one-line field would drop them.
      multiline
      numberOfLines={1}
      blurOnSubmit
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      style={styles.box}
      trailing={
        value === '' ? (
          <IconButton icon="clipboard" colour="brand" label="Paste" onPress={paste} />
        ) : (
          <IconButton icon="x" colour="muted" label="Clear" onPress={() => onAsk('')} />
        )
      }
    />
  );
}

// One line high whatever is pasted, so that the answer stays in view.
const styles = StyleSheet.create({ box: { minHeight: 48, maxHeight: 64 } });
