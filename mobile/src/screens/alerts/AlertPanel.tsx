import type { AlertCategory } from '@money-transfer/core/alerts/rules';
import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { formatClock } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/basics/Icon';
import { IconBadge } from '../../components/basics/IconBadge';
import { Stack } from '../../components/layout/Stack';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { goTo } from '../../navigation/routes';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { openAlert } from './open-alert';

const BADGE_SIZE = 36;

const BADGES: Record<AlertCategory, { icon: IconName; tone: Tone }> = {
  money_in: { icon: 'arrow-down-left', tone: 'positive' },
  money_out: { icon: 'arrow-up-right', tone: 'brand' },
  card: { icon: 'credit-card', tone: 'brand' },
  security: { icon: 'shield', tone: 'waiting' },
  reminder: { icon: 'clock', tone: 'neutral' },
  support: { icon: 'message-circle', tone: 'neutral' },
  test: { icon: 'activity', tone: 'neutral' },
};

export function AlertWords({ alert, unread }: { alert: Alert; unread?: boolean }): ReactElement {
  const styles = useStyles();
  const { cramped } = useRoom();
  return (
    <Stack row gap="md" style={styles.top}>
      {!cramped && <IconBadge {...BADGES[alert.category]} size={BADGE_SIZE} />}
      <Stack gap="xs" style={styles.fill}>
        <Stack row gap="sm">
          <Text variant="label" weight={unread ? 700 : 500} style={styles.fill}>
            {alert.title}
          </Text>
          {unread && <View style={styles.dot} />}
        </Stack>
        <Text colour={unread ? 'text' : 'muted'}>{alert.body}</Text>
      </Stack>
    </Stack>
  );
}

export function AlertPanel({ alert }: { alert: Alert }): ReactElement {
  const styles = useStyles();
  const { cramped } = useRoom();
  const { read, title, body, createdAt } = alert;
  return (
    <View style={styles.panel}>
      <Tap
        aria-label={`${read ? '' : 'Unread. '}${title}. ${body}`}
        onPress={() => openAlert(alert)}
        style={styles.main}
      >
        <AlertWords alert={alert} unread={!read} />
        <View style={styles.foot}>
          <Text variant="caption" colour="muted" style={!cramped && styles.time}>
            {formatClock(createdAt)}
          </Text>
        </View>
      </Tap>
      <Tap
        aria-label={`Delivery of ${title}`}
        onPress={() => goTo('AlertTrail', { alert })}
        style={styles.delivery}
      >
        <Text variant="caption" weight={500} colour="brand">
          Delivery
        </Text>
        <Icon name="chevron-right" size={14} colour="brand" />
      </Tap>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: {
    marginBottom: SPACE.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  main: { padding: SPACE.lg, paddingBottom: 0 },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colours.brand },
  foot: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  time: { marginLeft: BADGE_SIZE + SPACE.md },
  delivery: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md,
  },
}));
