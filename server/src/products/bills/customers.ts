import { CustomerEnquiryReply, type CustomerEnquiry } from '@money-transfer/core/partners/bills';
import { listProducts } from '../../money/catalogue/products';
import { limitLookups } from '../../money/payments/lookups';
import { partnerUnavailable, refused } from '../../platform/http/refusal';
import type { Platform } from '../../platform/platform';

const NOT_VERIFIED = {
  cable: { field: 'smartcardNumber', message: 'Smartcard could not be verified' },
  electricity: { field: 'meterNumber', message: 'Meter could not be verified' },
};

export interface Customer {
  customerName: string;
  providerName: string;
  bouquet: string | null;
}

/** Asks the biller who holds a smartcard or a meter. An outage reads differently from a no. */
export async function findCustomer(
  deps: Platform,
  userId: string,
  enquiry: CustomerEnquiry,
): Promise<Customer> {
  await limitLookups(deps, userId);
  const { type: category, provider } = enquiry;
  const [product] = await listProducts(deps.db, { category, provider });
  if (!product) {
    throw refused('unknown_provider', 'Choose a provider from the list.', { field: 'provider' });
  }
  const { providerName } = product;

  const reply = await deps.partners.call({
    partner: 'biller',
    path: '/customer-enquiries',
    body: enquiry,
    expect: CustomerEnquiryReply,
  });
  if (reply.outcome !== 'answered' || !['found', 'no_such_customer'].includes(reply.body.code)) {
    throw partnerUnavailable(`We cannot reach ${providerName} right now. Try again in a moment.`);
  }
  // Billers also answer "found" with an error inside, so only a name proves a customer.
  const { code, customerName, bouquet } = reply.body;
  if (code !== 'found' || !customerName) {
    const { field, message } = NOT_VERIFIED[category];
    throw refused('customer_not_verified', message, { field });
  }
  return { customerName, providerName, bouquet: bouquet || null };
}
