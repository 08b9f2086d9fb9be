import { setImmediate as endOfTurn } from 'node:timers/promises';
import { SECOND_MS, type Clock } from '@money-transfer/core/common/time';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { SmsRequest } from '@money-transfer/core/partners/messaging';
import { ordersFor } from '@money-transfer/core/partners/orders';
import type { Logger } from 'pino';
import { answerOrders, answerTexts, offerBatches, serveBatches } from './batches';
import { serveCallbacks } from './callbacks';
import { serveCalls } from './calls';
import { bearerCheck, createPartnerApp, Refusal, type App } from './http';
import type { Kit } from './kit';
import { openAuthorisations } from './notices/authorisations';
import { createCourier } from './notices/courier';
import { checkNotice } from './notices/kinds';
import { openOutbox } from './notices/outbox';
import { openOrderBook } from './orders/book';
import { openOrderDesk } from './orders/desk';
import { serveOrders, serveStatement } from './orders/routes';
import { callbackUrlOf, type BridgeSettings } from './settings';
import { openStatementBook } from './statement';
import { openStore } from './store';
import { createTimers, within } from './timers';
import type { Bridge, OrderCalls, Vendors, Wallet } from './vendor';
import { callVendor, describeError } from './vendor-calls';

const CLOSING_PATIENCE_MS = 5 * SECOND_MS;

export interface Surroundings {
  settings: BridgeSettings;
  clock: Clock;
  log: Logger;
}

export async function runBridge(
  partner: PartnerName,
  vendor: Vendors[PartnerName],
  { settings, clock, log }: Surroundings,
): Promise<Bridge> {
  const store = await openStore(settings.directory, settings.sealingKey);
  const courier =
    settings.noticeSecret === undefined ? undefined : createCourier(settings.noticeSecret);
  courier?.connect(settings.serverUrls);
  const callbackUrl = callbackUrlOf(settings);
  const openCalls = new Set<Promise<unknown>>();
  let isClosed = false;

  /** A refusal was logged where it arose. */
  function logFailure(what: string, error: unknown): void {
    if (!isClosed && !(error instanceof Refusal)) log.error(describeError(error), `${what} failed`);
  }

  const kit: Kit = {
    partner,
    store,
    clock,
    log,
    timers: createTimers(),
    callVendor(name, call) {
      const result = callVendor(log, { wallet, callbackUrl }, name, call);
      openCalls.add(result);
      return result.finally(() => openCalls.delete(result));
    },
    inBackground: (what, work) => void work().catch((error: unknown) => logFailure(what, error)),
  };
  const statement = openStatementBook(store, clock);
  const outbox = openOutbox(kit, statement, courier);
  const book = openOrderBook(kit, statement, outbox);
  const orderCalls = vendor as OrderCalls;
  const desk = openOrderDesk(kit, book, orderCalls);
  const wallet: Wallet = {
    tell: (notice) => outbox.change((post) => post(checkNotice(partner, notice))),
    recheck: (id) => desk.recheck(id.toLowerCase()),
    report: async (id, outcome) => void (await book.record(id.toLowerCase(), outcome)),
    authorise: openAuthorisations(kit, outbox, courier),
  };

  async function catchUp(range: { from: Date; to: Date }): Promise<void> {
    const events = await kit.callVendor('listEvents', async (context) =>
      orderCalls.listEvents?.(range, context),
    );
    // Each by itself, so that one which cannot be read costs no other.
    await Promise.all(
      (events ?? []).map((event) =>
        outbox
          .change((post) => post(checkNotice(partner, event), 'if_new'))
          .catch((error: unknown) => logFailure("reading one of the vendor's events", error)),
      ),
    );
  }

  const app = createPartnerApp();
  app.addHook('onError', async ({ routeOptions }, _reply, error) => {
    if (!error.statusCode) logFailure(`answering ${routeOptions.url}`, error);
  });
  const under = { prefix: new URL(settings.url).pathname };
  app.register(async (guarded: App) => {
    const check = bearerCheck(settings.apiKey, settings.oldApiKey ?? settings.apiKey);
    guarded.addHook('onRequest', ({ headers }, _reply, done) => done(check(headers.authorization)));
    const sendSms = serveCalls(guarded, kit, outbox, vendor).get('sendSms');
    if (partner === 'push') return;
    guarded.addHook('onRequest', async (_request, reply) => offerBatches(reply));
    const answer =
      partner === 'sms'
        ? answerTexts(SmsRequest, (sms) => sendSms?.(sms))
        : answerOrders(ordersFor(partner), desk);
    serveBatches(guarded, async (call) => {
      try {
        return await answer(call);
      } catch (error) {
        logFailure('answering a call in a batch', error);
        throw error;
      }
    });
    if (partner === 'sms') return;
    serveOrders(guarded, partner, desk);
    serveStatement(guarded, statement, catchUp);
  }, under);
  const onCallback = vendor.onCallback?.bind(vendor);
  if (onCallback) {
    app.register(
      async (open: App) => serveCallbacks(open, kit, settings.callbackToken, onCallback),
      under,
    );
  }

  const flush = (): Promise<void> => store.change(() => undefined).then(() => endOfTurn());

  async function close(): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    kit.timers.close();
    await app.close();
    // An id that is being stored is about to go to the vendor, and a call's outcome to the disk.
    await flush();
    await within(CLOSING_PATIENCE_MS, Promise.allSettled(openCalls));
    await flush();
    await Promise.all([courier?.close(), store.close()]);
  }

  await app.listen({ host: settings.host, port: settings.port }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  log.info({ partner, url: settings.url }, 'the bridge is listening');
  return { ...wallet, url: settings.url, callbackUrl, close };
}
