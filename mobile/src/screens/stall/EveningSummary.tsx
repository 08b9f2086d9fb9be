import { SUMMARY_HOURS, type SummaryHour } from '@money-transfer/core/stall/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Text } from '../../components/basics/Text';
import { failureNotice } from '../../components/feedback/notices';
import { FilterChips } from '../../components/forms/FilterChips';
import { Section } from '../../components/layout/Section';
import { useSummarySetting } from '../../hooks/stall/useStall';
import { saveSummarySetting } from '../../services/stall/stall';

const labelOf = (hour: SummaryHour | null): string => (hour === null ? 'Off' : `${hour - 12} pm`);

const CHOICES = [null, ...SUMMARY_HOURS].map(labelOf).map((label) => ({ label, value: label }));

export function EveningSummary(): ReactElement | null {
  const { data: setting } = useSummarySetting();
  const save = useMutation({
    mutationFn: saveSummarySetting,
    onError: failureNotice('The evening summary was not changed'),
  });
  if (!setting) return null;
  return (
    <Section title="Evening summary">
      <Text colour="muted">An alert with these totals, on each day that money moves.</Text>
      <FilterChips
        label="Evening summary"
        choices={CHOICES}
        value={labelOf(setting.hour)}
        onChange={(label) =>
          save.mutate({ hour: SUMMARY_HOURS.find((hour) => labelOf(hour) === label) ?? null })
        }
      />
    </Section>
  );
}
