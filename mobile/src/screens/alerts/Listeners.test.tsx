import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { AppState, Platform } from 'react-native';
import { fakeServer } from '../../../test/fakeServer';
import { notifications as system, tray } from '../../../test/notifications';
import { goTo } from '../../navigation/routes';
import { playSound } from '../../platform/sound';
import { claimCreditSound } from '../../services/alerts/creditSound';
import { gatewayChannel, localChannel } from '../../services/alerts/alertChannel';
import { askPermission } from '../../services/alerts/alertPermission';
import { inboxQuery, markAllRead, markRead } from '../../services/alerts/inbox';
import { queryClient } from '../../services/client/cache';
import { endSession } from '../../services/auth/session';
import { OVERVIEW_KEY } from '../../services/home/wallet';
import { useAlertsStore } from '../../stores/alerts';
import { useSessionStore } from '../../stores/session';
import { AlertListener, UnlockedAlertWork } from './Listeners';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../test/notifications').notifications,
);
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('../../navigation/routes');
jest.mock('../../platform/sound', () => ({ playSound: jest.fn(async () => {}) }));

const PUT_TOKEN = 'PUT /devices/current/push-token';
const DELETE_TOKEN = 'DELETE /devices/current/push-token';
const ACKNOWLEDGE = 'POST /alerts/acknowledgements';
const isAndroid = Platform.OS === 'android';

const credit = (position, push = null) => ({
  id: `a${position}`,
  position,
  transactionId: `t${position}`,
  category: 'money_in',
  title: 'Money in',
  body: '₦5,000 from “Bola” is in your wallet.',
  delivery: { push },
});
/** As the library reports a push whose data came straight from Google or Apple. */
const notification = (alertId) => ({
  request: {
    identifier: alertId.replace('a', 'push-'),
    ...(isAndroid
      ? { content: { data: { alertId } }, trigger: { type: 'push' } }
      : { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, alertId } } }),
  },
});

let server, lines, stop, handler;

const allow = (granted) =>
  system.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
const shown = () => system.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const badges = () => system.setBadgeCountAsync.mock.calls.flat();
const acknowledged = () => server.callsTo(ACKNOWLEDGE).flatMap(({ body }) => body.alertIds);
const pushArrives = async (id) =>
  (await system.setNotificationHandler.mock.lastCall[0].handleNotification(notification(id)))
    .shouldShowBanner;

async function send(alerts, more = {}, line = 0) {
  await waitFor(() => expect(lines[line]).toBeDefined());
  const event = { alerts, position: alerts.at(-1)?.position, unreadCount: alerts.length, ...more };
  await act(async () =>
    lines[line].stream.enqueue(Buffer.from(`data: ${JSON.stringify(event)}\n\n`)),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  tray.clear();
  await AsyncStorage.clear();
  allow(true);
  AppState.currentState = 'active';
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native' });
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access', feedToken: 'feed' });
  server = fakeServer({
    [PUT_TOKEN]: () => ({}),
    [DELETE_TOKEN]: () => ({}),
    [ACKNOWLEDGE]: () => ({}),
    'GET /alerts': () => ({ items: [], nextCursor: null }),
  });
  handler = jest.fn();
  lines = [];
  const { ReadableStream } = jest.requireActual('node:stream/web');
  fetch.mockImplementation(async (url, { signal }) => ({
    ok: true,
    body: new ReadableStream({
      start(stream) {
        lines.push({ url, stream });
        signal.addEventListener('abort', () => stream.error(new Error('Aborted')));
      },
    }),
  }));
});
afterEach(() => stop?.());

describe.each([
  ['local', localChannel, { token: expect.stringMatching(/^local-/), kind: 'local' }],
  ['gateway', gatewayChannel, { token: 'native', kind: isAndroid ? 'fcm' : 'apns' }],
])('the %s channel', (_name, channel, token) => {
  test('registers its token with permission, and removes it without, never asking by itself', async () => {
    await channel.registerToken();
    allow(false);
    await channel.registerToken();

    expect(server.callsTo(PUT_TOKEN).map(({ body }) => body)).toEqual([
      { ...token, hideBalance: false },
    ]);
    expect(server.callsTo(DELETE_TOKEN)).toHaveLength(1);
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('notifies and acknowledges behind the lock, with amounts hidden', async () => {
    useSessionStore.setState({ phase: 'locked', accessToken: null });
    stop = channel.onAlert(handler);
    await send([credit(1)], { hideAmounts: true });

    await waitFor(() => expect(server.callsTo(ACKNOWLEDGE)).toMatchObject([{ token: 'feed' }]));
    expect(shown()).toMatchObject([
      {
        content: { body: '₦••• from “Bola” is in your wallet.' },
        trigger: isAndroid ? { channelId: 'money-in' } : null,
      },
    ]);
  });

  test('gives money in its own banner and sound in view, and the same sound behind the lock', async () => {
    const paid = (position) => ({
      ...credit(position),
      transactionId: `${_name}-${position}`,
      transaction: { status: 'successful' },
    });
    stop = channel.onAlert(handler);
    await send([paid(1)]);
    await waitFor(() => expect(acknowledged()).toEqual(['a1']));
    expect(handler).toHaveBeenLastCalledWith(
      expect.objectContaining({ kind: 'banner', alert: paid(1) }),
    );
    expect(shown()).toEqual([]);

    useSessionStore.setState({ phase: 'locked' });
    // Another screen has sounded the third already.
    claimCreditSound(paid(3).transactionId);
    await send([paid(2), paid(3)]);
    await waitFor(() =>
      expect(shown().map(({ content }) => content.sound)).toEqual(['money_in.wav', false]),
    );
    expect(playSound.mock.calls).toEqual([['moneyIn', false]]);
  });

  test('without permission, acknowledges only what its own banner showed', async () => {
    allow(false);
    useSessionStore.setState({ phase: 'locked' });
    stop = channel.onAlert(handler);
    await send([credit(1)]);
    await waitFor(() => expect(system.getPermissionsAsync).toHaveBeenCalled());
    useSessionStore.setState({ phase: 'unlocked' });
    await send([credit(2)]);

    await waitFor(() => expect(acknowledged()).toEqual(['a2']));
    expect(handler).toHaveBeenLastCalledWith(
      expect.objectContaining({ kind: 'banner', alert: credit(2) }),
    );
    expect(shown()).toEqual([]);
  });

  test('resumes a cut feed, and makes one summary of the backlog', async () => {
    stop = channel.onAlert(handler);
    await send([credit(1)]);
    lines[0].stream.close();
    await send([credit(2), credit(3)], { hasMore: true }, 1);
    await send([credit(4)], {}, 1);

    await waitFor(() => expect(acknowledged()).toEqual(['a1', 'a2', 'a3', 'a4']));
    expect(lines[1].url).toMatch(/after=1$/);
    expect(shown().map(({ content }) => content.title)).toEqual(['Money in', '3 new alerts']);
  });
});

test('the gateway channel shows an alert once, whichever of push and feed is first', async () => {
  stop = gatewayChannel.onAlert(handler);
  expect(await pushArrives('a1')).toBe(true);
  await send([credit(1), credit(2, { outcome: 'delivered' }), credit(3)]);
  await waitFor(() => expect(acknowledged()).toEqual(['a1', 'a3']));

  expect(await pushArrives('a3')).toBe(false);
  expect(useAlertsStore.getState().pushedIds).toEqual(['a3', 'a1']);
  expect(shown().map(({ identifier }) => identifier)).toEqual(['a3']);
});

test('an alert that overtakes the answer to an unlock refreshes the balance after it', async () => {
  useSessionStore.setState({ phase: 'locked', accessToken: null, opening: Symbol() });
  queryClient.setQueryData(OVERVIEW_KEY, {});
  render(<AlertListener />);
  await send([credit(1)]);
  await waitFor(() => expect(acknowledged()).toEqual(['a1']));

  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access', opening: null });
  await waitFor(() => expect(queryClient.getQueryState(OVERVIEW_KEY).isInvalidated).toBe(true));
});

test('a missing offline inbox is fetched when the feed resumes, though it has no news', async () => {
  queryClient.clear();
  await AsyncStorage.setItem('alert-feed', JSON.stringify({ position: 7, unreadCount: 0 }));
  stop = localChannel.onAlert(handler);
  await send([], { position: 7 });
  await waitFor(() => expect(queryClient.getQueryData(inboxQuery().queryKey)).toBeDefined());
});

test('Android has its channels before it asks, and a refusal is remembered', async () => {
  allow(false);
  let channelsAtPrompt;
  system.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtPrompt = system.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  });

  expect(await askPermission()).toBe('denied');
  expect(channelsAtPrompt).toEqual(
    isAndroid ? ['money-in', 'money-out', 'security', 'updates'] : [],
  );
  const withSound = system.setNotificationChannelAsync.mock.calls.filter(
    ([, channel]) => 'sound' in channel,
  );
  expect(new Set(withSound.map(([id, { sound }]) => `${id} ${sound}`))).toEqual(
    new Set(isAndroid ? ['money-in money_in.wav'] : []),
  );
});

test('a tap that starts the app opens the receipt after the lock, and sign-out clears the tray', async () => {
  const app = (isUnlocked) => (
    <QueryClientProvider client={queryClient}>
      <AlertListener />
      {isUnlocked && <UnlockedAlertWork />}
    </QueryClientProvider>
  );
  server.routes['GET /alerts/a1'] = () => ({ ...credit(1), read: true });
  system.getLastNotificationResponse.mockReturnValueOnce({ notification: notification('a1') });
  const { rerender } = render(app(false));
  await send([credit(1)]);
  await waitFor(() => expect([...tray.keys()]).toEqual(['a1']));
  expect(goTo).not.toHaveBeenCalled();

  rerender(app(true));
  await waitFor(() => expect(goTo.mock.calls).toEqual([['Receipt', { id: 't1' }]]));
  await act(() => endSession());
  expect(tray.size).toBe(0);
  expect(badges().at(-1)).toBe(isAndroid ? undefined : 0);
});

test('an alert that the user has not seen stays in the tray, whatever the unread count', async () => {
  tray.set('push-9', notification('a9'));
  render(<AlertListener />);
  await waitFor(() => expect(lines).toHaveLength(1));
  expect(badges()).toEqual([]);

  await send([], { position: 8, unreadCount: 2 });
  await send([], { position: 8, unreadCount: 0 });
  expect([...tray.keys()]).toEqual(['push-9']);
  expect(badges()).toEqual(isAndroid ? [] : [2, 0]);
});

test('reading an alert takes it out of the tray, and leaves those that came later', async () => {
  for (const line of [1, 2, 3]) tray.set(`push-${line}`, notification(`a${line}`));
  tray.set('summary', { request: { identifier: 'summary', content: { data: {} }, trigger: null } });
  server.routes['GET /alerts'] = () => ({ items: [3, 2, 1].map(credit), nextCursor: null });
  server.routes['POST /alerts/a1/read'] = () => ({ unreadCount: 2 });
  server.routes['POST /alerts/read'] = () => ({ unreadCount: 1 });
  server.routes['POST /alerts/a3/read'] = () => ({ unreadCount: 0 });
  await queryClient.prefetchInfiniteQuery(inboxQuery());

  await markRead('a1');
  await waitFor(() => expect([...tray.keys()]).toEqual(['push-2', 'push-3', 'summary']));
  await markAllRead(2);
  await waitFor(() => expect([...tray.keys()]).toEqual(['push-3', 'summary']));
  await markRead('a3');
  await waitFor(() => expect(tray.size).toBe(0));
});
