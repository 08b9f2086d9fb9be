import { randomUUID } from 'node:crypto';
import { AmountKobo, Code, typed } from '@money-transfer/core/common/api';
import { readAccountNumber } from '@money-transfer/core/common/fields';
import { readAmount } from '@money-transfer/core/money/naira';
import { CreditNotice } from '@money-transfer/core/partners/bank';
import { z } from 'zod';
import type { SandboxModule } from '../module';
import { holderOf } from '../people';

const Credit = z.object({
  accountNumber: typed(readAccountNumber),
  amountKobo: AmountKobo,
  sessionId: CreditNotice.shape.sessionId,
  partnerRef: Code.optional(),
  senderName: z.string().max(1000).optional(),
  narration: z.string().max(1000).optional(),
  notify: z.boolean().default(true).describe('False leaves it for the statement to tell.'),
});
export type Credit = z.input<typeof Credit>;

const TypedCredit = Credit.omit({ amountKobo: true }).extend({ amount: typed(readAmount) });

export const credits: SandboxModule = ({ app, notices, statements, store }) => {
  const sent = store.map<true>('credits');

  async function credit({ notify, ...fields }: z.infer<typeof Credit>): Promise<CreditNotice> {
    const partnerRef = fields.partnerRef ?? (fields.sessionId || `SBX-${randomUUID()}`);
    const notice: CreditNotice = {
      ...fields,
      type: 'credit',
      partnerRef,
      senderName: fields.senderName || holderOf(fields.accountNumber),
      senderBank: 'Sandbox Bank',
    };
    // A repeat is the same transfer told again, so the statement keeps only the first.
    const key = fields.sessionId || partnerRef;
    if (!sent.has(key)) statements.record('bank', notice, `credit/${key}`);
    sent.set(key, true);
    if (notify) await notices.deliver('bank', notice);
    return notice;
  }

  app.post('/control/credit', { schema: { body: Credit } }, ({ body }) => credit(body));
  app.post(
    '/control/credit/typed',
    { schema: { body: TypedCredit } },
    ({ body: { amount, ...fields } }) => credit({ ...fields, amountKobo: amount }),
  );
};
