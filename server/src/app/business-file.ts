// The operator's settings file, as docs/business.md describes it.
import { readFileSync } from 'node:fs';
import type { Business } from '@money-transfer/core/business/api';
import { PRODUCT_LINES } from '@money-transfer/core/business/products';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { typed } from '@money-transfer/core/common/api';
import { readEmail, textReader } from '@money-transfer/core/common/fields';
import { withoutSeparators } from '@money-transfer/core/common/reading';
import { formatNairaShort, readAmount } from '@money-transfer/core/money/naira';
import { parse } from 'yaml';
import { z } from 'zod';
import { toGsm } from '../outbox/gsm';

const MAX_FILE_BYTES = 64 * 1024;
/** So that an SMS code's text stays one segment. */
const NAME_MAX_LENGTH = 20;
const MAX_FEE_BANDS = 20;

const Amount = typed(readAmount);
const Fee = z.string().transform((text, context) => {
  if (/^(free|(₦|NGN|N)?\s*0+(\.0*)?)$/i.test(text)) return 0;
  const amount = readAmount(text);
  if (!amount.ok) context.addIssue(amount.message);
  return amount.ok ? amount.value : z.NEVER;
});

const Name = typed(textReader({ label: 'name', maxLength: NAME_MAX_LENGTH })).refine(
  (name) => /[a-z]/i.test(toGsm(name)),
  'It needs a Latin letter, since SMS carry it.',
);

// Support lines are landlines, toll-free numbers and short codes too.
const SupportPhone = typed(textReader({ label: 'number', maxLength: 24 })).refine(
  (phone) => /^\+?\d{3,15}$/.test(withoutSeparators(phone)),
  'Give one number in digits, like 0700 123 4567.',
);

/** A key with nothing after it counts as left out. */
const section = <Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<Partial<z.output<z.ZodObject<Shape>>>> =>
  z.preprocess(
    (value) =>
      value && typeof value === 'object' && !Array.isArray(value)
        ? Object.fromEntries(Object.entries(value).filter(([, field]) => field !== ''))
        : (value ?? {}),
    z.strictObject(shape).partial(),
  ) as z.ZodType<Partial<z.output<z.ZodObject<Shape>>>>;

const Bands = z
  .array(z.strictObject({ upTo: Amount.optional(), fee: Fee }))
  .min(1)
  .max(MAX_FEE_BANDS)
  .refine(
    (bands) =>
      bands.every(({ upTo }, index) => {
        const next = bands[index + 1];
        return next ? upTo !== undefined && upTo < (next.upTo ?? Infinity) : upTo === undefined;
      }),
    'Each band needs a higher `upTo` than the one before it, and the last has none.',
  );

const Switch = z.stringbool('Write on or off.');
const Range = section({ min: Amount, max: Amount });

const File = section({
  name: Name,
  support: section({ phone: SupportPhone, email: typed(readEmail) }),
  products: section(Object.fromEntries(PRODUCT_LINES.map((line) => [line, Switch]))),
  fees: section({
    transfer: Bands,
    newCard: Fee,
    stampDuty: z.union(
      [z.literal('off'), z.strictObject({ from: Amount, amount: Amount })],
      'Write off, or give both `from` and `amount` in naira.',
    ),
  }),
  limits: section({
    perPayment: Amount,
    perDay: Amount,
    transfer: Range,
    airtime: Range,
    electricity: Range,
    cardFunding: Range,
    swap: Range,
  }),
});
type File = z.infer<typeof File>;

function feesOf({ transfer, newCard, stampDuty }: File['fees'] = {}): Business['fees'] {
  const { fees } = DEFAULT_BUSINESS;
  return {
    transfer:
      transfer?.map(({ upTo, fee }) => ({ upToKobo: upTo ?? null, feeKobo: fee })) ?? fees.transfer,
    cardCreationKobo: newCard ?? fees.cardCreationKobo,
    stampDuty:
      typeof stampDuty === 'object'
        ? { fromKobo: stampDuty.from, amountKobo: stampDuty.amount }
        : null,
  };
}

function limitsOf(given: File['limits'] = {}, faults: string[]): Business['limits'] {
  const { limits } = DEFAULT_BUSINESS;
  const { perPayment = limits.payment.maxKobo, perDay = limits.dailyMaxKobo } = given;

  function range(name: Exclude<keyof typeof given, 'perPayment' | 'perDay'>): typeof limits.swap {
    const usual = limits[name];
    // A maximum that is only the cap on every payment follows that cap, up or down.
    const usualMax = usual.maxKobo === limits.payment.maxKobo ? perPayment : usual.maxKobo;
    const { min = usual.minKobo, max = Math.min(usualMax, perPayment) } = given[name] ?? {};
    const [least, most] = [min, max].map(formatNairaShort);
    if (max > perPayment) faults.push(`limits.${name}: its max, ${most}, is above perPayment.`);
    if (min > max) faults.push(`limits.${name}: its min, ${least}, is above its max, ${most}.`);
    return { minKobo: min, maxKobo: max };
  }

  return {
    dailyMaxKobo: perDay,
    payment: { ...limits.payment, maxKobo: perPayment },
    transfer: range('transfer'),
    airtime: range('airtime'),
    electricity: range('electricity'),
    cardFunding: range('cardFunding'),
    swap: range('swap'),
  };
}

function readYaml(path: string): unknown {
  const bytes = readFileSync(path);
  if (bytes.length > MAX_FILE_BYTES) throw new Error('It is over 64 KB.');
  // Every value stays text, so a phone number keeps its zero and an amount is read as typed.
  return parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes), { schema: 'failsafe' });
}

/** Undefined when no file is named. Throws one error that names every fault. */
export function readBusiness(env: NodeJS.ProcessEnv): Business | undefined {
  const path = env.BUSINESS_FILE?.trim();
  if (!path) return undefined;
  const refuse = (faults: string[]): Error =>
    new Error(`BUSINESS_FILE ${path} needs fixing:\n  ${faults.join('\n  ')}`);
  let written: unknown;
  try {
    written = readYaml(path);
  } catch (error) {
    throw refuse([(error as Error).message]);
  }

  const { data: file, error } = File.safeParse(written);
  if (error) {
    throw refuse(error.issues.map((issue) => `${issue.path.join('.') || 'top'}: ${issue.message}`));
  }
  const faults: string[] = [];
  const business: Business = {
    name: file.name ?? DEFAULT_BUSINESS.name,
    support: { ...DEFAULT_BUSINESS.support, ...file.support },
    onSale: PRODUCT_LINES.filter((line) => file.products?.[line] ?? true),
    fees: feesOf(file.fees),
    limits: limitsOf(file.limits, faults),
  };
  if (faults.length > 0) throw refuse(faults);
  return business;
}
