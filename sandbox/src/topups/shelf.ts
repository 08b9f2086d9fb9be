import { AmountKobo, Code, typed } from '@money-transfer/core/common/api';
import { readAmount } from '@money-transfer/core/money/naira';
import type { Offer } from '@money-transfer/core/partners/catalogue';
import { z } from 'zod';
import { listOf, Refusal } from '../http';
import type { SandboxContext } from '../module';
import { AIRTIME_OFFERS, fillerBundles, SAMPLE_BUNDLES } from './samples';

const MAX_FILLER_BUNDLES = 5_000;

const BundleChange = z.strictObject({
  code: Code,
  priceKobo: AmountKobo.optional(),
  price: typed(readAmount)
    .optional()
    .describe('In naira as people type it, in place of priceKobo.'),
  withdrawn: z.boolean().optional(),
  notify: z.boolean().default(true).describe('False leaves the server to find out by itself.'),
});

type Listed = Offer & { withdrawn: boolean };

export interface Shelf {
  find(code: string): Listed | undefined;
  reset(): Promise<void>;
}

/** The bundles on sale, and the controls that reprice and withdraw them. */
export function openShelf({ app, store, catalogue }: SandboxContext): Shelf {
  const changes = store.map<Listed>('bundle-changes');
  const byCode = (offers: Offer[]): Map<string, Listed> =>
    new Map(offers.map((offer) => [offer.code, { ...offer, withdrawn: false }]));
  let stock = byCode(SAMPLE_BUNDLES);

  const find = (code: string): Listed | undefined => changes.get(code) ?? stock.get(code);
  const all = (): Listed[] => [...stock.values()].map((offer) => find(offer.code) ?? offer);

  catalogue.add(() => [...AIRTIME_OFFERS, ...all().filter(({ withdrawn }) => !withdrawn)]);

  app.get('/control/bundles', () => listOf(all()));

  app.post('/control/bundles', { schema: { body: BundleChange } }, async ({ body }) => {
    const bundle = find(body.code);
    if (!bundle) throw new Refusal(404, 'not_found', 'There is no bundle with that code.');
    changes.set(bundle.code, {
      ...bundle,
      priceKobo: body.priceKobo ?? body.price ?? bundle.priceKobo,
      withdrawn: body.withdrawn ?? bundle.withdrawn,
    });
    if (body.notify) await catalogue.announceChange();
    return find(bundle.code);
  });

  const Filler = z.object({ count: z.int().min(0).max(MAX_FILLER_BUNDLES) });
  app.post('/control/bundles/filler', { schema: { body: Filler } }, async ({ body }) => {
    stock = byCode([...SAMPLE_BUNDLES, ...fillerBundles(body.count)]);
    await catalogue.announceChange();
    return {};
  });

  return {
    find,
    async reset() {
      for (const code of [...changes.keys()]) changes.delete(code);
      stock = byCode(SAMPLE_BUNDLES);
      await catalogue.announceChange();
    },
  };
}
