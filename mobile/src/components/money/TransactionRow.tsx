import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { cardLabel, signedAmount, transactionTitle } from '@money-transfer/core/money/receipt';
import {
  shownStatus,
  STATUS_LABELS,
  type TransactionType,
} from '@money-transfer/core/money/transaction';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import { memo, type ReactElement } from 'react';
import { goTo } from '../../navigation/routes';
import type { IconName } from '../basics/Icon';
import { MoneyRow } from './MoneyRow';
import { StatusPill } from './StatusPill';
import { Text } from '../basics/Text';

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

export const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement {
  const { id, type, direction, createdAt } = transaction;
  const status = shownStatus(transaction);
  const title = transactionTitle(transaction);
  const amount = signedAmount(transaction);
  const moment = formatMoment(createdAt);
  const card = cardLabel(transaction);
  const isGain = direction === 'in' && status === 'successful';
  return (
    <MoneyRow
      spoken={[title, amount, STATUS_LABELS[status], card, moment].filter(Boolean).join(', ')}
      icon={TYPE_ICONS[type]}
      tone={isGain ? 'positive' : 'brand'}
      title={title}
      note={
        !!card && (
          <Text variant="caption" colour="brand" numberOfLines={1}>
            {card}
          </Text>
        )
      }
      moment={moment}
      onPress={() => goTo('Receipt', { id, preview: transaction })}
    >
      <Text weight={600} colour={isGain ? 'positive' : 'text'}>
        {amount}
      </Text>
      <StatusPill status={status} />
    </MoneyRow>
  );
});
