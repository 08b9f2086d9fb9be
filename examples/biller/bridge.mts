// A biller bridge for Kiosk, the made-up vendor in vendor.mts. Copy it, and put your vendor in its place.
import {
  neverConnected,
  NotTaken,
  startBridge,
  toKobo,
  toNaira,
  type Context,
  type FailureCode,
  type Offer,
  type Order,
  type Outcome,
} from 'money-transfer/bridge';

const { KIOSK_URL, KIOSK_API_KEY } = process.env;
if (!KIOSK_URL || !KIOSK_API_KEY) throw new Error('Set KIOSK_URL and KIOSK_API_KEY.');

interface Sale {
  code: string;
  status?: string;
  saleId?: string;
  token?: string;
  units?: string;
}

interface Service {
  id: string;
  kind: 'airtime' | 'data' | 'power';
  name: string;
  plans?: { code: string; name: string; price: string; mb: number; days: number }[];
}

async function kiosk<Reply>(path: string, body: object, { signal }: Context): Promise<Reply> {
  const response = await fetch(KIOSK_URL + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'api-key': KIOSK_API_KEY ?? '' },
    body: JSON.stringify(body),
    signal,
  }).catch((error: unknown) => {
    throw neverConnected(error) ? new NotTaken('down') : error;
  });
  if (response.status === 429) throw new NotTaken('busy');
  // Anything else that is thrown is an unknown outcome, so the order stays pending.
  if (!response.ok) throw new Error(`Kiosk answered ${response.status}.`);
  return (await response.json()) as Reply;
}

/** Only the codes that Kiosk promises mean "nothing was delivered". 014, a reused id, is not one. */
const FAILURES: Record<string, FailureCode> = {
  '010': 'product_unavailable',
  '011': 'invalid_recipient',
  '016': 'declined',
  '018': 'float_exhausted',
  '019': 'repeated_too_soon',
  '040': 'reversed',
};

function outcomeOf({ code, status, saleId, token, units }: Sale): Outcome {
  // "000" with the status "completed" means only that Kiosk has taken the order.
  const isDelivered = code === '000' && status === 'delivered';
  return {
    code: isDelivered ? 'delivered' : (FAILURES[code] ?? 'processing'),
    partnerRef: saleId,
    delivery: { token, units },
  };
}

function purchaseOf(order: Order<'biller'>): object | undefined {
  switch (order.type) {
    case 'airtime':
      return { service: order.network, customer: order.phone.replace('+234', '0') };
    case 'data': {
      const customer = order.phone.replace('+234', '0');
      return { service: `${order.network}-data`, customer, plan: order.productCode };
    }
    case 'electricity':
      return { service: order.provider, customer: order.meterNumber };
    default:
      return undefined;
  }
}

function offersOf({ id, kind, name, plans = [] }: Service): Offer[] {
  const seller = { provider: id.replace('-data', ''), providerName: name };
  if (kind !== 'data') {
    const category = kind === 'power' ? 'electricity' : kind;
    return [{ ...seller, category, code: id, name, priceKobo: null }];
  }
  return plans.map((plan) => ({
    ...seller,
    category: 'data',
    code: plan.code,
    name: plan.name,
    priceKobo: toKobo(plan.price),
    allowanceMb: plan.mb,
    validityHours: plan.days * 24,
  }));
}

const bridge = await startBridge('biller', {
  // Kiosk answers 014 to a request id that it has had, so the kit may send a lost order again.
  refusesReusedIds: true,

  async placeOrder(order, context) {
    const purchase = purchaseOf(order);
    if (!purchase) return { code: 'product_unavailable' };
    const request = { ...purchase, requestId: order.id, amount: toNaira(order.amountKobo) };
    return outcomeOf(await kiosk<Sale>('/pay', request, context));
  },

  async findOrder(order, context) {
    const sale = await kiosk<Sale>('/requery', { requestId: order.id }, context);
    return sale.code === '015' ? { code: 'not_found' } : outcomeOf(sale);
  },

  async catalogue(context) {
    const { services } = await kiosk<{ services: Service[] }>('/services', {}, context);
    return { offers: services.flatMap(offersOf) };
  },

  async customerEnquiry(enquiry, context) {
    if (enquiry.type !== 'electricity') return { code: 'no_such_customer' };
    const request = { service: enquiry.provider, customer: enquiry.meterNumber };
    const found = await kiosk<{ name?: string; error?: string }>('/verify', request, context);
    // Kiosk calls this a success too, with an error inside.
    if (found.error === 'WRONG_METER') return { code: 'no_such_customer' };
    return found.name ? { code: 'found', customerName: found.name } : { code: 'unavailable' };
  },

  async balance(context) {
    const { balance } = await kiosk<{ balance: string }>('/balance', {}, context);
    return { balanceKobo: toKobo(balance) };
  },

  // Kiosk's callbacks are unsigned, so we believe only what it says when we ask.
  async onCallback({ body }, { wallet }) {
    await wallet.recheck((JSON.parse(body.toString()) as { requestId: string }).requestId);
  },
});
process.once('SIGTERM', () => bridge.close());
