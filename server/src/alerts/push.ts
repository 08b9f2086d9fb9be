import { PushOutcome, type PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import { notificationOf } from '@money-transfer/core/alerts/rules';
import { PushReply } from '@money-transfer/core/partners/messaging';
import { pushPayloads } from '@money-transfer/core/partners/push-payloads';
import { dropDeadPushToken } from '../identity/auth/push-tokens';
import { recordPush } from '../outbox/deliveries';
import type { AlertRow } from '../outbox/tables';
import type { Deps } from '../platform/platform';
import { deliveryQueue } from './queue';
import { smsQueue } from './sms';
import { isInShop } from './stall/in-shop';

const PUSH_LANE = { partner: 'push', lane: 'alerts' } as const;

interface DuePush extends Pick<AlertRow, 'id' | 'category' | 'title' | 'body'> {
  phone: string;
  hideAmounts: boolean;
  devices: PushTokenRequest[] | null;
}

async function pushTo(
  deps: Deps<'db' | 'partners'>,
  due: DuePush,
  { token, kind, hideBalance }: PushTokenRequest,
): Promise<PushOutcome> {
  if (kind === 'local' || !deps.partners.has('push')) return 'feed';
  // A push never queues for a dead or full gateway: its SMS is due sooner than its turn.
  if (!deps.partners.grant([{ ...PUSH_LANE, running: 0 }])[0]) return 'unanswered';
  const { id, phone, hideAmounts } = due;
  const content = notificationOf(due, hideAmounts, hideBalance);
  const reply = await deps.partners.call({
    ...PUSH_LANE,
    path: '/messages',
    newerFields: ['apns', 'fcm'],
    body: {
      id,
      token,
      tokenKind: kind,
      phone,
      priority: 'high',
      ...content,
      ...pushPayloads(id, token, content),
    },
    expect: PushReply,
  });
  if (reply.outcome !== 'answered')
    return reply.outcome === 'duplicate' ? 'accepted' : 'unanswered';
  if (reply.body.outcome !== 'dead_token') return reply.body.outcome;

  await dropDeadPushToken(deps.db, token);
  return 'refused';
}

export const pushQueue = deliveryQueue<DuePush>({
  lane: 'push',
  laneCapacity: 256,
  // The evening summary is a reminder, and a day's takings are not for customers to read.
  select: `title, body, (SELECT hide_amounts FROM inboxes WHERE user_id = alert.user_id)
    OR (alert.category = 'reminder' AND ${isInShop('alert.user_id')}) AS hide_amounts, (
    SELECT json_agg(json_build_object('token', push_token, 'kind', push_kind,
      'hideBalance', push_hides_balance OR ${isInShop('alert.user_id')}))
    FROM devices WHERE user_id = alert.user_id AND push_token IS NOT NULL
  ) AS devices`,

  async run(deps, due) {
    const at = deps.clock.now();
    const outcomes = await Promise.all(
      (due.devices ?? []).map((device) => pushTo(deps, due, device)),
    );
    // The options are listed best first, so the SMS is hurried only when no device may have it.
    const outcome = PushOutcome.options.find((best) => outcomes.includes(best)) ?? 'no_token';
    await recordPush(deps, { id: due.id, outcome, at });
    deps.wakeUps.emit(smsQueue.name);
  },
});
