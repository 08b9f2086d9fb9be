import { formatDay } from '@money-transfer/core/common/wat-format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/basics/IconButton';
import { Stack } from '../../components/layout/Stack';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { RADIUS, SPACE, TOUCH_TARGET, WIDE_GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { addMonths, daysOfMonth, firstOfMonth, type DayRange } from './day-range';

const WEEKDAYS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface CalendarProps {
  range: DayRange;
  today: string;
  onPick: (day: string) => void;
}

export function Calendar({ range: { from, to }, today, onPick }: CalendarProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(firstOfMonth(to ?? today));
  const blanks = Array.from({ length: new Date(month).getUTCDay() });
  return (
    <View style={styles.calendar}>
      <Stack row>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="button" align="center" style={styles.month}>
          {formatDay(month).replace(/^1 /, '')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={month === firstOfMonth(today)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Stack>
      <View style={styles.days}>
        {WEEKDAYS.map((letter, index) => (
          <Text
            key={index}
            aria-hidden
            variant="caption"
            colour="muted"
            align="center"
            style={styles.column}
          >
            {letter}
          </Text>
        ))}
        {blanks.map((_, index) => (
          <View key={index} style={styles.column} />
        ))}
        {daysOfMonth(month).map((day, index) => {
          const isEnd = day === from || day === to;
          const isWithin = !!from && !!to && day > from && day < to;
          const isFuture = day > today;
          return (
            <Tap
              key={day}
              aria-label={formatDay(day)}
              disabled={isFuture}
              onPress={() => onPick(day)}
              style={[styles.column, styles.day, isWithin && styles.within, isEnd && styles.end]}
            >
              <Text
                variant="label"
                colour={isEnd ? 'onBrand' : isFuture ? 'outline' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {index + 1}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  // Nearly the sheet's whole width, so that seven days are a thumb wide on the smallest phone.
  calendar: { marginHorizontal: SPACE.xs - WIDE_GUTTER },
  month: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  column: { width: '14.28%' },
  day: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  within: { backgroundColor: colours.tint },
  end: { borderRadius: RADIUS.tile, backgroundColor: colours.brand },
}));
