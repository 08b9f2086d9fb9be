import {
  PARTNERS,
  type PartnerAccess,
  type PartnerName,
} from '@money-transfer/core/partners/common';
import { systemClock, type Clock } from '@money-transfer/core/common/time';
import { accounts } from './bank/accounts';
import { credits } from './bank/credits';
import { bankLookups } from './bank/lookups';
import { batchesOf } from './batches';
import { bills } from './bills/module';
import { cards } from './cards/module';
import { disputes } from './disputes/module';
import { serveCatalogue } from './catalogue';
import { serveDatabaseFaults } from './database/module';
import type { Relay } from './database/relay';
import { floats } from './floats';
import { createApp, diskFull } from './http';
import { gateways } from './messages/gateways';
import type { SandboxContext, SandboxModule } from './module';
import { createCourier } from '@money-transfer/bridge/notices/courier';
import { startNotices, type NoticeInterceptor } from './notices/notices';
import { oddItems } from './odd-items/module';
import { openOrderBook } from './orders/book';
import { orderControls } from './orders/controls';
import { serveOrders, type BehaviourChooser } from './orders/routes';
import { servePage, type AgentSignIn } from './page/page';
import { serveStatements } from './statements';
import { openStore } from './store/store';
import { swaps } from './swaps/module';
import { serveSwitches } from './switches';
import { createTimers } from '@money-transfer/bridge/timers';
import { topups } from './topups/module';
import { traffic } from './traffic/module';

export interface SandboxOptions {
  /** 0 takes any free port. */
  port: number;
  /** Without one, nothing is kept. One sandbox at a time may use a directory. */
  stateDirectory?: string;
  clock?: Clock;
  apiKey: string;
  /** Base64. */
  noticeSecret: string;
  chooseBehaviour?: BehaviourChooser;
  interceptNotice?: NoticeInterceptor;
  /** With the relay that the server's database is behind, the sandbox plays its faults too. */
  databaseRelay?: Relay;
}

export interface Sandbox {
  url: string;
  partners: Record<PartnerName, PartnerAccess>;
  /** Says where notices go. Several servers take turns. */
  connect(serverUrls: string | string[]): void;
  showAgent(agent: AgentSignIn): void;
  /** Resolves when the server has acknowledged every notice so far. */
  noticesDrained(): Promise<void>;
  close(): Promise<void>;
}

const MODULES: SandboxModule[] = [
  accounts,
  bankLookups,
  credits,
  gateways,
  orderControls,
  cards,
  disputes,
  topups,
  bills,
  swaps,
  traffic,
  oddItems,
  floats,
];

export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const { port, apiKey, noticeSecret, clock = systemClock } = options;
  const app = createApp(apiKey);
  const store = openStore(options.stateDirectory);
  app.addHook('onSend', async (_request, { statusCode }) => {
    if ((await store.saved()) || statusCode === 507) return;
    throw diskFull();
  });
  const timers = createTimers();
  const courier = createCourier(noticeSecret);
  const notices = startNotices({ courier, store, timers, intercept: options.interceptNotice });
  const statements = serveStatements(app, store, clock);
  const switches = serveSwitches(app, store);
  const context: SandboxContext = {
    app,
    clock,
    timers,
    store,
    notices,
    statements,
    switches,
    serveBatches: batchesOf(app, store, switches),
    orders: openOrderBook({ store, statements, notices, timers }),
    queryGuards: [],
    catalogue: serveCatalogue(app, notices),
    page: servePage(app),
  };
  serveOrders(context, options.chooseBehaviour);
  for (const start of MODULES) start(context);
  if (options.databaseRelay) serveDatabaseFaults(context, options.databaseRelay);

  async function close(): Promise<void> {
    timers.close();
    await Promise.all([app.close(), courier.close()]);
    store.close();
  }

  const url = await app.listen({ host: '127.0.0.1', port }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const access = PARTNERS.map((name) => [
    name,
    { url: `${url}/${name}`, apiKey, noticeSecrets: [noticeSecret] },
  ]);

  return {
    url,
    partners: Object.fromEntries(access) as Sandbox['partners'],
    connect(serverUrls) {
      const urls = [serverUrls].flat();
      courier.connect(urls);
      context.page.showServer(urls[0]);
    },
    showAgent: context.page.showAgent,
    noticesDrained: notices.drained,
    close,
  };
}
