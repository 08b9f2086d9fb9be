import type { MeterLookup, MeterLookupQuery } from '@money-transfer/core/bills/api';
import type { Counterparty } from '@money-transfer/core/money/api/transactions';
import { requireAmount, stored, type PaymentKind } from '../../money/payment-kind';
import { lookupSeal } from '../../money/payments/lookups';
import type { Platform } from '../../platform/platform';
import { findCustomer } from './customers';
import { readVending } from './tokens';

const meterLookups = lookupSeal<Counterparty>('meter');

export async function lookUpMeter(
  deps: Platform,
  userId: string,
  meter: MeterLookupQuery,
): Promise<MeterLookup> {
  const { customerName, providerName } = await findCustomer(deps, userId, {
    type: 'electricity',
    ...meter,
  });
  const customer = { name: customerName, providerName, ...meter };
  return { customerName, lookupId: meterLookups.seal(deps, userId, customer) };
}

export const electricityKind: PaymentKind<'electricity'> = {
  type: 'electricity',
  soldAs: 'electricity',
  partner: 'biller',
  lanes: ['electricity'],

  price(deps, { userId }, { amountKobo, lookupId }) {
    requireAmount(deps, 'electricity', amountKobo);
    const counterparty = meterLookups.open(deps, userId, lookupId);
    return { amountKobo, counterparty, lane: 'electricity' };
  },

  order: ({ id, amountKobo, counterparty }) => ({
    type: 'electricity',
    id,
    amountKobo,
    provider: stored(counterparty.provider),
    meterType: stored(counterparty.meterType),
    meterNumber: stored(counterparty.meterNumber),
  }),

  readDelivery: ({ counterparty }, { delivery }) =>
    counterparty.meterType === 'postpaid' ? {} : readVending(delivery ?? {}),
};
