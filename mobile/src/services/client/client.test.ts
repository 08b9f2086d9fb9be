import { fakeServer, refusal } from '../../../test/fakeServer';
import { useSessionStore } from '../../stores/session';
import { api } from './client';
import { liftLock, showLock } from '../auth/lock';

const RENEWED = { accessToken: 'new', refreshToken: 'refresh-2', feedToken: 'feed' };
const expiring = ({ token }) => (token === 'new' ? { ok: true } : refusal(401, 'token_expired'));

beforeEach(() =>
  useSessionStore.setState({
    phase: 'unlocked',
    phone: '+2348031234567',
    accessToken: 'old',
    refreshToken: 'refresh-1',
  }),
);

test('one refresh serves every waiting request', async () => {
  const server = fakeServer({ 'GET /wallet': expiring, 'POST /auth/refresh': () => RENEWED });
  const replies = await Promise.all([1, 2, 3].map(() => api('GET /wallet')));
  expect(replies).toEqual([{ ok: true }, { ok: true }, { ok: true }]);
  expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh whose reply was lost does not sign the user out', async () => {
  const server = fakeServer({ 'GET /wallet': expiring });
  await expect(api('GET /wallet')).rejects.toMatchObject({ unanswered: true });
  server.routes['POST /auth/refresh'] = ({ body }) => body.refreshToken === 'refresh-1' && RENEWED;
  await expect(api('GET /wallet')).resolves.toEqual({ ok: true });
});

test('a refresh that returns after the app has locked opens nothing', async () => {
  fakeServer({
    'POST /payments': expiring,
    'POST /auth/refresh': () => {
      showLock();
      return RENEWED;
    },
  });
  await expect(api('POST /payments')).rejects.toMatchObject({ status: 403 });
  expect(useSessionStore.getState()).toMatchObject({ phase: 'locked', accessToken: null });
});

test('a read waits for the unlock, and a write is refused rather than queued', async () => {
  const server = fakeServer({ 'GET /wallet': expiring, 'POST /payments': () => ({}) });
  showLock();
  const read = api('GET /wallet');
  await expect(api('POST /payments')).rejects.toMatchObject({ status: 403, unanswered: false });
  liftLock('new');
  await expect(read).resolves.toEqual({ ok: true });
  expect(server.callsTo('POST /payments')).toEqual([]);
});

test.each([
  [403, 'device_locked', 'locked'],
  [401, 'signed_out', 'signed_out'],
  [422, 'wrong_pin', 'unlocked'],
])('%i %s leaves the app %s', async (status, code, phase) => {
  fakeServer({ 'POST /payments': () => refusal(status, code) });
  await expect(api('POST /payments')).rejects.toMatchObject({ status, problem: { code } });
  expect(useSessionStore.getState().phase).toBe(phase);
});

test('a server error is an unknown outcome', async () => {
  fakeServer({ 'POST /payments': () => refusal(500, 'internal') });
  await expect(api('POST /payments')).rejects.toMatchObject({ status: 500, unanswered: true });
});

test.each([
  ['a reply', { balanceKobo: 500_000 }],
  ['an expired token', refusal(401, 'token_expired')],
])("%s that outlasts a sign-out stays away from the phone's next user", async (_what, reply) => {
  const server = fakeServer({
    'POST /cards/1/freeze': () => {
      useSessionStore.setState({ phone: '+2348099999999', accessToken: 'next-user' });
      return reply;
    },
  });
  await expect(api('POST /cards/1/freeze')).rejects.toBeInstanceOf(Error);
  expect(server.callsTo('POST /cards/1/freeze').map(({ token }) => token)).toEqual(['old']);
});
