import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Stack } from '../layout/Stack';

/** One choice of a few, as chips that wrap. */
export function FilterChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Stack row gap="sm" role="radiogroup" aria-label={label} style={{ flexWrap: 'wrap' }}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Stack>
  );
}
