import {
  Alert,
  AlertSettings,
  CheckRequest,
  CheckResult,
  InboxQuery,
  PushTokenRequest,
  ReadAllRequest,
  Unread,
} from '@money-transfer/core/alerts/api/alerts';
import { Done, IdParams, pageOf } from '@money-transfer/core/common/api';
import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { recordAlerts } from '../outbox/record';
import type { Api } from '../platform/http/api';
import { newId } from '../platform/ids';
import type { Deps, Platform } from '../platform/platform';
import { rateLimit } from '../platform/rate-limits';
import { checkMessage } from './check';
import { findAlert, listAlerts, markAllRead, markRead } from './inbox';
import { changeSettings, readSettings, registerPushToken, removePushToken } from './preferences';

const limitChecks = rateLimit({ name: 'alert-check', max: 60, windowMs: MINUTE_MS });
// Each may cost an SMS.
const limitTests = rateLimit({ name: 'alert-test', max: 5, windowMs: HOUR_MS });

async function sendTestAlert(deps: Platform, userId: string): Promise<Alert> {
  await limitTests(deps, userId);
  const id = newId();
  const body = 'You asked for this test. No money has moved.';
  await recordAlerts(deps.db, deps.clock.now(), [
    { id, userId, category: 'test', title: 'Test alert', body },
  ]);
  return findAlert(deps.db, userId, id);
}

export function inboxRoutes(api: Api, deps: Platform): void {
  const { db } = deps;

  api.get(
    '/alerts',
    {
      schema: {
        summary: 'Alerts, newest first',
        querystring: InboxQuery,
        response: { 200: pageOf(Alert) },
      },
    },
    ({ session, query }) => listAlerts(db, session.userId, query),
  );

  api.get(
    '/alerts/:id',
    {
      schema: { summary: 'One alert and its delivery', params: IdParams, response: { 200: Alert } },
    },
    ({ session, params }) => findAlert(db, session.userId, params.id),
  );

  api.post(
    '/alerts/:id/read',
    { schema: { summary: 'Mark an alert read', params: IdParams, response: { 200: Unread } } },
    ({ session, params }) => markRead(db, session.userId, params.id),
  );

  api.post(
    '/alerts/read',
    { schema: { summary: 'Mark all read', body: ReadAllRequest, response: { 200: Unread } } },
    ({ session, body }) => markAllRead(db, session.userId, body.upToPosition),
  );

  api.post(
    '/alerts/check',
    {
      schema: {
        summary: 'Hold a message or reference against the ledger',
        body: CheckRequest,
        response: { 200: CheckResult },
      },
    },
    async ({ session: { userId }, body }) => {
      await limitChecks(deps, userId);
      return checkMessage(deps, userId, body.text);
    },
  );

  api.post(
    '/alerts/test',
    { schema: { summary: 'Send a test alert the way a real one goes', response: { 200: Alert } } },
    ({ session }) => sendTestAlert(deps, session.userId),
  );
}

export function preferenceRoutes(api: Api, { db }: Deps<'db'>): void {
  api.get(
    '/alerts/settings',
    { schema: { summary: 'Alert settings', response: { 200: AlertSettings } } },
    ({ session }) => readSettings(db, session.userId),
  );

  api.patch(
    '/alerts/settings',
    {
      schema: {
        summary: 'Change alert settings. None switches alerts off',
        body: AlertSettings.partial().strict(),
        response: { 200: AlertSettings },
      },
    },
    ({ session, body }) => changeSettings(db, session.userId, body),
  );

  api.put(
    '/devices/current/push-token',
    {
      schema: {
        summary: 'Have alerts pushed to this device',
        body: PushTokenRequest,
        response: { 200: Done },
      },
    },
    ({ session, body }) => registerPushToken(db, session, body).then(() => ({})),
  );

  api.delete(
    '/devices/current/push-token',
    { schema: { summary: 'Stop pushing to this device', response: { 200: Done } } },
    ({ session }) => removePushToken(db, session).then(() => ({})),
  );
}
