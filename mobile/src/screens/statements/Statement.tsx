import type { StatementQuery } from '@money-transfer/core/statements/api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { FilterChips } from '../../components/forms/FilterChips';
import { PickerField } from '../../components/forms/PickerField';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { useCards } from '../../hooks/cards/useCards';
import { useOnline } from '../../hooks/common/useOnline';
import { useToday } from '../../hooks/common/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { saveAsCsv, saveAsPdf } from '../../platform/documents';
import { RequestFailure } from '../../services/client/failure';
import { fetchPrintableStatement, fetchStatementCsv } from '../../services/statements/statements';
import { Calendar } from '../history/Calendar';
import { addDays, addMonths, describeRange, firstOfMonth, withDay } from '../history/day-range';
import { statementHtml } from './statement-html';

type Format = 'PDF' | 'CSV';
type Days = Pick<StatementQuery, 'from' | 'to'>;

const WALLET = 'wallet';
const OTHER_DAYS = 'Other days';

function periodsUpTo(today: string): Record<string, Days> {
  const month = firstOfMonth(today);
  return {
    'This month': { from: month, to: today },
    'Last month': { from: addMonths(month, -1), to: addDays(month, -1) },
    '6 months': { from: addDays(addMonths(today, -6), 1), to: today },
    '12 months': { from: addDays(addMonths(today, -12), 1), to: today },
  };
}

async function save(format: Format, query: StatementQuery): Promise<void> {
  const title = `${query.cardId ? 'Card statement' : 'Statement'} ${query.from} to ${query.to}`;
  if (format === 'CSV') await saveAsCsv(await fetchStatementCsv(query), title);
  else await saveAsPdf(statementHtml(await fetchPrintableStatement(query), title), title);
}

export function Statement({ route }: ScreenProps<'Statement'>): ReactElement {
  const today = useToday();
  const online = useOnline();
  const cards = useCards().data?.items ?? [];
  const [account, setAccount] = useState(route.params?.cardId ?? WALLET);
  const [period, setPeriod] = useState('This month');
  const [picked, setPicked] = useState<Partial<Days>>({});
  const periods = periodsUpTo(today);
  const { from, to } = periods[period] ?? picked;
  const query = from && to && { from, to, cardId: account === WALLET ? undefined : account };

  const saving = useMutation({
    mutationFn: ({ format, ...asked }: StatementQuery & { format: Format }) => save(format, asked),
  });
  const { format: lastFormat, ...lastQuery } = saving.variables ?? {};
  // A refusal is about the days that it was given for.
  const failure = JSON.stringify(lastQuery) === JSON.stringify(query) ? saving.error : null;

  const buttonFor = (format: Format): ReactElement => (
    <Button
      kind={format === 'CSV' ? 'secondary' : undefined}
      label={`Save ${format}`}
      busy={saving.isPending && lastFormat === format}
      disabled={!query || !online || (saving.isPending && lastFormat !== format)}
      onPress={() => query && saving.mutate({ ...query, format })}
      style={styles.half}
    />
  );

  const footer = (
    <Stack gap="md">
      {failure && (
        <Callout
          tone="negative"
          message={
            failure instanceof RequestFailure
              ? failure.message
              : `The ${lastFormat} could not be made. Check that this phone has space, and try again.`
          }
        />
      )}
      <Stack row gap="md">
        {buttonFor('CSV')}
        {buttonFor('PDF')}
      </Stack>
    </Stack>
  );

  return (
    <Page title="Statement" wide footer={footer}>
      {cards.length > 0 && (
        <PickerField
          label="Account"
          placeholder="Card"
          value={account}
          onChange={setAccount}
          choices={[
            { value: WALLET, label: 'Wallet' },
            ...cards.map(({ id, name, last4 }) => ({ value: id, label: `${name} •••• ${last4}` })),
          ]}
        />
      )}
      <Section title="Days">
        <Stack gap="md">
          <FilterChips
            label="Days"
            value={period}
            onChange={setPeriod}
            choices={[...Object.keys(periods), OTHER_DAYS].map((name) => ({
              value: name,
              label: name,
            }))}
          />
          <Text variant="button" aria-live="polite">
            {query ? describeRange(query) : 'Pick the first and last day'}
          </Text>
          {period === OTHER_DAYS && (
            <Calendar
              range={picked}
              today={today}
              onPick={(day) => setPicked(withDay(picked, day))}
            />
          )}
        </Stack>
      </Section>
      <Text colour="muted">
        A PDF is for reading and printing. A CSV opens in a spreadsheet, and can be of any length.
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: 'stretch' } });
