import {
  STATUS_LABELS,
  TRANSACTION_TYPES,
  TYPE_LABELS,
  type TransactionStatus,
} from '@money-transfer/core/money/transaction';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/forms/Chip';
import type { Choice } from '../../components/forms/choice';
import { PickerSheet } from '../../components/forms/PickerSheet';
import { Stack } from '../../components/layout/Stack';
import type { HistoryFilters } from '../../services/history/transactions';
import { GUTTER, SPACE } from '../../theme/metrics';
import { DateFilter } from './DateFilter';

// A fee is part of its payment, and never a row of its own.
const TYPES = TRANSACTION_TYPES.filter((type) => type !== 'fee').map((value) => ({
  value,
  label: TYPE_LABELS[value],
}));

const STATUSES: Choice<TransactionStatus>[] = [
  { value: 'successful', label: STATUS_LABELS.successful },
  { value: 'pending', label: STATUS_LABELS.pending },
  { value: 'failed', label: STATUS_LABELS.failed, detail: 'Includes payments that were refunded' },
];

interface ChoiceFilterProps<Value extends string> {
  label: string;
  allLabel: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function ChoiceFilter<Value extends string>({
  label,
  allLabel,
  choices,
  value,
  onChange,
}: ChoiceFilterProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <Chip
        aria-label={`${label}: ${chosen?.label ?? allLabel}`}
        label={chosen?.label ?? label}
        chosen={!!chosen}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <PickerSheet<Value | 'all'>
        label={label}
        visible={open}
        onClose={() => setOpen(false)}
        choices={[{ value: 'all', label: allLabel }, ...choices]}
        value={value ?? 'all'}
        onChange={(picked) => onChange(picked === 'all' ? undefined : picked)}
      />
    </>
  );
}

interface FiltersProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function Filters({ filters, onChange }: FiltersProps): ReactElement {
  return (
    <Stack row gap="sm" style={styles.filters}>
      <ChoiceFilter
        label="Type"
        allLabel="All types"
        choices={TYPES}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <ChoiceFilter
        label="Status"
        allLabel="All statuses"
        choices={STATUSES}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <DateFilter range={filters} onChange={(range) => onChange({ ...filters, ...range })} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  filters: { flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
});
