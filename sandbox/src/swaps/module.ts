import { randomUUID } from 'node:crypto';
import { Code, Id, IdParams, typed } from '@money-transfer/core/common/api';
import { readAmount, sumKobo } from '@money-transfer/core/money/naira';
import {
  ExpectedSwap,
  SwapReceiptNotice,
  type SwapRejectionNotice,
  type SwapReport,
} from '@money-transfer/core/partners/swaps';
import { z } from 'zod';
import { listOf, outage, Refusal } from '../http';
import type { SandboxModule } from '../module';
import { swapTerms } from './terms';

const MAX_LISTED_SWAPS = 100;

const notify = z.boolean().default(true).describe('False leaves it for the server to ask.');

const Airtime = SwapReceiptNotice.omit({ type: true }).extend({
  receiptId: Code.optional(),
  notify,
});
const TypedAirtime = Airtime.omit({ amountKobo: true }).extend({ amount: typed(readAmount) });
const Rejection = z.object({ swapId: Id, reason: z.string().max(1000), notify });

type KnownSwap = ExpectedSwap & SwapReport;

const awaitedKobo = ({ airtimeKobo, receipts }: KnownSwap): number =>
  airtimeKobo - sumKobo(receipts.map(({ amountKobo }) => amountKobo));

export const swaps: SandboxModule = (context) => {
  const { app, clock, notices, page, statements, store, switches } = context;
  const known = store.map<KnownSwap>('swaps');
  const latestIdBySender = store.map<string>('swap-senders');
  const seenReceipts = store.map<true>('swap-receipts');

  function swapWithId(id: string): KnownSwap {
    const swap = known.get(id);
    if (!swap) throw new Refusal(404, 'not_found', 'There is no such swap.');
    return swap;
  }

  const isAwaited = (swap: KnownSwap): boolean =>
    !swap.rejection && awaitedKobo(swap) > 0 && new Date(swap.expiresAt) > clock.now();

  async function receive({
    notify,
    ...fields
  }: z.infer<typeof Airtime>): Promise<SwapReceiptNotice> {
    const receiptId = fields.receiptId ?? `SBX-${randomUUID()}`;
    const receipt: SwapReceiptNotice = { ...fields, type: 'swap_receipt', receiptId };
    // A repeat is the same transfer told again, so only the first is kept.
    if (!seenReceipts.has(receiptId)) {
      seenReceipts.set(receiptId, true);
      statements.record('biller', receipt);
      const swap = known.get(latestIdBySender.get(receipt.senderPhone) ?? '');
      if (swap?.network === receipt.network) {
        known.set(swap.id, { ...swap, receipts: [...swap.receipts, receipt] });
      }
    }
    if (notify) await notices.deliver('biller', receipt);
    return receipt;
  }

  app.post('/biller/swaps', { schema: { body: ExpectedSwap } }, ({ body }) => {
    known.set(body.id, { ...body, receipts: [] });
    latestIdBySender.set(body.senderPhone, body.id);
    return {};
  });

  app.get('/biller/swaps/:id', { schema: { params: IdParams } }, ({ params }): SwapReport => {
    if (switches.now().query === 'down') throw outage();
    const { receipts, rejection } = swapWithId(params.id);
    return { receipts, rejection };
  });

  app.get('/control/swaps', () => {
    const awaited = [...latestIdBySender.values()].map(swapWithId).filter(isAwaited);
    const newest = awaited.slice(-MAX_LISTED_SWAPS).reverse();
    return listOf(newest.map((swap) => ({ ...swap, awaitedKobo: awaitedKobo(swap) })));
  });

  app.post('/control/swaps/airtime', { schema: { body: Airtime } }, ({ body }) => receive(body));
  app.post(
    '/control/swaps/airtime/typed',
    { schema: { body: TypedAirtime } },
    ({ body: { amount, ...fields } }) => receive({ ...fields, amountKobo: amount }),
  );

  app.post('/control/swaps/reject', { schema: { body: Rejection } }, async ({ body }) => {
    const { swapId, reason } = body;
    const rejection: SwapRejectionNotice = { type: 'swap_rejection', swapId, reason };
    known.set(swapId, { ...swapWithId(swapId), rejection });
    if (body.notify) await notices.deliver('biller', rejection);
    return rejection;
  });

  swapTerms(context);
  page.addPanel({
    name: 'swaps',
    title: 'Airtime swaps',
    assets: new URL('./assets/', import.meta.url),
  });
};
