import type { Transaction } from '@money-transfer/core/api/transactions';
import { cardLabel, signedAmount, transactionTitle } from '@money-transfer/core/receipt';
import { STATUS_LABELS, type TransactionType } from '@money-transfer/core/transaction';
import { formatMoment } from '@money-transfer/core/wat-format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { goTo } from '../navigation/routes';
import { SPACE } from '../theme/metrics';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { StatusPill } from './StatusPill';
import { Tap } from './Tap';
import { Text } from './Text';

export const TYPE_ICONS: Record<TransactionType, IconName> = {
  credit: 'arrow-down-left',
  transfer: 'send',
  airtime: 'phone',
  data: 'wifi',
  cable: 'tv',
  electricity: 'zap',
  swap: 'repeat',
  giftcard: 'gift',
  card_fund: 'credit-card',
  card_create: 'credit-card',
  card_spend: 'shopping-bag',
  card_refund: 'rotate-ccw',
  reversal: 'rotate-ccw',
  fee: 'percent',
};

/** Below this width, in points of unscaled text, the words need the icon's room. */
const ROOMY_WIDTH = 350;

export const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { id, type, status, direction, createdAt } = transaction;
  const title = transactionTitle(transaction);
  const amount = signedAmount(transaction);
  const moment = formatMoment(createdAt);
  const card = cardLabel(transaction);
  const isGain = direction === 'in' && status === 'successful';
  return (
    <Tap
      aria-label={[title, amount, STATUS_LABELS[status], card, moment].filter(Boolean).join(', ')}
      onPress={() => goTo('Receipt', { id, preview: transaction })}
      style={styles.row}
    >
      {width / fontScale >= ROOMY_WIDTH && (
        <IconBadge icon={TYPE_ICONS[type]} tone={isGain ? 'positive' : 'brand'} />
      )}
      <View style={styles.words}>
        <Text variant="label" systemFont numberOfLines={2}>
          {title}
        </Text>
        {!!card && (
          <Text variant="caption" colour="brand" systemFont numberOfLines={1}>
            {card}
          </Text>
        )}
        <Text variant="caption" colour="muted">
          {moment}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text weight={600} colour={isGain ? 'positive' : 'text'} maxFontSizeMultiplier={1.4}>
          {amount}
        </Text>
        <StatusPill status={status} />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end', gap: SPACE.xs },
});
