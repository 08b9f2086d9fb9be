import type { ReactElement } from 'react';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  onFocus?: () => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  ...focusing
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      labelHidden
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      {...focusing}
      maxLength={60}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" size={18} colour="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            size={18}
            colour="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
