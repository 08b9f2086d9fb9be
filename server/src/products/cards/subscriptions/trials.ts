// A free-trial card passes a merchant's check, and pays nothing until its holder agrees.
import type { Trial } from '@money-transfer/core/cards/api';
import { cardTitle, isInUse } from '@money-transfer/core/cards/rules';
import { priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { naira } from '@money-transfer/core/money/naira';
import type { AuthorisationRequest } from '@money-transfer/core/partners/issuer';
import { recordAlerts, type NewAlert } from '../../../outbox/record';
import { transactUnlessLocked } from '../../../platform/db/contention';
import { statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';
import { changeCard, type Card } from '../store';
import { cardAlert, quoted } from '../wording';

const REMINDER_MS = 2 * DAY_MS;
const REMINDED_AT_ONCE = 1000;
/** Merchants that cannot ask for nothing hold ₦50, ₦100 or one dollar, and then void it. */
const SMALL_CHECK = { kobo: naira(100), foreignMinor: 100, foreignKobo: naira(2_500) };

export function newTrial(now: Date, days: number): Trial {
  const lengthMs = days * DAY_MS;
  return {
    endsAt: after(now, lengthMs).toISOString(),
    remindAt: after(now, lengthMs - Math.min(REMINDER_MS, lengthMs / 2)).toISOString(),
    merchant: null,
    wasCharged: false,
  };
}

export const hasEnded = ({ endsAt }: Trial, now: Date): boolean => new Date(endsAt) <= now;

/** A small hold could be captured, so there is one at a time, and none after one that was. */
export function isCheck(
  request: AuthorisationRequest,
  card: Card,
  trial: Trial,
  now: Date,
): boolean {
  const { amountKobo, original } = priceOf(request);
  if (amountKobo === 0) return true;
  if (request.recurring || card.heldKobo > 0 || trial.wasCharged || hasEnded(trial, now))
    return false;
  return original
    ? original.amountMinor <= SMALL_CHECK.foreignMinor && amountKobo <= SMALL_CHECK.foreignKobo
    : amountKobo <= SMALL_CHECK.kobo;
}

function reminder(card: Card, { merchant, endsAt }: Trial): NewAlert {
  const which = merchant ? `Your trial of ${quoted(merchant, card)}` : 'Your free trial';
  const body = `${which} ends on ${formatDay(endsAt)}. ${cardTitle(card)} pays nothing unless you agree. If you do not want it, cancel with them too.`;
  return cardAlert(card, 'A free trial ends soon', body);
}

const selectDue = statement<{ id: string }>(`
  SELECT id FROM cards WHERE controls -> 'trial' ->> 'remindAt' <= $1 LIMIT ${REMINDED_AT_ONCE}`);

export async function remindOfTrials({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  for (const { id } of await selectDue(db, now.toISOString())) {
    await transactUnlessLocked(db, (tx) =>
      changeCard(tx, id, async (card) => {
        const { trial } = card.controls;
        if (!trial?.remindAt || new Date(trial.remindAt) > now) return;
        trial.remindAt = null;
        if (isInUse(card)) await recordAlerts(tx, now, [reminder(card, trial)]);
      }),
    );
  }
}
