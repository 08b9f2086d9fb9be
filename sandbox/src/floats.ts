import { Kobo } from '@money-transfer/core/common/api';
import type { BalanceReply } from '@money-transfer/core/partners/balance';
import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { z } from 'zod';
import { Refusal } from './http';
import type { SandboxModule } from './module';

const AMPLE_KOBO = 50_000_000_00;

const Change = z.strictObject({
  partner: z.enum(ORDER_PARTNERS),
  balanceKobo: Kobo.nullable().describe('With null, the partner does not tell its balance.'),
});

/** Each partner tells the balance that it was last given. Orders do not draw on it. */
export const floats: SandboxModule = ({ app, store }) => {
  const given = store.map<z.infer<typeof Change>>('floats');

  for (const partner of ORDER_PARTNERS) {
    app.get(`/${partner}/balance`, (): BalanceReply => {
      const { balanceKobo = AMPLE_KOBO } = given.get(partner) ?? {};
      if (balanceKobo === null) throw new Refusal(404, 'not_found', 'No balance is told here.');
      return { balanceKobo };
    });
  }

  app.post('/control/float', { schema: { body: Change } }, ({ body }) => {
    given.set(body.partner, body);
    return body;
  });
};
