import type { CableLookup, CableLookupQuery } from '@money-transfer/core/bills/api';
import type { Counterparty } from '@money-transfer/core/money/api/transactions';
import { productOnSale } from '../../money/catalogue/products';
import { stored, type PaymentKind } from '../../money/payment-kind';
import { lookupSeal } from '../../money/payments/lookups';
import { refused } from '../../platform/http/refusal';
import type { Platform } from '../../platform/platform';
import { findCustomer } from './customers';

const smartcardLookups = lookupSeal<Counterparty>('cable');

export async function lookUpSmartcard(
  deps: Platform,
  userId: string,
  smartcard: CableLookupQuery,
): Promise<CableLookup> {
  const { customerName, providerName, bouquet } = await findCustomer(deps, userId, {
    type: 'cable',
    ...smartcard,
  });
  const customer = { name: customerName, providerName, ...smartcard };
  return { customerName, bouquet, lookupId: smartcardLookups.seal(deps, userId, customer) };
}

export const cableKind: PaymentKind<'cable'> = {
  type: 'cable',
  soldAs: 'cable',
  partner: 'biller',
  lanes: ['cable'],

  async price(deps, { userId }, { productId, lookupId }) {
    const counterparty = smartcardLookups.open(deps, userId, lookupId);
    const bouquet = await productOnSale(deps.db, 'cable', productId);
    if (bouquet.provider !== counterparty.provider) {
      throw refused('wrong_provider', `Choose a ${counterparty.providerName} bouquet.`, {
        field: 'productId',
      });
    }
    return {
      amountKobo: bouquet.priceKobo,
      counterparty,
      detail: { productId, productCode: bouquet.code, productName: bouquet.name },
      lane: 'cable',
    };
  },

  order: ({ id, amountKobo, counterparty, detail }) => ({
    type: 'cable',
    id,
    amountKobo,
    provider: stored(counterparty.provider),
    smartcardNumber: stored(counterparty.smartcardNumber),
    productCode: stored(detail.productCode),
  }),
};
