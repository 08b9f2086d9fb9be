import { lineKeyOf, type CheckedNotice } from '@money-transfer/bridge/notices/kinds';
import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import { FEATURES } from '@money-transfer/server/app/features';
import { Page, readLine } from '@money-transfer/server/operator/reconciliation/statement';
import type { Probe } from './probe';

export interface Range {
  from: Date;
  to: Date;
}

/** By what each is about, so that a line which changes between two readings is still the same one. */
export type Lines = Map<string, CheckedNotice>;

const MAX_PAGES = 200;
/** No page is likely to be shorter, so fewer lines than this were not cut off at one. */
const SHORTEST_PAGE = 10;
const EVENTS = { eventHandlers: FEATURES.flatMap(({ events = [] }) => events) };

export const statementPath = ({ from, to }: Range, cursor?: string): string =>
  `/statement?${new URLSearchParams({ from: from.toISOString(), to: to.toISOString(), ...(cursor && { cursor }) })}`;

/** A whole West Africa Time day, as reconciliation asks for it. */
export function dayOf(moment: Date, daysLater = 0): Range {
  const from = after(startOfWatDay(watDay(moment)), daysLater * DAY_MS);
  return { from, to: after(from, DAY_MS) };
}

/** Undefined when it could not be read to its end. */
export async function readStatement(probe: Probe, range: Range): Promise<Lines | undefined> {
  const lines: Lines = new Map();
  // A bridge that ignores the cursor may still make up a new one each time, so pages are compared too.
  const seen = new Set<string>();
  for (let pages = 0, cursor: string | undefined; pages < MAX_PAGES; pages++) {
    const page = probe.read(await probe.ask(statementPath(range, cursor)), Page);
    if (!page) return undefined;
    for (const item of page.items) {
      const { event, problem } = readLine(EVENTS, probe.partner as OrderPartner, item);
      probe.judge('statementLines', !problem, `A line ${problem}.`);
      const line = event as CheckedNotice | undefined;
      if (line) lines.set(lineKeyOf(line) ?? JSON.stringify(line), line);
    }
    if (!page.nextCursor) {
      if (pages > 0) probe.judge('statementPaging', true, '');
      return lines;
    }
    cursor = page.nextCursor;
    const marks = [cursor, ...(page.items.length > 0 ? [JSON.stringify(page.items)] : [])];
    if (marks.some((mark) => seen.has(mark))) {
      probe.judge(
        'statementPaging',
        false,
        'Following its cursor leads back to a page that it gave before.',
      );
      return undefined;
    }
    for (const mark of marks) seen.add(mark);
  }
  probe.skip('statementPaging', `We stopped reading a day after ${MAX_PAGES} pages.`);
  return undefined;
}

/** Halves the range until its lines fall on both sides. Parts that hold more than the whole show a loss. */
async function linesOfParts(
  probe: Probe,
  { from, to }: Range,
  wholeSize: number,
): Promise<string[]> {
  const middle = new Date(Math.floor((from.getTime() + to.getTime()) / 2));
  if (middle <= from) return [];
  const halves = [
    { from, to: middle },
    { from: middle, to },
  ] as const;
  const first = [...((await readStatement(probe, halves[0]))?.keys() ?? [])];
  const second = [...((await readStatement(probe, halves[1]))?.keys() ?? [])];
  const isSplit = first.length > 0 === second.length > 0;
  if (isSplit || first.length + second.length < wholeSize) return [...first, ...second];
  return linesOfParts(probe, halves[first.length > 0 ? 0 : 1], wholeSize);
}

async function tryPaging(probe: Probe, day: Range, size: number): Promise<void> {
  const parts = await linesOfParts(probe, day, size);
  // Read last, so that a line which came meanwhile is in it.
  const whole = await readStatement(probe, day);
  const lost = parts.filter((key) => whole && !whole.has(key));
  probe.judge(
    'statementPaging',
    lost.length === 0,
    `Read in parts, ${watDay(day.from)} has ${countOf(lost.length, 'line')} more than when it is read whole.`,
  );
}

/** Gives the lines of yesterday and today. */
export async function tryStatement(probe: Probe): Promise<CheckedNotice[]> {
  const now = new Date();
  const listed: CheckedNotice[] = [];
  for (const day of [dayOf(now, -1), dayOf(now)]) {
    const lines = await readStatement(probe, day);
    if (lines && lines.size >= SHORTEST_PAGE) await tryPaging(probe, day, lines.size);
    for (const line of lines?.values() ?? []) listed.push(line);
  }
  if (listed.length < SHORTEST_PAGE)
    probe.skip('statementPaging', 'It has too few lines. Try again after a busy day.');
  if (listed.length === 0) {
    for (const rule of ['statementLines', 'statementRange'] as const)
      probe.skip(rule, 'It lists nothing for yesterday or today.');
    return [];
  }

  // A bridge may refuse a day that has not come. It must not fill it.
  const future = Page.safeParse((await probe.ask(statementPath(dayOf(now, 2)))).body).data;
  probe.judge(
    'statementRange',
    !future?.items.length,
    'It lists lines for the day after tomorrow.',
  );
  return listed;
}
