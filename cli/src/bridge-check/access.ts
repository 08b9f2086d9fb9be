import { randomBytes, randomUUID } from 'node:crypto';
import { callsTo } from '@money-transfer/core/partners/calls';
import { answerTo, isKeyRefusal, isSuccess, type Probe } from './probe';
import { statementPath } from './statement';

export const wrongKey = (): string => randomBytes(24).toString('hex');

/** An empty request names no recipient, so even a bridge that takes it can spend nothing. */
const EMPTY = {};

/** False when nothing more can be tried. */
export async function tryReaching(
  { partner, ask, judge }: Probe,
  takesOrders: boolean,
): Promise<boolean> {
  const reply = await ask(takesOrders ? '/orders' : '/messages', EMPTY);
  const prefix = partner.toUpperCase();
  const fault = `${answerTo(reply)}. Check ${prefix}_${isKeyRefusal(reply) ? 'API_KEY' : 'URL, and that the bridge is running'}.`;
  if (!judge('answers', !isKeyRefusal(reply) && reply.status !== 0 && reply.status !== 404, fault))
    return false;
  judge('schemas', !isSuccess(reply), `${answerTo(reply)} to an empty request.`);
  return true;
}

export async function tryWrongKeys(
  { partner, ask, judge, skip }: Probe,
  takesOrders: boolean,
): Promise<void> {
  const orderCalls = [
    { path: '/orders', body: EMPTY },
    { path: '/orders/{id}', body: undefined },
    { path: statementPath({ from: new Date(0), to: new Date(1) }), body: undefined },
  ];
  for (const { path, body } of [
    ...(takesOrders ? orderCalls : []),
    ...Object.values(callsTo(partner)),
  ]) {
    for (const key of [wrongKey(), null]) {
      const reply = await ask(path.replace('{id}', randomUUID()), body && EMPTY, key);
      const isLetIn = isSuccess(reply) || (reply.status === 404 && path === '/orders/{id}');
      if (isLetIn || isKeyRefusal(reply)) {
        judge('key', !isLetIn, `${answerTo(reply)} with ${key ? 'a wrong' : 'no'} key.`);
      } else if (reply.status !== 404) {
        // It may only read the request before the key.
        skip(
          'key',
          `${answerTo(reply)} to an empty request with a wrong key, which proves nothing.`,
        );
      }
    }
  }
}
