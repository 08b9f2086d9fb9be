import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fakeServer, refusal } from '../../../test/fakeServer';
import { useChangesStore } from '../../stores/changes';
import { useSessionStore } from '../../stores/session';
import { checkPinOffline, rememberPin } from '../auth/offlinePin';
import { withdrawFromCard } from '../cards/cards';
import { replacePin } from '../settings/account';
import { resumeChanges } from './changes';

// Each test says for itself when the phone is offline.
jest.mock('./connection', () => ({
  ...jest.requireActual('./connection'),
  noteNoAnswer: () => undefined,
  noteAnswer: () => undefined,
}));

const WITHDRAW = 'POST /cards/1/withdraw';
const CHANGE_PIN = 'PUT /account/pins/signInPin';
const OUTCOME = 'POST /requests/outcome';
const CREDIT = { amountKobo: 100_000 };
const PHONE = '+2348031234567';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1_000);
const answered = (status, body) => () => ({ state: 'answered', status, body });
const ending = (call) =>
  call.then(
    (reply) => ({ reply }),
    (failure) => ({ failure }),
  );
const withdraw = () =>
  ending(withdrawFromCard('1', { reference: 'r', pin: '7391', amountKobo: 100_000 }));
const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({
    phase: 'unlocked',
    phone: PHONE,
    accessToken: 'a',
    refreshToken: 'r',
  });
  useChangesStore.setState({ overdue: [], unshown: [] });
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

test('a lost reply is fetched by sending again under the same key, and the user hears nothing of it', async () => {
  const replies = [undefined, CREDIT];
  const server = fakeServer({ [WITHDRAW]: () => replies.shift() });
  const call = withdraw();
  await pass(10);
  expect(await call).toEqual({ reply: CREDIT });
  const [first, second] = server.callsTo(WITHDRAW);
  expect([first.key, second.key]).toEqual([expect.any(String), first.key]);
  expect(useChangesStore.getState()).toEqual({ overdue: [], unshown: [] });
});

test('through a long outage it only asks, refuses a second try, and then ends as it really ended', async () => {
  const server = fakeServer({});
  const call = withdraw();
  await pass(30);
  const sends = server.callsTo(WITHDRAW).length;
  expect(useChangesStore.getState().overdue).toMatchObject([{ name: 'withdrawal' }]);
  expect((await withdraw()).failure).toMatchObject({ problem: { code: 'still_waiting' } });
  expect(await storedText()).toContain(server.callsTo(WITHDRAW)[0].key);
  expect(await storedText()).not.toContain('"pin');

  await pass(600);
  server.routes[OUTCOME] = answered(200, CREDIT);
  await pass(5);
  expect(await call).toEqual({ reply: CREDIT });
  expect(server.callsTo(WITHDRAW)).toHaveLength(sends);
  expect(useChangesStore.getState()).toMatchObject({
    overdue: [],
    unshown: [{ name: 'withdrawal', failure: undefined }],
  });
  expect(await storedText()).not.toContain('unanswered-change');
});

test.each([
  ['was refused', answered(422, refusal(422, 'wrong_pin').data), 'wrong_pin', false],
  ['never arrived', () => ({ state: 'not_received' }), 'not_received', false],
  ['crashed the server', answered(500, refusal(500, 'server_error').data), 'unconfirmed', true],
  ['lost its reply on the server', () => ({ state: 'unknown' }), 'unconfirmed', true],
  ['went to a server that cannot say', () => refusal(404, 'not_found'), 'unconfirmed', true],
])('a change that %s says so', async (_what, outcome, code, unanswered) => {
  fakeServer({ [OUTCOME]: outcome });
  const call = withdraw();
  await pass(10);
  expect((await call).failure).toMatchObject({ problem: { code }, unanswered });
});

test('a refused resend is not taken for a refusal of the change', async () => {
  const replies = [undefined, refusal(429, 'too_fast')];
  fakeServer({ [WITHDRAW]: () => replies.shift(), [OUTCOME]: answered(200, CREDIT) });
  const call = withdraw();
  await pass(10);
  expect(await call).toEqual({ reply: CREDIT });
});

test('offline, nothing is sent, then or later', async () => {
  const server = fakeServer({ [WITHDRAW]: () => CREDIT });
  onlineManager.setOnline(false);
  expect((await withdraw()).failure).toMatchObject({
    problem: { code: 'offline' },
    unanswered: false,
  });
  onlineManager.setOnline(true);
  await pass(60);
  expect(server.callsTo(WITHDRAW)).toEqual([]);
});

test("the phone's next user is told nothing", async () => {
  const server = fakeServer({});
  const call = withdraw();
  await pass(10);
  useSessionStore.setState({ phone: '+2348099999999' });
  server.routes[OUTCOME] = answered(200, CREDIT);
  await pass(10);
  expect((await call).reply).toBeUndefined();
  expect(useChangesStore.getState()).toEqual({ overdue: [], unshown: [] });
});

test.each([
  [1, 'not_received'],
  [24, 'unconfirmed'],
])('after a restart %i hours on, no trace on the server means %s', async (hours, code) => {
  const sentAtMs = Date.now() - hours * 3_600_000;
  const change = { key: 'k', route: 'PUT /account/password', phone: PHONE, sentAtMs };
  await AsyncStorage.setItem('unanswered-change.k', JSON.stringify(change));
  fakeServer({ [OUTCOME]: () => ({ state: 'not_received' }) });
  await resumeChanges();
  await pass(10);
  expect(useChangesStore.getState().unshown).toMatchObject([
    { name: 'password change', failure: { problem: { code } } },
  ]);
});

test.each([
  ['made', answered(200, {}), [false, true]],
  ['not made', () => ({ state: 'not_received' }), [true, false]],
  ['past finding out', () => ({ state: 'unknown' }), [null, null]],
])(
  'offline, neither sign-in PIN opens until the change is known to be %s',
  async (_what, outcome, verdicts) => {
    const oldAndNew = async () => [
      await checkPinOffline('2580', 5),
      await checkPinOffline('4455', 5),
    ];
    await rememberPin('2580');
    const server = fakeServer({});
    const call = ending(replacePin('signInPin', { currentPin: '2580', newPin: '4455' }));
    await pass(10);
    expect(server.callsTo(CHANGE_PIN)).not.toEqual([]);
    expect(await oldAndNew()).toEqual([null, null]);

    server.routes[OUTCOME] = outcome;
    await pass(10);
    await call;
    expect(await oldAndNew()).toEqual(verdicts);
  },
);
