// The orders and statement of a bridge that was written from the documents of release 1.1.0.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

const order = (type, ...fields) =>
  z.strictObject({
    type: z.literal(type),
    id: z.uuid(),
    amountKobo: z.int().positive(),
    ...Object.fromEntries(fields.map((field) => [field, z.string()])),
  });

/** Anything that 1.1.0 did not send is refused. */
const Order = z.union([
  order('transfer', 'bankCode', 'accountNumber', 'lookupRef', 'narration'),
  order('airtime', 'phone', 'network'),
  order('card_create', 'cardId'),
  order('card_fund', 'cardId'),
]);

/** Every other call is passed on to `fallback`, the sandbox's part of that name. */
export function oldBridge(fallback) {
  const reports = new Map();
  const bridge = { reports, extraLines: [] };

  function take(body) {
    const { data } = Order.safeParse(body);
    if (!data) return [400, {}];
    if (reports.has(data.id)) return [409, {}];
    const card = { partnerCardId: data.cardId, last4: '4242', brand: 'Verve' };
    const delivery = data.type === 'card_create' ? { card } : undefined;
    reports.set(data.id, { id: data.id, code: 'delivered', amountKobo: data.amountKobo, delivery });
    return [200, reports.get(data.id)];
  }

  async function answer(request) {
    const { method, url, headers } = request;
    const body = method === 'POST' ? await json(request) : undefined;
    if (url === '/orders') return take(body);
    if (url.startsWith('/orders/')) {
      const report = reports.get(url.slice('/orders/'.length));
      return report ? [200, report] : [404, {}];
    }
    if (url === '/accounts' && Object.keys(body).join() !== 'customerId,name,phone')
      return [422, {}];
    if (url === '/disputes') return [404, {}];
    if (url.startsWith('/statement')) {
      const orders = [...reports.values()].map((report) => ({ type: 'order', report }));
      return [200, { items: [...orders, ...bridge.extraLines], nextCursor: null }];
    }
    const { authorization } = headers;
    const reply = await fetch(fallback.url + url, {
      method,
      headers: { authorization, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return [reply.status, await reply.json()];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(JSON.stringify(body));
  });
  let port = 0;
  return Object.assign(bridge, {
    /** Takes the same port again after `stop`, and gives the partner's settings. */
    async start() {
      await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
      ({ port } = server.address());
      return { ...fallback, url: `http://127.0.0.1:${port}` };
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
