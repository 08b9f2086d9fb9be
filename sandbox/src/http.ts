import {
  bearerCheck,
  createPartnerApp,
  outage,
  Refusal,
  type App,
} from '@money-transfer/bridge/http';
import type { Page } from '@money-transfer/core/common/api';
import { PARTNERS } from '@money-transfer/core/partners/common';
import type { FastifyRequest } from 'fastify';

export { outage, Refusal, type App };

export const listOf = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const diskFull = (): Refusal =>
  new Refusal(507, 'disk_full', 'The sandbox cannot write its journal. Is the disk full?');

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;
const PARTNER_ROUTE = new RegExp(`^/(${PARTNERS.join('|')})/`);

/** The controls need no password, so no other site in the same browser may reach them. */
function refusalOf({ headers }: FastifyRequest): Refusal | undefined {
  const { host = '', origin = `http://${host}` } = headers;
  if (LOOPBACK_HOST.test(host) && origin === `http://${host}`) return undefined;
  return new Refusal(403, 'foreign_request', 'The sandbox answers only this computer.');
}

export function createApp(apiKey: string): App {
  const app = createPartnerApp();
  const checkKey = bearerCheck(apiKey);
  app.addHook('onRequest', (request, _reply, done) => {
    const needsKey = PARTNER_ROUTE.test(request.routeOptions.url ?? '');
    done(refusalOf(request) ?? (needsKey ? checkKey(request.headers.authorization) : undefined));
  });
  return app;
}
