// People who keep paying through crashes, and the checks that nothing of theirs was lost.
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { naira } from '@money-transfer/core/money/naira';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import { expect } from 'vitest';
import { openFeed } from '../../server/test/alerts';
import { cardOrder } from '../../server/test/cards';
import { jsonClient, ok } from '../../server/test/client';
import { sandboxControls, statementOf } from '../../server/test/controls';
import { createUser } from '../../server/test/users';

const USERS = 8;
const OPENING_KOBO = naira(1_500_000);
const SETTLING = { timeout: 180_000, interval: 500 };

const pick = (items) => items[randomInt(items.length)];

/** As the app does: the same request again, until a node gives a real answer. */
async function persist(send) {
  for (;;) {
    const reply = await send().catch(() => undefined);
    if (reply && reply.status < 500 && reply.status !== 429) return ok(reply);
    await sleep(100);
  }
}

export async function startLoad(serverUrls, sandboxUrl) {
  const [url] = serverUrls;
  const world = { server: { url }, api: jsonClient(() => url), ...sandboxControls(sandboxUrl) };
  await world.control('switches', { payment: 'fail', network: 'glo' });
  await world.control('switches', { payment: 'drop', network: 'airtel' });
  await world.control('switches', { payment: 'garble', network: '9mobile' });

  const acknowledged = new Map();
  const viaAnyNode = (user) => user.via({ url: pick(serverUrls) });
  async function pay(user, body) {
    const firstSentMs = performance.now();
    let nodeUrl;
    const payment = await persist(() =>
      user.via({ url: (nodeUrl = pick(serverUrls)) }).post('/payments', body),
    );
    acknowledged.set(payment.id, { nodeUrl, firstSentMs });
    return payment;
  }

  const users = [];
  while (users.length < USERS) {
    const user = await createUser(world, { balanceKobo: OPENING_KOBO });
    const { cardId } = (await pay(user, cardOrder(user, naira(1_000)))).detail;
    await expect
      .poll(async () => (await user.api.get(`/cards/${cardId}`)).body.status)
      .toBe('active');
    const transferBody = await user.transfer(naira(100));
    users.push(Object.assign(user, { cardId, transferBody, creditedKobo: OPENING_KOBO }));
  }

  const acts = [
    ...['mtn', 'glo', 'airtel', '9mobile'].map(
      (network) => (user) => pay(user, user.airtime(naira(50), { network })),
    ),
    (user) => pay(user, { ...user.transferBody, reference: randomUUID() }),
    (user) =>
      pay(user, user.payment({ type: 'card_fund', cardId: user.cardId, amountKobo: naira(10) })),
    async (user) => {
      const credit = {
        accountNumber: user.accountNumber,
        amountKobo: 701,
        sessionId: randomUUID(),
      };
      await persist(() => world.controls.post('credit', credit));
      user.creditedKobo += credit.amountKobo;
    },
  ];
  let running = true;
  const clients = users.map(async (user) => {
    while (running) await pick(acts)(user).then(() => sleep(20));
  });

  const read = (user, path) => persist(() => viaAnyNode(user).get(path));

  async function historyOf(user) {
    const rows = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await read(user, `/transactions?limit=100${cursor && `&cursor=${cursor}`}`);
      rows.push(...page.items);
      cursor = page.nextCursor;
    }
    return rows;
  }

  return {
    /** Waits for more payments to be acknowledged, so that each kill lands among real work. */
    async progress() {
      const wanted = acknowledged.size + 20;
      await Promise.race([
        expect.poll(() => acknowledged.size, { timeout: 180_000 }).toBeGreaterThan(wanted),
        ...clients,
      ]);
      await sleep(randomInt(200));
    },

    /**
     * Opens feeds, which must outlast every fault. Gives a way to time a fault, until each node has
     * taken a payment that began after it, and has sent that payment's alert down a feed.
     */
    async followFeeds() {
      const feeds = await Promise.all(
        serverUrls.map((url) => Promise.all(users.map((user) => openFeed({ url }, user)))),
      );
      return async (fault) => {
        const faultMs = performance.now();
        await fault();
        const isBack = (url, index) =>
          feeds[index].some((feed) =>
            feed.alerts().some(({ transactionId }) => {
              const payment = acknowledged.get(transactionId);
              return payment?.nodeUrl === url && payment.firstSentMs > faultMs;
            }),
          );
        const recovery = expect.poll(() => serverUrls.every(isBack), { timeout: 180_000 });
        await Promise.race([recovery.toBe(true), ...clients]);
        return performance.now() - faultMs;
      };
    },

    async stopAndCheck(partners) {
      running = false;
      await Promise.all(clients);
      for (const user of users) {
        await expect
          .poll(async () => (await read(user, '/transactions?status=pending')).items, SETTLING)
          .toEqual([]);
      }

      const delivered = [];
      for (const name of ['bank', 'biller', 'issuer']) {
        for await (const { report } of statementOf(partners[name])) {
          if (report?.code === DELIVERED) delivered.push(report.id);
        }
      }
      const idsOf = (rows) => rows.map(({ id }) => id).sort();
      const payments = [];
      for (const user of users) {
        const own = (await historyOf(user)).filter(({ direction }) => direction === 'out');
        const paidKobo = own.reduce(
          (sum, row) => sum + (row.status === 'successful' ? row.amountKobo + row.feeKobo : 0),
          0,
        );
        expect((await read(user, '/wallet')).balanceKobo).toBe(user.creditedKobo - paidKobo);
        payments.push(...own);
      }
      expect(idsOf(payments)).toEqual([...acknowledged.keys()].sort());
      expect(idsOf(payments.filter(({ status }) => status === 'successful'))).toEqual(
        delivered.sort(),
      );
      return acknowledged.size;
    },
  };
}
