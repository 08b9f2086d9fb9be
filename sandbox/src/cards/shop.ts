// The test shop on the sandbox's page. Its forms send what was typed, and unless they say otherwise
// it behaves as real merchants do.
import { Code, typed } from '@money-transfer/core/common/api';
import { readMerchant } from '@money-transfer/core/cards/design';
import { digitsReader } from '@money-transfer/core/common/fields';
import { formatNaira, naira } from '@money-transfer/core/money/naira';
import {
  accept,
  reject,
  withoutSeparators,
  type Reader,
} from '@money-transfer/core/common/reading';
import { after, DAY_MS, monthsAfter } from '@money-transfer/core/common/time';
import { z } from 'zod';
import { listOf, Refusal } from '../http';
import type { SandboxContext } from '../module';
import type { Challenges } from './challenges';
import { CardNumber, type CardCommand, type CardOutcome } from './control';
import type { Issuer } from './issuer';
import { billed, merchantIdOf, noisyDescriptor, readPrice, type Price } from './merchants';
import type { Network, Purchase } from './network';
import { secretsOf } from './secrets';

const LISTED_PURCHASES = 8;
/** Backdates a first charge so that its renewal is two days away, and a warning can be seen. */
const DUE_SOON_MS = 2 * DAY_MS;
const CHECKS_KOBO = { zero: 0, small: naira(50) };
/** A ride runs a fifth over its estimate. */
const OVERRUN = 1.2;

const readExpiry: Reader<string> = (text) => {
  const [, month, year] = /^(\d\d?)\/?(?:20)?(\d\d)$/.exec(withoutSeparators(text)) ?? [];
  return month ? accept(`${month.padStart(2, '0')}/${year}`) : reject('Enter the expiry as MM/YY.');
};

const readOptionalPrice: Reader<Price | undefined> = (text) =>
  text.trim() === '' ? accept(undefined) : readPrice(text);

const Checkout = z.object({
  number: CardNumber,
  expiry: typed(readExpiry),
  securityCode: typed(digitsReader('security code', 3, 4)),
  merchant: typed(readMerchant),
  amount: typed(readPrice),
  plan: z.enum(['hold', 'ride', 'charge', 'subscribe', 'subscribed']),
  category: Code.default('5942'),
  descriptor: z.enum(['noisy', 'tidy']).default('noisy'),
  check: z.enum(['zero', 'small', 'none']).default('zero'),
  secure: z.enum(['approval', 'code', 'none']).default('approval'),
});
type Checkout = z.output<typeof Checkout>;

const FollowUp = z.object({
  authorisationId: Code,
  action: z.enum(['capture', 'raise', 'void', 'expire', 'refund', 'renew', 'close']),
  amount: typed(readOptionalPrice),
  force: z.coerce.boolean().optional().describe('Sends what no merchant would.'),
});
type FollowUp = z.output<typeof FollowUp>;

type Sale = Omit<CardCommand, 'action'> & { amountKobo: number };
type Seller = Pick<Checkout, 'merchant' | 'descriptor' | 'category'>;

interface Parts {
  issuer: Issuer;
  network: Network;
  challenges: Challenges;
  run(command: CardCommand): Promise<CardOutcome>;
}

function saleBy({ merchant, descriptor, category }: Seller, price: Price): Sale {
  return {
    ...billed(price),
    merchant: descriptor === 'noisy' ? noisyDescriptor(merchant, price.inDollars) : merchant,
    merchantId: merchantIdOf(merchant),
    category,
    country: price.inDollars ? 'US' : 'NG',
  };
}

/** Why a merchant's own books would not let it do this. */
function objectionTo(
  action: FollowUp['action'],
  askedKobo: number | undefined,
  { reason, amountKobo, heldKobo, capturedKobo, refundedKobo }: Purchase,
): string | undefined {
  if (action === 'close' || action === 'renew') return undefined;
  if (reason) return 'That purchase was declined.';
  const [leftKobo, state] =
    action === 'refund' ? [capturedKobo - refundedKobo, 'left to refund'] : [heldKobo, 'on hold'];
  if (leftKobo <= 0) return `Nothing is ${state}.`;
  if (askedKobo === undefined) return undefined;
  if (action !== 'raise') {
    return askedKobo > leftKobo ? `Only ${formatNaira(leftKobo)} is ${state}.` : undefined;
  }
  return askedKobo > amountKobo ? undefined : `Give a new total above ${formatNaira(amountKobo)}.`;
}

export function serveShop(
  { app, clock, page, store }: SandboxContext,
  { issuer, network, challenges, run }: Parts,
): void {
  const sellers = store.map<Seller>('shop-sellers');
  // Kept in memory only, since each has a card's number.
  const awaitingHolder = new Map<string, { checkout: Checkout; sale: Sale }>();

  async function charge(sale: Sale): Promise<CardOutcome> {
    const outcome = await run({ ...sale, action: 'authorise' });
    const { approved, authorisationId } = outcome;
    return approved ? run({ ...sale, action: 'capture', authorisationId }) : outcome;
  }

  async function checkCard(sale: Sale, amountKobo: number): Promise<CardOutcome> {
    const outcome = await run({ ...sale, action: 'authorise', amountKobo, original: null });
    const { approved, authorisationId } = outcome;
    return approved && amountKobo > 0 ? run({ action: 'void', authorisationId }) : outcome;
  }

  const raise = (authorisationId: string | null, heldKobo: number): Promise<CardOutcome> =>
    run({ action: 'raise', authorisationId, amountKobo: Math.ceil(heldKobo * OVERRUN) });

  async function sell({ plan }: Checkout, sale: Sale): Promise<CardOutcome> {
    if (plan === 'hold' || plan === 'ride') {
      const held = await run({ ...sale, action: 'authorise' });
      return plan === 'ride' && held.approved ? raise(held.authorisationId, sale.amountKobo) : held;
    }
    const lastCharge = monthsAfter(after(clock.now(), DUE_SOON_MS), -1);
    const occurredAt = plan === 'subscribed' ? lastCharge.toISOString() : undefined;
    return charge({ ...sale, recurring: plan !== 'charge', occurredAt });
  }

  app.post('/control/shop/pay', { schema: { body: Checkout } }, async ({ body: checkout }) => {
    const { number, expiry, securityCode, merchant, descriptor, category, check, secure } =
      checkout;
    const seller = { merchant, descriptor, category };
    sellers.set(merchantIdOf(merchant), seller);
    const newSale = (): Sale => ({
      ...saleBy(seller, checkout.amount),
      number,
      expiry,
      securityCode,
    });

    const checked = check === 'none' ? undefined : await checkCard(newSale(), CHECKS_KOBO[check]);
    if (checked && !checked.approved) return checked;
    const sale = newSale();
    if (secure === 'none') return sell(checkout, sale);
    const asked = await run({ ...sale, action: 'challenge', withCode: secure === 'code' });
    if (asked.challengeId) awaitingHolder.set(asked.challengeId, { checkout, sale });
    return asked;
  });

  const Resumption = z.object({ challengeId: Code });
  app.post(
    '/control/shop/resume',
    { schema: { body: Resumption } },
    ({ body: { challengeId } }) => {
      const order = awaitingHolder.get(challengeId);
      if (!order) throw new Refusal(404, 'not_found', 'That checkout is over. Pay again.');
      if (challenges.statusOf(challengeId) === 'waiting') {
        return { approved: false, reason: null, challengeId };
      }
      awaitingHolder.delete(challengeId);
      return sell(order.checkout, { ...order.sale, challengeId });
    },
  );

  app.post('/control/shop/follow-up', { schema: { body: FollowUp } }, ({ body }) => {
    const { authorisationId, action, amount, force } = body;
    const purchase = network.purchase(authorisationId);
    const card = purchase && issuer.byId(purchase.cardId);
    if (!card) throw new Refusal(404, 'not_found', 'There is no such purchase.');
    const { merchant, merchantId = '', original } = purchase;

    if (action === 'renew') {
      const inDollars = original?.currency === 'USD';
      const amountMinor = inDollars ? original.amountMinor : purchase.amountKobo;
      const price = amount ?? { inDollars, amountMinor };
      const seller = sellers.get(merchantId);
      const sale = seller ? saleBy(seller, price) : { ...billed(price), merchant };
      return charge({ ...sale, number: secretsOf(card).number, recurring: true });
    }
    const asked = amount && billed(amount);
    const objection = force ? undefined : objectionTo(action, asked?.amountKobo, purchase);
    if (objection) throw new Refusal(422, 'not_as_a_merchant', objection);
    if (action === 'raise' && !asked) return raise(authorisationId, purchase.amountKobo);
    return run({ ...asked, action, authorisationId });
  });

  app.get('/control/shop/purchases', () => listOf(network.latest(LISTED_PURCHASES)));

  page.addPanel({
    name: 'shop',
    title: 'Test shop',
    assets: new URL('./assets/', import.meta.url),
  });
}
