import type { Counterparty } from '@money-transfer/core/money/api/transactions';
import { formatPhone } from '@money-transfer/core/people/phone';
import { NETWORK_NAMES, NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import { productOnSale } from '../../money/catalogue/products';
import { requireAmount, stored, type PaymentKind } from '../../money/payment-kind';
import { unlearnNetwork } from './people/networks';
import { findReplacement, networkOf } from './plans/bundles';

const recipient = (phone: string, network: Network): Counterparty => ({
  name: formatPhone(phone),
  phone,
  network,
  providerName: NETWORK_NAMES[network],
});

export const airtimeKind: PaymentKind<'airtime'> = {
  type: 'airtime',
  soldAs: 'airtime',
  partner: 'biller',
  lanes: NETWORKS,
  undoDelivery: unlearnNetwork,

  price(deps, _payer, { amountKobo, phone, network }) {
    requireAmount(deps, 'airtime', amountKobo);
    return { amountKobo, counterparty: recipient(phone, network), lane: network };
  },

  order: ({ id, amountKobo, counterparty }) => ({
    type: 'airtime',
    id,
    amountKobo,
    phone: stored(counterparty.phone),
    network: stored(counterparty.network),
  }),
};

export const dataKind: PaymentKind<'data'> = {
  type: 'data',
  soldAs: 'data',
  partner: 'biller',
  lanes: NETWORKS,
  undoDelivery: unlearnNetwork,

  async price({ db }, _payer, { productId, phone }) {
    const bundle = await productOnSale(
      db,
      'data',
      productId,
      async (withdrawn) => (await findReplacement(db, withdrawn))?.id,
    );
    const network = networkOf(bundle);
    return {
      amountKobo: bundle.priceKobo,
      counterparty: recipient(phone, network),
      detail: {
        productId,
        productCode: bundle.code,
        productName: bundle.name,
        allowanceMb: bundle.allowanceMb ?? undefined,
        validityHours: bundle.validityHours ?? undefined,
      },
      bundle,
      lane: network,
    };
  },

  order: ({ id, amountKobo, counterparty, detail }) => ({
    type: 'data',
    id,
    amountKobo,
    phone: stored(counterparty.phone),
    network: stored(counterparty.network),
    productCode: stored(detail.productCode),
  }),
};
