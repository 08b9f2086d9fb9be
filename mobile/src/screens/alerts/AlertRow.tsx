import type { AlertCategory } from '@money-transfer/core/alerts/rules';
import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { formatClock } from '@money-transfer/core/common/wat-format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/basics/Icon';
import { IconBadge } from '../../components/basics/IconBadge';
import { IconButton } from '../../components/basics/IconButton';
import { Mark, useMarkSize } from '../../components/basics/Mark';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { unbroken } from '../../components/basics/unbroken';
import { partyOf } from '../../components/money/party';
import type { SavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { goTo } from '../../navigation/routes';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { amountOf } from './alert-money';
import { openAlert } from './open-alert';

const BADGES: Record<AlertCategory, { icon: IconName; tone: Tone }> = {
  money_in: { icon: 'arrow-down-left', tone: 'positive' },
  money_out: { icon: 'arrow-up-right', tone: 'brand' },
  card: { icon: 'credit-card', tone: 'brand' },
  security: { icon: 'shield', tone: 'waiting' },
  reminder: { icon: 'clock', tone: 'neutral' },
  support: { icon: 'message-circle', tone: 'neutral' },
  test: { icon: 'activity', tone: 'neutral' },
};

interface AlertProps {
  alert: Alert;
  book: SavedNumbers;
}

export function AlertMark({ alert, book }: AlertProps): ReactElement | null {
  const { cramped } = useRoom();
  const size = useMarkSize();
  if (cramped) return null;
  return alert.transaction ? (
    <Mark {...partyOf(alert.transaction, book).mark} />
  ) : (
    <IconBadge {...BADGES[alert.category]} size={size} />
  );
}

/** A payment leads with its amount and name. Anything else says all that it has to say. */
function Words({ alert, book }: AlertProps): ReactElement {
  const styles = useStyles();
  const { transaction, read, title, body, createdAt } = alert;
  const time = unbroken(formatClock(createdAt));
  if (!transaction) {
    return (
      <View style={styles.words}>
        <View style={styles.lead}>
          <Text weight={read ? 500 : 700} style={styles.name}>
            {title}
          </Text>
          <Text variant="caption" colour="muted">
            {time}
          </Text>
        </View>
        <Text variant="caption" colour="muted">
          {body}
        </Text>
      </View>
    );
  }
  const { name } = partyOf(transaction, book);
  // A sender chooses their own name, and its figures must not run on from the amount.
  const needsFrom = transaction.type === 'credit' && /[\p{N}\p{Sc}]/u.test(name);
  const went = transaction.status === 'successful';
  return (
    <View style={styles.words}>
      <View style={styles.lead}>
        <Text
          weight={700}
          colour={went ? (transaction.direction === 'in' ? 'positive' : 'text') : 'muted'}
          style={!went && styles.struck}
        >
          {amountOf(transaction)}
        </Text>
        <Text weight={read ? 400 : 600} style={styles.name}>
          {needsFrom ? `from ${name}` : name}
        </Text>
      </View>
      <Text variant="caption" colour={went ? 'muted' : 'negative'}>
        {title} · {time}
      </Text>
    </View>
  );
}

export const AlertRow = memo(function AlertRow({ alert, book }: AlertProps): ReactElement {
  const styles = useStyles();
  const { read, title, body, link } = alert;
  return (
    <View style={styles.line}>
      <Tap
        aria-label={`${read ? '' : 'Unread. '}${title}. ${body}`}
        onPress={() => openAlert(alert)}
        style={styles.row}
      >
        <AlertMark alert={alert} book={book} />
        <Words alert={alert} book={book} />
        {!read && <View style={styles.dot} />}
      </Tap>
      {/* A link leads to no receipt, and so to no trail. */}
      {link && (
        <View style={styles.trail}>
          <IconButton
            icon="info"
            size={18}
            colour="muted"
            label={`Delivery of ${title}`}
            onPress={() => goTo('AlertTrail', { alert })}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  lead: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round, backgroundColor: colours.brand },
  trail: { marginRight: -SPACE.md },
}));
