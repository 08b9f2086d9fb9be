import type { PartnerLane } from '../../platform/partners/client';
import type { MoneyDeps } from '../deps';
import { QUERY_SUFFIX } from '../ledger/orders';
import { stored } from '../payment-kind';

type Kinds = Pick<MoneyDeps, 'paymentKinds'>;

export const lanesOf = ({ paymentKinds }: Kinds): string[] => [
  ...new Set(paymentKinds.flatMap(({ lanes }) => lanes)),
];

export function partnerLaneOf({ paymentKinds }: Kinds, queueLane: string): PartnerLane {
  const lane = queueLane.replace(QUERY_SUFFIX, '');
  const { partner } = stored(paymentKinds.find(({ lanes }) => lanes.includes(lane)));
  return { partner, lane, isQuery: lane !== queueLane };
}
