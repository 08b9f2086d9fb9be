import { transferCharges } from '@money-transfer/core/business/terms';
import { closingCharges } from '../../money/closing';
import { requireAmount, requireOnSale, stored, type PaymentKind } from '../../money/payment-kind';
import { bankLookups } from './banks';

export const transferKind: PaymentKind<'transfer'> = {
  type: 'transfer',
  partner: 'bank',
  lanes: ['bank'],

  async price(deps, { userId }, { amountKobo, lookupId, narration, closesAccount }) {
    // The pipeline holds a closing transfer to the whole balance. That may be below the minimum, and
    // must be able to leave whatever is on sale.
    if (!closesAccount) {
      requireOnSale(deps, 'transfer');
      requireAmount(deps, 'transfer', amountKobo);
    }
    const { account, lookupRef } = bankLookups.open(deps, userId, lookupId);
    const { accountName, ...where } = account;
    const { feeKobo, stampDutyKobo } = closesAccount
      ? await closingCharges(deps, userId, amountKobo)
      : transferCharges(deps.business, amountKobo);
    return {
      amountKobo: closesAccount ? amountKobo - feeKobo : amountKobo,
      feeKobo,
      counterparty: { name: accountName, ...where },
      detail: {
        lookupRef,
        narration: narration || undefined,
        stampDutyKobo,
        closesAccount: closesAccount || undefined,
      },
      lane: 'bank',
    };
  },

  order: async ({ id, amountKobo, counterparty, detail }, readPayer) => ({
    type: 'transfer',
    id,
    amountKobo,
    bankCode: stored(counterparty.bankCode),
    accountNumber: stored(counterparty.accountNumber),
    lookupRef: stored(detail.lookupRef),
    narration: detail.narration ?? '',
    sender: await readPayer(),
  }),
};
