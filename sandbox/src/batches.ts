import { offerBatches, serveBatches, type BatchAnswer } from '@money-transfer/bridge/batches';
import { BATCH_PATH } from '@money-transfer/core/partners/batches';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { diskFull, Refusal, type App } from './http';
import type { Store } from './store/store';
import type { Switches } from './switches';

export type ServeBatches = (partner: PartnerName, answer: BatchAnswer) => void;

/** A partner that is set to be busy, slow or dead takes none, so that each of its calls is counted. */
export function batchesOf(app: App, store: Store, switches: Switches): ServeBatches {
  const shapes = store.map('traffic');
  const served = new Set<string>();

  app.addHook('onRequest', ({ routeOptions: { url = '' } }, reply, done) => {
    const [, partner = ''] = url.split('/');
    if (!served.has(partner)) return done();
    if (switches.now().batches === 'on' && !shapes.get(partner)) offerBatches(reply);
    else if (url.endsWith(BATCH_PATH))
      return done(new Refusal(404, 'not_found', 'It takes no batches now.'));
    done();
  });

  return (partner, answer) => {
    served.add(partner);
    serveBatches(
      app,
      async (call) => {
        const body = await answer(call);
        if (await store.saved()) return body;
        throw diskFull();
      },
      `/${partner}`,
    );
  };
}
