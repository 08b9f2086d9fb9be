import type { Dispute } from '@money-transfer/core/cards/disputes/api';
import { DISPUTE_LABELS } from '@money-transfer/core/cards/disputes/rules';
import { disputeLine, disputeRows } from '@money-transfer/core/cards/disputes/wording';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/basics/Pill';
import { Callout } from '../../../components/feedback/Callout';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailRows } from '../../../components/layout/DetailRows';
import { ListRow } from '../../../components/layout/ListRow';
import { OlderButton } from '../../../components/layout/OlderButton';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { useDispute, useDisputes, usePurchaseReview } from '../../../hooks/cards/useDisputes';
import { useMerchantOf } from '../../../hooks/cards/useMerchants';
import { goTo, type ScreenProps } from '../../../navigation/routes';
import type { Tone } from '../../../theme/palette';

const toneOf = ({ status }: Dispute): Tone =>
  status === 'won' ? 'positive' : status === 'lost' ? 'neutral' : 'waiting';

export function DisputeRow({ dispute, title }: { dispute: Dispute; title: string }): ReactElement {
  const { id, amountKobo, createdAt, status } = dispute;
  return (
    <ListRow
      icon="flag"
      title={title}
      subtitle={`${formatNaira(amountKobo)} · ${formatDay(createdAt)}`}
      value={<Pill label={DISPUTE_LABELS[status]} tone={toneOf(dispute)} />}
      onPress={() => goTo('Dispute', { id })}
    />
  );
}

export function DisputeList(): ReactElement | null {
  const query = useDisputes();
  const merchantOf = useMerchantOf();
  if (!query.data?.length) return null;
  return (
    <Section title="Disputes">
      <Panel ruled>
        {query.data.map((dispute) => (
          <DisputeRow
            key={dispute.id}
            dispute={dispute}
            title={merchantOf(dispute.merchant).name}
          />
        ))}
      </Panel>
      <OlderButton label="Show older disputes" query={query} />
    </Section>
  );
}

function PurchaseRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { id, counterparty, amountKobo, createdAt, detail } = transaction;
  const charge = { merchant: counterparty.name, amount: formatNaira(amountKobo), createdAt };
  const dispute = usePurchaseReview(id).data?.dispute;
  return dispute ? (
    <DisputeRow dispute={dispute} title="Your dispute" />
  ) : (
    <ListRow
      icon="help-circle"
      title="I don’t recognise this"
      subtitle="Or something is wrong with it"
      onPress={() =>
        goTo('Unrecognised', { ...charge, cardId: detail.cardId ?? '', transactionId: id })
      }
    />
  );
}

/** Beneath the receipt of a purchase, or of the money that a dispute won. */
export function DisputeEntry({ transaction }: { transaction: Transaction }): ReactElement {
  const { disputeId: id } = transaction.detail;
  if (id)
    return <ListRow icon="flag" title="View dispute" onPress={() => goTo('Dispute', { id })} />;
  return <PurchaseRow transaction={transaction} />;
}

export function DisputePage({ route }: ScreenProps<'Dispute'>): ReactElement {
  const query = useDispute(route.params.id);
  const merchantOf = useMerchantOf();
  return (
    <Page title="Dispute" onRefresh={query.refetch}>
      <QueryState query={query}>
        {(dispute) => (
          <>
            <Callout
              tone={toneOf(dispute)}
              icon="flag"
              title={DISPUTE_LABELS[dispute.status]}
              message={disputeLine(dispute)}
            />
            <DetailRows
              rows={disputeRows({ ...dispute, merchant: merchantOf(dispute.merchant).name })}
            />
            <Panel ruled>
              <ListRow
                icon="file-text"
                title="View the purchase"
                onPress={() => goTo('Receipt', { id: dispute.transactionId })}
              />
            </Panel>
          </>
        )}
      </QueryState>
    </Page>
  );
}
