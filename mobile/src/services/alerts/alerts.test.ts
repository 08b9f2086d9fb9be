import { fakeServer } from '../../../test/fakeServer';
import { useSessionStore } from '../../stores/session';
import { copyToInbox, inboxQuery } from './alerts';
import { queryClient } from '../client/cache';

const { queryKey } = inboxQuery();
const alertsAt = (...positions) => positions.map((position) => ({ id: `${position}`, position }));
const copy = () => queryClient.getQueryData(queryKey).pages;

let server;

beforeEach(async () => {
  queryClient.clear();
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access' });
  server = fakeServer({ 'GET /alerts': () => ({ items: alertsAt(2, 1), nextCursor: 'older' }) });
  copyToInbox([]);
  await queryClient.getQueryCache().find({ queryKey }).promise;
});

test('the offline inbox is fetched once, and then takes each alert of the feed once', () => {
  copyToInbox(alertsAt(2, 3, 4));
  expect(copy()).toEqual([{ items: alertsAt(4, 3, 2, 1), nextCursor: 'older' }]);
  expect(server.callsTo('GET /alerts')).toHaveLength(1);
});

test('it keeps the newest fifty, and no cursor that would skip the rest', () => {
  const positions = Array.from({ length: 60 }, (_, index) => 3 + index);
  copyToInbox(alertsAt(...positions));
  expect(copy()).toEqual([{ items: alertsAt(...positions.slice(10).reverse()), nextCursor: null }]);
});
