// What the holder of an assistant's link may see and do.
import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { after, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { formatClock, formatDay } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { CounterMark, CounterRow, CounterView } from '@money-transfer/core/stall/api';
import { plainName } from '../../money/wording/plain-name';
import type { Api } from '../../platform/http/api';
import { notFound, refused } from '../../platform/http/refusal';
import { serve } from '../../platform/http/serve';
import type { Deps } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { handOver, undoHandover } from '../credits/handovers';
import { listCredits, readCredit } from '../credits/read';
import { tallyCredits } from './day';
import { requireLink } from './links';
import type { Watch } from './watch';

type CounterDeps = Deps<'db' | 'clock'>;

/** Long enough to mend a slip of the thumb, and too short to let one payment serve twice. */
const UNDO_WITHIN_MS = MINUTE_MS;

const limitLink = rateLimit({ name: 'counter', max: 600, windowMs: MINUTE_MS });

const canUndo = ({ handover }: Credit, now: Date): boolean =>
  handover?.by === 'assistant' &&
  !handover.note &&
  now < after(new Date(handover.at), UNDO_WITHIN_MS);

function rowOf(credit: Credit, now: Date): CounterRow {
  const { id, amountKobo, senderName, senderBank, createdAt, handover } = credit;
  return {
    id,
    amount: formatNairaShort(amountKobo),
    sender: plainName(senderName),
    detail: [formatClock(createdAt), senderBank].filter(Boolean).join(' · '),
    handedOverAt: handover && formatClock(handover.at),
    canUndo: canUndo(credit, now),
  };
}

async function readCounter(deps: CounterDeps, secret: string, limit: number): Promise<CounterView> {
  const { userId } = await requireLink(deps, secret);
  const now = deps.clock.now();
  const day = watDay(now);
  const [{ items }, { credits, open }] = await Promise.all([
    listCredits(deps.db, userId, { day, limit }),
    tallyCredits(deps.db, userId, day),
  ]);
  return {
    day: formatDay(now),
    count: credits.count,
    openCount: open.count,
    rows: items.map((credit) => rowOf(credit, now)),
  };
}

/** The page may be behind. Only a mark that the assistant could undo may be this one, sent again. */
async function markOnce(deps: CounterDeps, userId: string, creditId: string): Promise<void> {
  const credit = await handOver(deps, userId, creditId, { by: 'assistant' });
  if (!credit.handover || canUndo(credit, deps.clock.now())) return;
  const message = `This was handed over at ${formatClock(credit.handover.at)}. Do not hand over for it again.`;
  throw refused('already_handed_over', message);
}

async function mark(deps: CounterDeps, userId: string, change: CounterMark): Promise<void> {
  const now = deps.clock.now();
  const credit = await readCredit(deps.db, userId, change.creditId);
  if (watDay(new Date(credit.createdAt)) !== watDay(now)) throw notFound('payment');
  if (change.handedOver) return markOnce(deps, userId, credit.id);
  if (!credit.handover) return;
  if (!canUndo(credit, now))
    throw refused('cannot_undo', 'Only the owner can undo that now. Ask them.');
  await undoHandover(deps, userId, credit.id);
}

export function counterRoutes(api: Api, deps: CounterDeps, watch: Watch): void {
  async function ownerOf(secret: string): Promise<string> {
    const { id, userId } = await requireLink(deps, secret);
    await limitLink(deps, id);
    return userId;
  }

  serve(api, 'POST /counter/watch', async ({ body: { linkSecret, limit, seen } }, reply) =>
    watch(reply, {
      userId: await ownerOf(linkSecret),
      seen,
      read: () => readCounter(deps, linkSecret, limit),
    }),
  );

  serve(api, 'POST /counter/handover', async ({ body }) => {
    await mark(deps, await ownerOf(body.linkSecret), body);
    return {};
  });
}
