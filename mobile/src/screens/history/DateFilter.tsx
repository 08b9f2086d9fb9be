import { watDay } from '@money-transfer/core/common/time';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Chip } from '../../components/forms/Chip';
import { Sheet } from '../../components/layout/Sheet';
import { Stack } from '../../components/layout/Stack';
import { Calendar } from './Calendar';
import { addDays, describeRange, withDay, type DayRange } from './day-range';

interface DateFilterProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

const presetsFor = (today: string): [string, DayRange][] => [
  ['Any date', {}],
  ['Today', { from: today, to: today }],
  ['7 days', { from: addDays(today, -6), to: today }],
  ['30 days', { from: addDays(today, -29), to: today }],
];

export function DateFilter({ range, onChange }: DateFilterProps): ReactElement {
  const [choosing, setChoosing] = useState<{ today: string; picked: DayRange }>();
  const label = describeRange(range);

  function apply({ from, to }: DayRange): void {
    setChoosing(undefined);
    onChange({ from, to });
  }

  return (
    <>
      <Chip
        aria-label={`Dates: ${label}`}
        label={range.from ? label : 'Dates'}
        chosen={!!range.from}
        trailingIcon="chevron-down"
        onPress={() => setChoosing({ today: watDay(new Date()), picked: {} })}
      />
      {choosing && (
        <Sheet
          visible
          title="Dates"
          onClose={() => setChoosing(undefined)}
          footer={
            <Button
              label={
                choosing.picked.from
                  ? `Show ${describeRange(choosing.picked)}`
                  : 'Pick the first and last day'
              }
              disabled={!choosing.picked.from}
              onPress={() => apply(choosing.picked)}
            />
          }
        >
          <Stack row gap="sm" style={{ flexWrap: 'wrap' }}>
            {presetsFor(choosing.today).map(([name, preset]) => (
              <Chip
                key={name}
                label={name}
                chosen={describeRange(preset) === label}
                onPress={() => apply(preset)}
              />
            ))}
          </Stack>
          <Calendar
            range={choosing.picked}
            today={choosing.today}
            onPick={(day) => setChoosing({ ...choosing, picked: withDay(choosing.picked, day) })}
          />
        </Sheet>
      )}
    </>
  );
}
