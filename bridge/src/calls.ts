// The calls beside orders. Most pass straight through, and some leave a record.
import { IdParams } from '@money-transfer/core/common/api';
import { AccountReply, type AccountRequest } from '@money-transfer/core/partners/bank';
import { callsTo } from '@money-transfer/core/partners/calls';
import { ClosureReply, DisputeNotice } from '@money-transfer/core/partners/issuer';
import type { SmsRequest } from '@money-transfer/core/partners/messaging';
import { SwapReport } from '@money-transfer/core/partners/swaps';
import AsyncLock from 'async-lock';
import type { z } from 'zod';
import { duplicateId, Refusal, type App } from './http';
import type { Kit } from './kit';
import type { Outbox } from './notices/outbox';
import type { Context } from './vendor';
import { TurnedAway } from './vendor-calls';

/** `ask` makes the vendor's call. */
type Handler<Input = never> = (input: Input, ask: () => Promise<unknown>) => Promise<unknown>;

/** Like the order desk, these know nothing of HTTP. */
function handlersOf({ store }: Kit, outbox: Outbox): Record<string, Handler> {
  const lock = new AsyncLock();
  const sentIds = store.table<true>('messages');
  const accounts = store.table<z.infer<typeof AccountReply>['account']>('accounts');

  return {
    // A repeat waits for the first, which may yet be turned away.
    sendSms: ({ id }: z.infer<typeof SmsRequest>, ask) =>
      lock.acquire(id, async () => {
        await store.change(() => {
          if (sentIds.get(id)) throw duplicateId();
          sentIds.put(id, true);
        });
        return ask().catch(async (error: unknown) => {
          if (error instanceof TurnedAway) await store.change(() => sentIds.remove(id));
          throw error;
        });
      }),

    // Only the account is kept. The request may hold a BVN or NIN.
    openAccount: ({ customerId }: z.infer<typeof AccountRequest>, ask) =>
      lock.acquire(customerId, async () => {
        const known = accounts.get(customerId);
        if (known) return { account: known };
        const reply = AccountReply.parse(await ask());
        if (reply.account) await store.change(() => accounts.put(customerId, reply.account));
        return reply;
      }),

    async closeCard(cardId: string, ask) {
      const reply = ClosureReply.parse(await ask());
      if (reply.status === 'closed')
        await outbox.change((post) => post({ type: 'card_closure', cardId }));
      return reply;
    },

    // The wallet books what these two answer, so the statement must list it.
    async dispute(_request, ask) {
      const notice = DisputeNotice.parse(await ask());
      await outbox.change((post) => post(notice, 'never'));
      return notice;
    },
    async swapReport(_id, ask) {
      const reply = await ask();
      const { receipts } = SwapReport.parse(reply);
      await outbox.change((post) => receipts.forEach((receipt) => post(receipt, 'never')));
      return reply;
    },
  };
}

type VendorCall = (...inputs: [...unknown[], Context]) => Promise<unknown>;

/** Gives each call's answerer by its name, for batches to use. */
export function serveCalls(
  app: App,
  kit: Kit,
  outbox: Outbox,
  vendor: object,
): Map<string, (input: unknown) => Promise<unknown>> {
  const handlers = handlersOf(kit, outbox) as Record<string, Handler<unknown>>;
  const answerers = new Map<string, (input: unknown) => Promise<unknown>>();
  for (const [name, { path, body }] of Object.entries(callsTo(kit.partner))) {
    const call = (vendor as Record<string, VendorCall | undefined>)[name]?.bind(vendor);
    if (!call) continue;
    const hasId = path.includes('{id}');

    function answer(...inputs: unknown[]): Promise<unknown> {
      async function ask(): Promise<unknown> {
        const reply = await kit.callVendor(name, async (context) => call?.(...inputs, context));
        if (hasId && reply === undefined)
          throw new Refusal(404, 'not_found', 'The vendor does not know it.');
        return reply;
      }
      return handlers[name]?.(inputs[0], ask) ?? ask();
    }

    answerers.set(name, answer);
    app.route({
      method: body ? 'POST' : 'GET',
      url: path.replace('{id}', ':id'),
      schema: hasId ? { params: IdParams } : body ? { body } : {},
      handler: (request) =>
        answer(...(hasId ? [(request.params as { id: string }).id] : body ? [request.body] : [])),
    });
  }
  return answerers;
}
