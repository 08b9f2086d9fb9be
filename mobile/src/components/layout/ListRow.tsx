import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { Icon, type IconName } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** In place of the chevron; null leaves none. */
  trailing?: ReactNode;
  /** An amount, time or status in place of the chevron. Large text moves it beneath the words. */
  value?: ReactNode;
  /** A control of its own, beside the part of the row that is pressed. */
  action?: ReactNode;
  onPress?: () => unknown;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  value,
  action,
  onPress,
  destructive,
}: ListRowProps): ReactElement {
  const chevron = onPress && !action && !value && (
    <Icon name="chevron-right" size={20} colour="muted" />
  );
  const { cramped } = useRoom();
  const mark = icon ? (
    <Icon name={icon} size={22} colour={destructive ? 'negative' : 'brand'} />
  ) : (
    leading
  );
  const content = (
    <>
      {!cramped && mark}
      <View style={styles.words}>
        <Text variant="label" colour={destructive ? 'negative' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        )}
        {cramped && value && <View style={styles.valueBeneath}>{value}</View>}
      </View>
      {!cramped && value}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Tap onPress={() => onPress()} style={styles.row}>
          {content}
        </Tap>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  valueBeneath: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
});
