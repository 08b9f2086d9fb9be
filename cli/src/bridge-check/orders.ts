import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CheckedNotice } from '@money-transfer/bridge/notices/kinds';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { DELIVERED, isFailureCode, Report, type Order } from '@money-transfer/core/partners/orders';
import { isDefinite } from '@money-transfer/server/money/payments/outcome';
import { wrongKey } from './access';
import { tryBatch } from './batches';
import { answerTo, isKeyRefusal, isSuccess, type Probe } from './probe';
import { dayOf, readStatement } from './statement';

const SENT_AT_ONCE = 3;
/** With a repeat, alone and in a batch, and each of those under a wrong key. */
export const MOST_SENDS = SENT_AT_ONCE + 4;
const LISTED_ORDERS_ASKED = 5;

/** A vendor's own word for an end. Others, such as "completed", may truly mean pending. */
const VENDORS_WORD = /^(success(ful)?|succeeded|ok|fail(ed|ure)?|refunded|rejected)$/i;

function judgeCode({ judge }: Probe, call: string, { code }: Report): void {
  const lowered = code.toLowerCase();
  const isMiscased = code !== lowered && (lowered === DELIVERED || isFailureCode(lowered));
  judge('codes', !isMiscased && !VENDORS_WORD.test(code), `${call} gave the code "${code}".`);
}

function judgeReport(
  probe: Probe,
  call: string,
  report: Report,
  { id, amountKobo }: Pick<Report, 'id' | 'amountKobo'>,
): void {
  probe.judge('knownId', report.id === id, `${call} reported on another id.`);
  probe.judge(
    'amounts',
    report.amountKobo === amountKobo,
    `${call} said ${formatNaira(report.amountKobo)} for an order of ${formatNaira(amountKobo)}.`,
  );
  judgeCode(probe, call, report);
}

async function askAbout(
  probe: Probe,
  order: Pick<Report, 'id' | 'amountKobo'>,
): Promise<Report | undefined> {
  const reply = await probe.ask(`/orders/${order.id}`);
  if (
    !probe.judge('knownId', reply.status !== 404, `${answerTo(reply)} for an order that it took.`)
  )
    return undefined;
  const report = probe.read(reply, Report);
  if (report) judgeReport(probe, reply.call, report, order);
  return report;
}

function judgeFinality(
  { judge }: Probe,
  earlier: Report | undefined,
  later: Report | undefined,
): void {
  if (!earlier || !later || !isDefinite(earlier)) return;
  const stands =
    earlier.code === DELIVERED
      ? [DELIVERED, 'reversed'].includes(later.code)
      : isFailureCode(later.code);
  judge('finality', stands, `An order was "${earlier.code}", and then "${later.code}".`);
}

export async function tryUnknownId({ ask, judge }: Probe): Promise<void> {
  const reply = await ask(`/orders/${randomUUID()}`);
  judge('unknownId', reply.status === 404, `${answerTo(reply)} for an id that we made up.`);
}

/** Orders that it took earlier cost nothing to ask about. */
export async function tryListedOrders(probe: Probe, lines: CheckedNotice[]): Promise<void> {
  const reports = new Map(
    lines.flatMap((line) =>
      line.type === 'order' ? [[line.report.id, line.report] as const] : [],
    ),
  );
  for (const listed of [...reports.values()].slice(-LISTED_ORDERS_ASKED)) {
    judgeCode(probe, 'GET /statement', listed);
    judgeFinality(probe, listed, await askAbout(probe, listed));
  }
}

async function tryListing(probe: Probe, order: Order, sentAt: Date, report: Report): Promise<void> {
  const listedOn = async (
    moment: Date,
    daysLater = 0,
  ): Promise<CheckedNotice | null | undefined> => {
    const lines = await readStatement(probe, dayOf(moment, daysLater));
    return lines && (lines.get(order.id) ?? null);
  };
  // Midnight may have passed.
  const line = (await listedOn(new Date())) ?? (await listedOn(sentAt));
  if (line === undefined) return probe.skip('statementOrders', 'Its statement could not be read.');
  if (line?.type !== 'order')
    return void probe.judge(
      'statementOrders',
      false,
      "Today's statement lacks the order that we just made.",
    );
  judgeReport(probe, 'GET /statement', line.report, order);
  probe.judge(
    'statementOrders',
    !isDefinite(report) || line.report.code === report.code,
    `It reports the order as "${report.code}", and lists it as "${line.report.code}".`,
  );
  probe.judge(
    'statementRange',
    !(await listedOn(sentAt, -2)),
    "It lists today's order under the day before yesterday.",
  );
}

/** Makes one order, and gives its last report. */
export async function tryOrder(
  probe: Probe,
  order: Order,
  patienceMs: number,
): Promise<Report | undefined> {
  const { ask, judge, skip, read } = probe;
  const sentAt = new Date();
  const replies = await Promise.all(
    Array.from({ length: SENT_AT_ONCE }, () => ask('/orders', order)),
  );
  const taken = replies.filter(isSuccess);
  const [first] = taken;
  if (!first && !replies.some(({ status }) => status === 409)) {
    // It may have been delivered all the same, so it is not sent again.
    for (const reply of replies) judge('answers', false, `${answerTo(reply)} to a good order.`);
    return undefined;
  }
  judge(
    'concurrentId',
    taken.length <= 1,
    `It took ${taken.length} of ${SENT_AT_ONCE} that came together.`,
  );
  let report = first && read(first, Report);
  if (first && report) judgeReport(probe, first.call, report, order);

  const repeat = await ask('/orders', order);
  judge('repeatedId', repeat.status === 409, `${answerTo(repeat)} to an id that it had taken.`);
  const stranger = await ask('/orders', order, wrongKey());
  judge('key', isKeyRefusal(stranger), `${answerTo(stranger)} to a good order with a wrong key.`);
  await tryBatch(probe, [
    {
      path: '/orders',
      body: order,
      what: 'an id that it had taken',
      isRight: (status) => status === 409,
    },
    {
      path: `/orders/${order.id}`,
      what: 'a query about an order that it took',
      isRight: (status) => status === 200,
    },
  ]);

  // An outcome is asked for once more after it is given, to see that it stands.
  for (const deadlineMs = Date.now() + patienceMs; ;) {
    const [earlier, later] = [report, await askAbout(probe, order)];
    judgeFinality(probe, earlier, later);
    report = later ?? earlier;
    if (!later || (earlier && isDefinite(earlier))) break;
    if (isDefinite(later)) continue;
    if (Date.now() > deadlineMs) {
      skip(
        'finality',
        `The order is still "${later.code}". Look it up with your vendor: its id is ${order.id}.`,
      );
      break;
    }
    await sleep(SECOND_MS);
  }
  if (report) await tryListing(probe, order, sentAt, report);
  return report;
}
