import type { MonthOfSpending } from '@money-transfer/core/cards/api';
import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from '../../components/money/BarChart';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { useCardPart } from '../../hooks/cards/useCards';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import type { CardProps } from './WithCard';

const COLUMN_HEIGHT = 96;

/** "Jan 2027". */
const monthName = (month: string): string => formatDay(`${month}-01`).slice(2);

export function Spending({ card }: CardProps): ReactElement {
  const spending = useCardPart(card.id, 'spending');
  const [chosenMonth, setChosenMonth] = useState<string>();
  return (
    <QueryState query={spending}>
      {(months) => {
        const chosen = months.find(({ month }) => month === chosenMonth) ?? months.at(-1);
        if (!chosen || months.every(({ spentKobo }) => spentKobo === 0)) {
          return (
            <EmptyState
              drawing="stacks"
              title="Nothing spent yet"
              message="Purchases of the last six months are charted here, by month and merchant."
            />
          );
        }
        return (
          <Panel>
            <View>
              <Text colour="muted">Spent in {monthName(chosen.month)}</Text>
              <Text variant="heading">{formatNaira(chosen.spentKobo)}</Text>
              {chosen.refundedKobo > 0 && (
                <Text variant="caption" colour="positive">
                  {formatNaira(chosen.refundedKobo)} came back in refunds
                </Text>
              )}
            </View>
            <Columns months={months} chosen={chosen.month} onChoose={setChosenMonth} />
            <Merchants {...chosen} />
          </Panel>
        );
      }}
    </QueryState>
  );
}

interface ColumnsProps {
  months: MonthOfSpending[];
  chosen: string;
  onChoose: (month: string) => void;
}

function Columns({ months, chosen, onChoose }: ColumnsProps): ReactElement {
  const styles = useStyles();
  const largestKobo = Math.max(...months.map(({ spentKobo }) => spentKobo));
  return (
    <View role="radiogroup" aria-label="Month" style={styles.columns}>
      {months.map(({ month, spentKobo }) => (
        <Tap
          key={month}
          role="radio"
          aria-checked={month === chosen}
          aria-label={`${monthName(month)}, ${formatNaira(spentKobo)}`}
          onPress={() => onChoose(month)}
          style={styles.column}
        >
          <View
            style={[
              styles.bar,
              month === chosen && styles.chosen,
              { height: (COLUMN_HEIGHT * spentKobo) / largestKobo },
            ]}
          />
          <Text
            variant="caption"
            weight={month === chosen ? 600 : 400}
            colour={month === chosen ? 'brand' : 'muted'}
            maxFontSizeMultiplier={1.3}
          >
            {monthName(month).slice(0, 3)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

function Merchants({ merchants, spentKobo }: MonthOfSpending): ReactElement | null {
  const bars = merchants.map((merchant) => ({
    label: merchant.name,
    amountKobo: merchant.spentKobo,
  }));
  const restKobo = spentKobo - sumKobo(bars.map(({ amountKobo }) => amountKobo));
  if (restKobo > 0) bars.push({ label: 'Other merchants', amountKobo: restKobo });
  return bars.length > 0 ? <BarChart bars={bars} /> : null;
}

const useStyles = themedStyles(({ colours }) => ({
  // Wider than the panel's padding, so that six columns are a thumb wide on the smallest phone.
  columns: { flexDirection: 'row', marginHorizontal: -SPACE.sm, paddingVertical: SPACE.sm },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.sm },
  bar: { width: 28, minHeight: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: colours.outline },
  chosen: { backgroundColor: colours.brand },
}));
