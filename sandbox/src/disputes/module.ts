// The issuer's disputes desk. It takes every dispute, and waits for a person to decide it.
import { AmountKobo, Code } from '@money-transfer/core/common/api';
import { DisputeRequest, type DisputeNotice } from '@money-transfer/core/partners/issuer';
import { z } from 'zod';
import { listOf, outage, Refusal } from '../http';
import type { SandboxModule } from '../module';

const LISTED = 20;

const NOTES = {
  won: 'The merchant did not show that the charge was valid.',
  lost: 'The merchant showed that the charge was valid.',
};

const Verdict = z.object({
  clearingId: Code,
  status: z.enum(['won', 'lost']),
  amountKobo: AmountKobo.optional().describe('Wins only this much.'),
  notify: z.boolean().default(true).describe('False leaves it for the statement to tell.'),
});

export const disputes: SandboxModule = ({ app, notices, page, statements, store, switches }) => {
  const cases = store.map<DisputeNotice>('card-disputes');

  function record(notice: DisputeNotice): DisputeNotice {
    cases.set(notice.clearingId, notice);
    statements.record('issuer', notice);
    return notice;
  }

  app.post('/issuer/disputes', { schema: { body: DisputeRequest } }, ({ body }) => {
    if (switches.now().payment === 'down') throw outage();
    const { note, ...claim } = body;
    return cases.get(body.clearingId) ?? record({ ...claim, type: 'card_dispute', status: 'open' });
  });

  app.get('/control/disputes', () =>
    listOf([...cases.values()].filter(({ status }) => status === 'open').slice(-LISTED)),
  );

  app.post('/control/disputes/decide', { schema: { body: Verdict } }, async ({ body }) => {
    const { clearingId, status, notify } = body;
    const known = cases.get(clearingId);
    if (!known) throw new Refusal(404, 'not_found', 'That capture is not disputed.');
    const amountKobo = body.amountKobo ?? known.amountKobo;
    const notice = record({ ...known, status, amountKobo, note: NOTES[status] });
    if (notify) await notices.deliver('issuer', notice);
    return notice;
  });

  page.addPanel({
    name: 'disputes',
    title: 'Card disputes',
    assets: new URL('./assets/', import.meta.url),
  });
};
