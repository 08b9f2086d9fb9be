import { CustomerEnquiry, type CustomerEnquiryReply } from '@money-transfer/core/partners/bills';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import { outage } from '../http';
import type { SandboxModule } from '../module';
import { holderOf, numberFrom } from '../people';
import { BILL_OFFERS } from './offers';
import { ENDINGS, issueGiftCard, vendElectricity } from './vending';

export const bills: SandboxModule = ({ app, catalogue, orders, store, switches }) => {
  const renewals = store.map<string>('bouquets');

  function bouquetOn(provider: string, smartcardNumber: string): string | undefined {
    const offers = BILL_OFFERS.filter((offer) => offer.provider === provider);
    const renewedCode = renewals.get(`${provider}/${smartcardNumber}`);
    const renewed = offers.find(({ code }) => code === renewedCode);
    return (renewed ?? offers[numberFrom(smartcardNumber, offers.length)])?.name;
  }

  app.post(
    '/biller/customer-enquiries',
    { schema: { body: CustomerEnquiry } },
    ({ body }): CustomerEnquiryReply => {
      const number = body.type === 'cable' ? body.smartcardNumber : body.meterNumber;
      const { lookup } = switches.now();
      if (lookup === 'down') throw outage();
      if (lookup === 'fail' || number.endsWith(ENDINGS.unknown))
        return { code: 'no_such_customer' };
      if (number.endsWith(ENDINGS.nameless)) return { code: 'found', customerName: ' ' };
      return {
        code: 'found',
        customerName: holderOf(number),
        bouquet: body.type === 'cable' ? bouquetOn(body.provider, number) : undefined,
      };
    },
  );

  catalogue.add(() => BILL_OFFERS);
  orders.fulfilWith('electricity', vendElectricity);
  orders.fulfilWith('giftcard', issueGiftCard);
  orders.fulfilWith('cable', ({ provider, smartcardNumber, productCode }) => {
    renewals.set(`${provider}/${smartcardNumber}`, productCode);
    return { code: DELIVERED };
  });
};
