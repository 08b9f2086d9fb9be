import type { SmsReason } from '@money-transfer/core/alerts/api/alerts';
import { after, DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { UserRow } from '../identity/tables';
import { recordSmsAttempt, type SmsAttempt } from '../outbox/deliveries';
import { toGsm, withOpeningAmountOnly, withoutSmsAmounts } from '../outbox/gsm';
import type { AlertRow } from '../outbox/tables';
import { sendSms, type Sms } from '../platform/partners/sms';
import type { Deps } from '../platform/platform';
import { wasDelivered } from './present';
import { deliveryQueue } from './queue';
import { isInShop } from './stall/in-shop';

const SMS_LANE = { partner: 'sms', lane: 'alerts' } as const;
const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;
const GIVE_UP_MS = 3 * DAY_MS;

interface DueSms
  extends Sms, Pick<AlertRow, 'category' | 'createdAt' | 'acknowledgedAt' | 'pushOutcome'> {
  reason: SmsReason;
  attempts: number;
  userStatus: UserRow['status'];
  frozenAt: Date | null;
  inShop: boolean;
}

function isNeeded(due: DueSms): boolean {
  // Money for a closed account is held in suspense, so "in your wallet" would be untrue.
  if (due.userStatus === 'closed') return due.category === 'security';
  return due.reason !== 'silence' || !wasDelivered(due);
}

/** A frozen wallet's SIM may be a thief's. Decided at sending, to cover what was queued before. */
function textOf({ text, category, frozenAt, inShop }: DueSms, businessName: string): string {
  if (!frozenAt) return inShop ? withOpeningAmountOnly(text) : text;
  return category === 'security'
    ? withoutSmsAmounts(text)
    : `${toGsm(businessName)}: your frozen wallet has a new alert. Sign in to read it.`;
}

async function attemptSms(
  deps: Deps<'clock' | 'partners' | 'business'>,
  due: DueSms,
): Promise<Pick<SmsAttempt, 'outcome' | 'retryAt'>> {
  const { id, phone, createdAt, attempts } = due;
  const text = textOf(due, deps.business.name);
  if (!isNeeded(due)) return { outcome: null };
  // The alert's own id: however many nodes or retries send it, the gateway makes one message.
  if (await sendSms(deps.partners, { id, phone, text }, SMS_LANE.lane)) return { outcome: 'sent' };

  const now = deps.clock.now();
  if (now >= after(createdAt, GIVE_UP_MS)) return { outcome: 'abandoned' };
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
  return { outcome: 'retrying', retryAt: after(now, waitMs) };
}

export const smsQueue = deliveryQueue<DueSms>({
  lane: 'sms',
  laneCapacity: { partnerLane: () => SMS_LANE },
  select: `text, reason, attempts, created_at, acknowledged_at, push_outcome, owner.status AS user_status,
    frozen_at, ${isInShop('alert.user_id')} AS in_shop`,
  async run(deps, due) {
    const { id, reason } = due;
    const attempt = await attemptSms(deps, due);
    await recordSmsAttempt(deps, { id, reason, at: deps.clock.now(), ...attempt });
  },
});
