import {
  monthDayName,
  weekdayName,
  WEEKDAYS,
  type Schedule,
} from '@money-transfer/core/top-ups/routines/schedule';
import type { ReactElement } from 'react';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { FilterChips } from '../../../components/forms/FilterChips';
import { PickerField } from '../../../components/forms/PickerField';
import { Section } from '../../../components/layout/Section';

export const USUAL_SCHEDULES = {
  month: { every: 'month', day: 25 },
  week: { every: 'week', weekday: 'friday' },
  bundle: { every: 'bundle' },
} as const satisfies Record<Schedule['every'], Schedule>;

const KINDS = [
  { value: 'month', label: 'Monthly' },
  { value: 'week', label: 'Weekly' },
  { value: 'bundle', label: 'When it runs out' },
] as const;

const DAYS_OF_WEEK = WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }));

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => ({
  value: String(index + 1),
  label: `The ${monthDayName(index + 1)}`,
}));

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactElement {
  return (
    <Section title="When">
      <FilterChips
        label="How often"
        choices={KINDS}
        value={schedule.every}
        onChange={(every) => every !== schedule.every && onChange(USUAL_SCHEDULES[every])}
      />
      {schedule.every === 'month' && (
        <PickerField
          label="Day of the month"
          placeholder="Choose a day"
          choices={DAYS_OF_MONTH}
          value={String(schedule.day)}
          onChange={(day) => onChange({ ...schedule, day: Number(day) })}
          hint={
            schedule.day > 28 && schedule.day < 31 ? 'In a shorter month, its last day.' : undefined
          }
        />
      )}
      {schedule.every === 'week' && (
        <PickerField
          label="Day of the week"
          placeholder="Choose a day"
          choices={DAYS_OF_WEEK}
          value={schedule.weekday}
          onChange={(weekday) => onChange({ ...schedule, weekday })}
        />
      )}
      {schedule.every === 'bundle' && (
        <FieldMessage hint="We ask on the last morning of each person's bundle, and at once for anyone who has none." />
      )}
    </Section>
  );
}
