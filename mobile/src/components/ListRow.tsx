import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** In place of the chevron; null leaves none. */
  trailing?: ReactNode;
  /** A control of its own, beside the part of the row that is pressed. */
  action?: ReactNode;
  onPress?: () => unknown;
  destructive?: boolean;
  /** The title is a person's name. */
  systemFont?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  onPress,
  destructive,
  systemFont,
}: ListRowProps): ReactElement {
  const chevron = onPress && !action && <Icon name="chevron-right" size={20} colour="muted" />;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} colour={destructive ? 'negative' : 'brand'} /> : leading}
      <View style={styles.words}>
        <Text variant="label" colour={destructive ? 'negative' : 'text'} systemFont={systemFont}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        )}
      </View>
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
  words: { flex: 1, gap: 2 },
});
