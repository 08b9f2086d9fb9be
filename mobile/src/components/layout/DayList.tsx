import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/common/useToday';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../basics/Text';
import { dayRows, type Dated, type Day, type DayRow } from './days';
import { PagedList, type PagedListProps } from './PagedList';

interface DayListProps<Item> extends Omit<PagedListProps<DayRow<Item>>, 'data' | 'renderItem'> {
  items: Item[];
  rowOf: (item: Item) => ReactElement;
  /** Stands at the end of a day's heading. */
  summaryOf?: (day: Day<Item>) => ReactNode;
}

const keyOf = ({ key }: DayRow<unknown>): string => key;
const typeOf = (row: DayRow<unknown>): string => ('item' in row ? 'entry' : 'day');

/** A long list with a panel for each day. Each row draws its own slice, so rows are still recycled. */
export function DayList<Item extends Dated>({
  items,
  rowOf,
  summaryOf,
  ...list
}: DayListProps<Item>): ReactElement {
  const styles = useStyles();
  const { roomy } = useRoom();
  const rows = dayRows(items, useToday());

  const draw = ({ item: row }: { item: DayRow<Item> }): ReactElement =>
    'item' in row ? (
      <View
        style={[
          roomy ? styles.slice : styles.narrowSlice,
          row.isFirst && styles.first,
          row.isLast ? styles.last : styles.ruled,
        ]}
      >
        {rowOf(row.item)}
      </View>
    ) : (
      <View style={styles.day}>
        <Text role="heading" aria-level={2} weight={600} maxFontSizeMultiplier={1.6}>
          {row.label}
        </Text>
        {summaryOf?.(row)}
      </View>
    );
  return (
    <PagedList data={rows} keyExtractor={keyOf} getItemType={typeOf} renderItem={draw} {...list} />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  slice: { paddingHorizontal: SPACE.lg, backgroundColor: colours.surface },
  narrowSlice: { paddingHorizontal: SPACE.md, backgroundColor: colours.surface },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.rule },
  first: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  last: {
    marginBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
}));
