import { z } from 'zod';
import { Kobo, Moment, typed } from '../../common/api';
import type { RouteTable } from '../../common/route';
import { Transaction } from '../../money/api/transactions';
import { Credit } from '../credits/api';
import { readCheckedText } from './rules';

const VERDICTS = [
  '`genuine`: the reference is real, and so is any amount.',
  '`altered`: the reference is real, and the amount is not.',
  '`unclear`: the reference is real, and the amount cannot be read.',
  '`not_received`: the reference is the user’s, but it left nothing in the wallet.',
  '`matches`: no reference, but the credits in `similar` fit.',
  '`not_found`: nothing fits.',
];

export const CheckResult = z.object({
  verdict: z
    .enum(['genuine', 'altered', 'unclear', 'not_received', 'matches', 'not_found'])
    .describe(VERDICTS.join(' ')),
  claimedKobo: Kobo.nullable().describe('The amount that the text claims as the payment.'),
  transaction: Transaction.nullable().describe('What the reference names.'),
  similar: z
    .array(Transaction)
    .describe(
      'With `matches`: the last day’s credits that fit. With `not_found`: those of that amount, under another name, date or reference.',
    ),
  credits: z
    .array(Credit)
    .describe('`transaction` or `similar` as credits, which say whether they were handed over.'),
  fromSender: z
    .array(Credit)
    .describe('The last hour’s other amounts from the sender who is named, unless handed over.'),
  shortByKobo: Kobo.nullable().describe('What `fromSender` lacks of `claimedKobo`.'),
  checkedAt: Moment,
});
export type CheckResult = z.infer<typeof CheckResult>;

export const CHECK_ROUTES = {
  'POST /alerts/check': {
    access: 'unlocked',
    summary: 'Hold an amount, name, reference or whole message against the ledger',
    body: z.object({ text: typed(readCheckedText) }),
    reply: CheckResult,
    keyless: true,
  },
} satisfies RouteTable;
