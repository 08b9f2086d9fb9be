import type { MeterLookup, MeterLookupQuery } from '@money-transfer/core/bills/api';
import type { Counterparty } from '@money-transfer/core/money/api/transactions';
import { AMOUNT_RULES } from '@money-transfer/core/money/limits';
import { requireAmount, stored, type PaymentKind } from '../../money/payments/kind';
import { lookupSeal } from '../../money/payments/lookups';
import type { Services } from '../../app/services';
import { findCustomer } from './customers';
import { readVending } from './tokens';

const meterLookups = lookupSeal<Counterparty>('meter');

export async function lookUpMeter(
  services: Services,
  userId: string,
  meter: MeterLookupQuery,
): Promise<MeterLookup> {
  const { customerName, providerName } = await findCustomer(services, userId, {
    type: 'electricity',
    ...meter,
  });
  const customer = { name: customerName, providerName, ...meter };
  return { customerName, lookupId: meterLookups.seal(services, userId, customer) };
}

export const electricityKind: PaymentKind<'electricity'> = {
  type: 'electricity',
  partner: 'biller',
  lanes: ['electricity'],

  price(services, { userId }, { amountKobo, lookupId }) {
    requireAmount(AMOUNT_RULES.electricity, amountKobo);
    const counterparty = meterLookups.open(services, userId, lookupId);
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
