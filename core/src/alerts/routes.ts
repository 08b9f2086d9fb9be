import { Done, IdParams, pageOf } from '../common/api';
import type { RouteTable } from '../common/route';
import {
  Acknowledgement,
  Alert,
  AlertSettings,
  FeedEvent,
  FeedHeaders,
  FeedQuery,
  InboxQuery,
  PushTokenRequest,
  ReadAllRequest,
  Unread,
} from './api/alerts';

const FEED_CREDENTIAL =
  'Takes `Authorization: Bearer <feedToken>`, and works while the app is locked.';

export const ALERT_ROUTES = {
  'GET /alerts': {
    access: 'unlocked',
    summary: 'Alerts, newest first',
    query: InboxQuery,
    reply: pageOf(Alert),
  },
  'GET /alerts/:id': {
    access: 'unlocked',
    summary: 'One alert and its delivery',
    params: IdParams,
    reply: Alert,
  },
  'POST /alerts/:id/read': {
    access: 'unlocked',
    summary: 'Mark an alert read',
    params: IdParams,
    reply: Unread,
    keyless: true,
  },
  'POST /alerts/read': {
    access: 'unlocked',
    summary: 'Mark all read',
    body: ReadAllRequest,
    reply: Unread,
  },
  'POST /alerts/test': {
    access: 'unlocked',
    summary: 'Send a test alert by the feed, push and SMS at once',
    reply: Alert,
  },
  'GET /alerts/settings': {
    access: 'unlocked',
    summary: 'Alert settings',
    reply: AlertSettings,
  },
  'PATCH /alerts/settings': {
    access: 'unlocked',
    summary: 'Change alert settings. None switches alerts off',
    body: AlertSettings.partial().strict(),
    reply: AlertSettings,
  },
  'PUT /devices/current/push-token': {
    access: 'unlocked',
    summary: 'Have alerts pushed to this device',
    body: PushTokenRequest,
    reply: Done,
    keyless: true,
  },
  'DELETE /devices/current/push-token': {
    access: 'unlocked',
    summary: 'Stop pushing to this device',
    reply: Done,
    keyless: true,
  },
  'GET /alerts/feed': {
    access: 'feed',
    summary: 'Follow alerts live, as server-sent events',
    description: FEED_CREDENTIAL,
    query: FeedQuery,
    headers: FeedHeaders,
    reply: FeedEvent,
    stream: true,
  },
  'POST /alerts/acknowledgements': {
    access: 'feed',
    summary: 'Confirm that this device showed alerts, which spares their SMS',
    description: FEED_CREDENTIAL,
    body: Acknowledgement,
    reply: Done,
    keyless: true,
  },
} satisfies RouteTable;
