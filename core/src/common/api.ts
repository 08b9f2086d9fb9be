import { z } from 'zod';
import { readPin } from './fields';
import { MAX_AMOUNT_KOBO } from '../money/naira';
import { NETWORKS } from '../top-ups/networks';
import { readPhone } from '../people/phone';
import type { Reader } from './reading';

/** A field that people type, cleaned and checked by the same reader as the app's form. */
export const typed = <Value>(read: Reader<Value>): z.ZodType<Value, string> =>
  z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.issues.push({ code: 'custom', message: reading.message, input: text });
    return z.NEVER;
  });

export const Id = z.guid().toLowerCase();
export const IdParams = z.object({ id: Id });
/** An identifier that a program made: printable ASCII with no spaces. */
export const Code = z.string().regex(/^[!-~]{1,128}$/, 'Must be 1 to 128 plain characters.');
export const Token = z.string().regex(/^[!-~]{1,4096}$/, 'Must be 1 to 4,096 plain characters.');
export const Moment = z.iso.datetime({ offset: true });
export const Day = z.iso.date();
export const Kobo = z.int();
export const AmountKobo = z
  .int('The amount must be a whole number of kobo.')
  .positive('The amount must be above zero.')
  .max(MAX_AMOUNT_KOBO, 'That amount is too large.');
export const Phone = typed(readPhone);
export const Pin = typed(readPin);
export const NetworkId = z.enum(NETWORKS, 'Choose MTN, Airtel, Glo or 9mobile.');
export const Done = z.object({});

export const PageQuery = z.object({ cursor: Code.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const Problem = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show a user.'),
  field: z.string().optional().describe('The input at fault, such as `phone` or `lines.2.phone`.'),
  attemptsLeft: z.int().optional(),
  minutesLeft: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  totalKobo: Kobo.optional().describe("With `price_changed`: today's total."),
  feeKobo: Kobo.optional().describe('With `price_changed`: the part of that total which is fees.'),
  stampDutyKobo: Kobo.optional().describe('With `price_changed`: the stamp duty in those fees.'),
  shortByKobo: Kobo.optional().describe('With `insufficient_funds`: what is missing.'),
  replacementId: Id.optional().describe('With `product_withdrawn`: the nearest product on sale.'),
});
export type Problem = z.infer<typeof Problem>;
