import { AMOUNT_RULES, transferFeeKobo } from '@money-transfer/core/money/limits';
import { requireAmount, stored, type PaymentKind } from '../../money/payment-kind';
import { bankLookups } from './banks';

export const transferKind: PaymentKind<'transfer'> = {
  type: 'transfer',
  partner: 'bank',
  lanes: ['bank'],

  price(deps, { userId }, { amountKobo, lookupId, narration }) {
    requireAmount(AMOUNT_RULES.transfer, amountKobo);
    const { account, lookupRef } = bankLookups.open(deps, userId, lookupId);
    const { accountName, ...where } = account;
    return {
      amountKobo,
      feeKobo: transferFeeKobo(amountKobo),
      counterparty: { name: accountName, ...where },
      detail: { lookupRef, narration: narration || undefined },
      lane: 'bank',
    };
  },

  order: ({ id, amountKobo, counterparty, detail }) => ({
    type: 'transfer',
    id,
    amountKobo,
    bankCode: stored(counterparty.bankCode),
    accountNumber: stored(counterparty.accountNumber),
    lookupRef: stored(detail.lookupRef),
    narration: detail.narration ?? '',
  }),
};
