import { CADENCES } from '@money-transfer/core/cards/rules';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { isCardCharge, partyName } from '@money-transfer/core/money/receipt';
import { useState, type ReactElement } from 'react';
import { notify } from '../../../components/feedback/notices';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { goTo } from '../../../navigation/routes';
import { markSubscription } from '../../../services/cards/subscriptions';
import { useSubscriptionTap } from '../subscriptions/useSubscriptionTap';
import { PERIODS } from '../subscriptions/words';

const RHYTHMS = CADENCES.map((value) => ({ value, label: `Every ${PERIODS[value]}` }));

/** Beneath the receipt of a card purchase or refund. */
export function MerchantRows({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { id: transactionId, type, counterparty } = transaction;
  const [picking, setPicking] = useState(false);
  const { send } = useSubscriptionTap();
  if (!isCardCharge(type)) return null;

  const name = partyName(transaction);
  const showMarked = (): void => {
    notify.success(`${name} is a subscription`);
    goTo('Subscriptions');
  };
  return (
    <>
      <Panel ruled>
        <ListRow
          icon="edit-2"
          title="Rename or correct merchant"
          onPress={() => goTo('Merchant', { merchant: counterparty.name })}
        />
        {type === 'card_spend' && (
          <ListRow icon="repeat" title="Mark as a subscription" onPress={() => setPicking(true)} />
        )}
      </Panel>
      <PickerSheet
        label="How often do they charge it?"
        visible={picking}
        value={undefined}
        choices={RHYTHMS}
        onChange={(cadence) => send(() => markSubscription({ transactionId, cadence }), showMarked)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
