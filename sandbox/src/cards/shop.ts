// The test shop on the sandbox's page. Its forms send what was typed.
import { Code, typed } from '@money-transfer/core/common/api';
import { readMerchant } from '@money-transfer/core/cards/design';
import { digitsReader } from '@money-transfer/core/common/fields';
import { readAmount } from '@money-transfer/core/money/naira';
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
import { CardNumber, type CardCommand, type CardOutcome } from './control';
import type { Issuer } from './issuer';
import type { Network } from './network';
import { secretsOf } from './secrets';

const LISTED_PURCHASES = 8;
/** Backdates a first charge so that its renewal is two days away, and a warning can be seen. */
const DUE_SOON_MS = 2 * DAY_MS;

const readExpiry: Reader<string> = (text) => {
  const [, month, year] = /^(\d\d?)\/?(?:20)?(\d\d)$/.exec(withoutSeparators(text)) ?? [];
  return month ? accept(`${month.padStart(2, '0')}/${year}`) : reject('Enter the expiry as MM/YY.');
};

const readOptionalAmount: Reader<number | undefined> = (text) =>
  text.trim() === '' ? accept(undefined) : readAmount(text);

const Checkout = z.object({
  number: CardNumber,
  expiry: typed(readExpiry),
  securityCode: typed(digitsReader('security code', 3, 4)),
  merchant: typed(readMerchant),
  amount: typed(readAmount),
  plan: z.enum(['hold', 'charge', 'subscribe', 'subscribed']),
});

const FollowUp = z.object({
  authorisationId: Code,
  action: z.enum(['capture', 'void', 'expire', 'refund', 'renew', 'close']),
  amount: typed(readOptionalAmount),
});

interface Parts {
  issuer: Issuer;
  network: Network;
  run(command: CardCommand): Promise<CardOutcome>;
}

export function serveShop(
  { app, clock, page }: SandboxContext,
  { issuer, network, run }: Parts,
): void {
  async function charge(sale: Omit<CardCommand, 'action'>): Promise<CardOutcome> {
    const outcome = await run({ ...sale, action: 'authorise' });
    const { approved, authorisationId } = outcome;
    return approved ? run({ ...sale, action: 'capture', authorisationId }) : outcome;
  }

  app.post('/control/shop/pay', { schema: { body: Checkout } }, async ({ body }) => {
    const { plan, expiry, amount: amountKobo, ...details } = body;
    const card = issuer.byNumber(details.number);
    if (card && secretsOf(card).expiry !== expiry)
      return { approved: false, reason: 'wrong_expiry' };

    const sale = { ...details, amountKobo, recurring: plan.startsWith('subscribe') };
    if (plan === 'hold') return run({ ...sale, action: 'authorise' });
    if (plan !== 'subscribed') return charge(sale);
    const lastCharge = monthsAfter(after(clock.now(), DUE_SOON_MS), -1);
    return charge({ ...sale, occurredAt: lastCharge.toISOString() });
  });

  app.post('/control/shop/follow-up', { schema: { body: FollowUp } }, ({ body }) => {
    const { authorisationId, action, amount: amountKobo } = body;
    if (action !== 'renew') return run({ action, authorisationId, amountKobo });

    const purchase = network.purchase(authorisationId);
    const card = purchase && issuer.byId(purchase.cardId);
    if (!card) throw new Refusal(404, 'not_found', 'There is no such purchase.');
    return charge({
      number: secretsOf(card).number,
      merchant: purchase.merchant,
      amountKobo: amountKobo ?? purchase.amountKobo,
      recurring: true,
    });
  });

  app.get('/control/shop/purchases', () => listOf(network.latest(LISTED_PURCHASES)));

  page.addPanel({
    name: 'shop',
    title: 'Test shop',
    assets: new URL('./assets/', import.meta.url),
  });
}
