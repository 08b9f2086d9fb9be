import { PushOutcome, type PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import { notificationOf } from '@money-transfer/core/alerts/rules';
import { PushReply } from '@money-transfer/core/partners/messaging';
import type { AlertRow } from '../outbox/tables';
import { batched } from '../platform/batched';
import { statement } from '../platform/db/statement';
import type { Platform } from '../platform/platform';
import { NO_TOKEN } from './preferences';
import { deliveryQueue, LOCKED_ALERT_IDS } from './queue';
import { smsQueue } from './sms';

interface DuePush extends Pick<AlertRow, 'id' | 'category' | 'title' | 'body'> {
  phone: string;
  hideAmounts: boolean;
  devices: PushTokenRequest[] | null;
}

interface Pushed {
  id: string;
  outcome: PushOutcome;
  at: Date;
}

const writePushes = statement(`
  WITH pushed AS (
    SELECT * FROM json_to_recordset($2) AS pushed (id uuid, outcome text, at timestamptz)
  ), noted AS (
    UPDATE alerts SET push_outcome = outcome, pushed_at = at
    FROM pushed WHERE alerts.id = pushed.id AND alerts.id = ANY (${LOCKED_ALERT_IDS})
  ), hurried AS (
    UPDATE alert_deliveries SET due_at = at, reason = outcome FROM pushed
    WHERE lane = 'sms' AND alert_id = id AND reason = 'silence' AND attempts = 0
      AND alert_id = ANY (ARRAY (SELECT id FROM pushed WHERE outcome IN ('refused', 'no_token')))
  )
  DELETE FROM alert_deliveries WHERE lane = 'push' AND alert_id = ANY ($1::uuid[])`);

const notePush = batched<Pushed, void>(async ({ db, wakeUps }, pushes) => {
  await writePushes(
    db,
    pushes.map(({ id }) => id),
    JSON.stringify(pushes),
  );
  wakeUps.emit(smsQueue.name);
});

async function pushTo(
  deps: Platform,
  due: DuePush,
  { token, kind }: PushTokenRequest,
): Promise<PushOutcome> {
  if (kind === 'local') return 'feed';
  const { id, phone, hideAmounts } = due;
  const reply = await deps.partners.call({
    partner: 'push',
    path: '/messages',
    body: {
      id,
      token,
      tokenKind: kind,
      phone,
      priority: 'high',
      ...notificationOf(due, hideAmounts),
    },
    expect: PushReply,
  });
  if (reply.outcome !== 'answered')
    return reply.outcome === 'duplicate' ? 'accepted' : 'unanswered';
  if (reply.body.outcome !== 'dead_token') return reply.body.outcome;

  await deps.db.updateTable('devices').set(NO_TOKEN).where('pushToken', '=', token).execute();
  return 'refused';
}

export const pushQueue = deliveryQueue<DuePush>({
  lane: 'push',
  select: `title, body, (SELECT hide_amounts FROM inboxes WHERE user_id = alert.user_id), (
    SELECT json_agg(json_build_object('token', push_token, 'kind', push_kind))
    FROM devices WHERE user_id = alert.user_id AND push_token IS NOT NULL
  ) AS devices`,

  async run(deps, due) {
    const at = deps.clock.now();
    const outcomes = await Promise.all(
      (due.devices ?? []).map((device) => pushTo(deps, due, device)),
    );
    // The options are listed best first, so the SMS is hurried only when no device may have it.
    const outcome = PushOutcome.options.find((best) => outcomes.includes(best)) ?? 'no_token';
    await notePush(deps, { id: due.id, outcome, at });
  },
});
