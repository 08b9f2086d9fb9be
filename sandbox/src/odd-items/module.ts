import { z } from 'zod';
import type { SandboxModule } from '../module';
import { SAMPLES } from './samples';

const LISTS = [
  { name: 'catalogue', url: '/biller/catalogue', field: 'offers' },
  { name: 'banks', url: '/bank/banks', field: 'banks' },
  { name: 'swap-terms', url: '/biller/swap-terms', field: 'terms' },
] as const;

const Change = z.strictObject({
  list: z.enum(LISTS.map(({ name }) => name)),
  items: z.array(z.unknown()).max(200).optional().describe('Left out, they are our samples.'),
});

/** Puts any JSON at all at the head of a partner's list. */
export const oddItems: SandboxModule = ({ app, store, catalogue, page }) => {
  const added = store.map<unknown[]>('odd-items');
  const counts = (): Record<string, number> =>
    Object.fromEntries(LISTS.map(({ name }) => [name, added.get(name)?.length ?? 0]));

  app.addHook<Record<string, unknown[]>>('preSerialization', (request, reply, body, done) => {
    const list = LISTS.find(({ url }) => url === request.routeOptions.url);
    if (!list || reply.statusCode !== 200) return done(null, body);
    done(null, { [list.field]: [...(added.get(list.name) ?? []), ...(body[list.field] ?? [])] });
  });

  app.get('/control/odd-items', counts);
  app.post('/control/odd-items', { schema: { body: Change } }, async ({ body }) => {
    added.set(body.list, body.items ?? SAMPLES[body.list]);
    if (body.list === 'catalogue') await catalogue.announceChange();
    return counts();
  });

  page.addPanel({
    name: 'odd-items',
    title: 'Untidy lists',
    assets: new URL('./assets/', import.meta.url),
  });
};
