import { waitFor } from '@testing-library/react-native';
import { fakeServer } from '../../../test/fakeServer';
import { useAlertsStore } from '../../stores/alerts';
import { useSessionStore } from '../../stores/session';
import { queryClient } from '../client/cache';
import { followInInbox, inboxQuery, markRead } from './inbox';

const { queryKey } = inboxQuery();
const alertsAt = (...positions) => positions.map((position) => ({ id: `${position}`, position }));
const copy = () => queryClient.getQueryData(queryKey).pages;
const unreadRows = () => copy()[0].items.filter(({ read }) => !read);
const hear = (alerts, position, unreadCount = position) =>
  followInInbox({ alerts, position, unreadCount });

let server;

beforeEach(async () => {
  queryClient.clear();
  useAlertsStore.setState({ unreadCount: 0 });
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access' });
  server = fakeServer({ 'GET /alerts': () => ({ items: alertsAt(2, 1), nextCursor: 'older' }) });
  hear([], 2);
  await queryClient.getQueryCache().find({ queryKey }).promise;
});

test('the offline inbox is fetched once, and then takes each alert of the feed once', () => {
  useAlertsStore.setState({ unreadCount: 1 });
  hear(alertsAt(2, 3, 4), 4);
  expect(copy()).toEqual([{ items: alertsAt(4, 3, 2, 1), nextCursor: 'older' }]);
  expect(queryClient.isFetching()).toBe(0);
});

test('it keeps the newest fifty, and knows that older ones follow', () => {
  const positions = Array.from({ length: 60 }, (_, index) => 3 + index);
  hear(alertsAt(...positions), 62);
  expect(copy()).toEqual([{ items: alertsAt(...positions.slice(10).reverse()), nextCursor: '13' }]);
});

test('it is fetched again when it has missed an alert', async () => {
  server.routes['GET /alerts'] = () => ({ items: alertsAt(4, 3, 2, 1), nextCursor: null });
  useAlertsStore.setState({ unreadCount: 3 });
  hear(alertsAt(4), 4);
  await waitFor(() => expect(copy()[0].items).toEqual(alertsAt(4, 3, 2, 1)));
});

test('what was read elsewhere is read here too', async () => {
  const items = [...alertsAt(2), { ...alertsAt(1)[0], read: true }];
  server.routes['GET /alerts'] = () => ({ items, nextCursor: null });
  hear([], 2, 1);
  await waitFor(() => expect(unreadRows()).toEqual(alertsAt(2)));

  hear([], 2, 0);
  expect(unreadRows()).toEqual([]);
});

test('reading an alert here costs no fetch, though the feed tells of it first', async () => {
  server.routes['POST /alerts/1/read'] = () => {
    hear([], 2, 1);
    return { unreadCount: 1 };
  };
  await markRead('1');
  expect(unreadRows()).toEqual(alertsAt(2));
  expect(server.callsTo('GET /alerts')).toHaveLength(1);
});
