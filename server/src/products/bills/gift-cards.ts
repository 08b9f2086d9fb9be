import { productOnSale } from '../../money/catalogue/products';
import { stored, type PaymentKind } from '../../money/payment-kind';

export const giftCardKind: PaymentKind<'giftcard'> = {
  type: 'giftcard',
  soldAs: 'giftcard',
  partner: 'biller',
  lanes: ['giftcard'],

  async price({ db }, _payer, { productId }) {
    const card = await productOnSale(db, 'giftcard', productId);
    const { provider, providerName } = card;
    return {
      amountKobo: card.priceKobo,
      counterparty: { name: providerName, provider, providerName },
      detail: { productId, productCode: card.code, productName: card.name },
      lane: 'giftcard',
    };
  },

  order: ({ id, amountKobo, counterparty, detail }) => ({
    type: 'giftcard',
    id,
    amountKobo,
    provider: stored(counterparty.provider),
    productCode: stored(detail.productCode),
  }),

  // Some brands have no PIN, but a card is nothing without its code.
  readDelivery: (_payment, { delivery }) =>
    delivery?.giftCode
      ? { voucher: { giftCode: delivery.giftCode, giftPin: delivery.giftPin || undefined } }
      : undefined,
};
