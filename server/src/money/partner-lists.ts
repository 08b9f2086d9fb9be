// A partner's list is read item by item, so that one bad item costs only itself.
import { isDeepStrictEqual } from 'node:util';
import { PartnerText, type PartnerName } from '@money-transfer/core/partners/common';
import { z } from 'zod';
import type { Deps } from '../platform/platform';
import { clearFlags, raiseFlag } from './flags/raise';

/** Past this the list itself is broken, and more flags would help nobody. */
const MAX_FLAGS = 50;
const FLOAT_ERROR = 1e-6;

export type Fields = Record<string, unknown>;

export interface PartnerList<Item> {
  partner: PartnerName;
  path: string;
  /** The reply's field that holds the items. */
  field: string;
  maxItems: number;
  /** The field that tells one item from another. */
  key: keyof Item & string;
  /** Rewrites what is odd, where its meaning is certain. */
  tidy(item: Fields): Fields;
  item: z.ZodType<Item>;
}

export const trimmed = (value: unknown): unknown =>
  typeof value === 'string' ? value.trim() : value;

export const lowered = (value: unknown): unknown =>
  typeof value === 'string' ? value.trim().toLowerCase() : value;

const numberIn = (value: unknown): unknown =>
  typeof value === 'string' && /^\s*\d+(\.\d+)?\s*$/.test(value) ? Number(value) : value;

/** Takes "45000.00", and 1099.9 * 100 as floating point leaves it. A true fraction stays one. */
export function wholeNumber(value: unknown): unknown {
  const number = numberIn(value);
  const isWhole = typeof number === 'number' && Math.abs(number - Math.round(number)) < FLOAT_ERROR;
  return isWhole ? Math.round(number) : number;
}

/** Gives the usable items, and what is wrong with each of the others by its name. */
export function sift<Item>(
  list: PartnerList<Item>,
  listed: unknown[],
): [Item[], Map<string, string>] {
  const usable = new Map<unknown, Item>();
  const faults = new Map<string, string>();
  listed.forEach((raw, index) => {
    const fields = list.tidy({ ...(raw as Fields) });
    const { data, error } = list.item.safeParse(fields);
    const twin = data && usable.get(data[list.key]);
    if (data && !twin) return void usable.set(data[list.key], data);
    if (twin && isDeepStrictEqual(twin, data)) return;

    const [label] = [fields[list.key], fields.name].filter(
      (text) => text && typeof text === 'string',
    );
    const [field = list.key] = error?.issues[0]?.path ?? [];
    const reason = error?.issues[0]?.message ?? 'An earlier item has it too, and is the one used.';
    const value = PartnerText.parse(JSON.stringify(fields[String(field)]) ?? 'missing');
    faults.set(
      PartnerText.parse(label ?? `number ${index + 1}`),
      `its ${String(field)} is ${value}. ${reason}`,
    );
  });
  return [[...usable.values()], faults];
}

async function flagFaults<Item>(
  { db, clock }: Deps<'db' | 'clock'>,
  { partner, path }: PartnerList<Item>,
  faults: Map<string, string>,
): Promise<void> {
  const source = `the ${partner}'s ${path}`;
  const summaries = new Map(
    [...faults]
      .slice(0, MAX_FLAGS)
      .map(([name, fault]) => [`${path}/${name}`, `We skipped "${name}" in ${source}: ${fault}`]),
  );
  if (faults.size > MAX_FLAGS) {
    summaries.set(`${path}/`, `We skipped more than ${MAX_FLAGS} items in ${source}.`);
  }

  const kind = 'unusable_item';
  const open = await db
    .selectFrom('flags')
    .select('subject')
    .where('kind', '=', kind)
    .where('subject', 'like', `${path}/%`)
    .where('resolvedAt', 'is', null)
    .execute();
  const subjects = open
    .map(({ subject }) => subject)
    .filter((subject) => !summaries.delete(subject));
  await clearFlags(
    db,
    clock.now(),
    { kinds: [kind], subjects },
    'The partner mended or removed it.',
  );
  for (const [subject, summary] of summaries) {
    await raiseFlag(db, clock.now(), { kind, subject, summary, partner }, { reread: true });
  }
}

/** The usable items, with the others flagged. Undefined when the partner gave no list. */
export async function fetchList<Item>(
  deps: Deps<'db' | 'clock' | 'partners'>,
  list: PartnerList<Item>,
): Promise<Item[] | undefined> {
  const { partner, path, field, maxItems } = list;
  const expect = z.object({ [field]: z.array(z.unknown()).max(maxItems) });
  const reply = await deps.partners.call({ partner, path, expect });
  if (reply.outcome !== 'answered') return undefined;
  const [items, faults] = sift(list, reply.body[field] ?? []);
  await flagFaults(deps, list, faults);
  return items;
}
