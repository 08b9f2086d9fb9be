import { AMOUNT_RULES } from '@money-transfer/core/limits';
import { NETWORK_NAMES, NETWORKS } from '@money-transfer/core/networks';
import { formatPhone } from '@money-transfer/core/phone';
import { requireAmount, stored, type PaymentKind } from '../payments/kind';

export const airtimeKind: PaymentKind<'airtime'> = {
  type: 'airtime',
  partner: 'biller',
  lanes: NETWORKS,

  price(_services, _payer, { amountKobo, phone, network }) {
    requireAmount(AMOUNT_RULES.airtime, amountKobo);
    return {
      amountKobo,
      counterparty: {
        name: formatPhone(phone),
        phone,
        network,
        providerName: NETWORK_NAMES[network],
      },
      lane: network,
    };
  },

  order: ({ id, amountKobo, counterparty }) => ({
    type: 'airtime',
    id,
    amountKobo,
    phone: stored(counterparty.phone),
    network: stored(counterparty.network),
  }),
};
