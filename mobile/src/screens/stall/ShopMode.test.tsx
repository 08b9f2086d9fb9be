import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { AppState, Text } from 'react-native';
import { played } from '../../../test/audio';
import { fakeServer, refusal } from '../../../test/fakeServer';
import { keychain } from '../../../test/keychain';
import { notifications as system, tray } from '../../../test/notifications';
import { releaseWithBiometrics } from '../../platform/biometrics';
import { followFeed } from '../../services/alerts/alertFeed';
import { vault } from '../../services/auth/vault';
import { queryClient } from '../../services/client/cache';
import { startShopMode } from '../../services/stall/shopMode';
import { useSessionStore } from '../../stores/session';
import { useShopStore } from '../../stores/shop';
import { SessionGate } from '../auth/SessionGate';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../test/notifications').notifications,
);
jest.mock('../../platform/soundFiles', () => ({
  SOUNDS: { moneyIn: 'money in', trouble: 'trouble' },
}));
jest.mock('../../platform/biometrics', () => ({
  ...jest.requireActual('../../platform/biometrics'),
  releaseWithBiometrics: jest.fn(async () => undefined),
}));
jest.mock('../../hooks/settings/useBiometricSetting', () => ({
  ...jest.requireActual('../../hooks/settings/useBiometricSetting'),
  useBiometricSetting: () => ({ setting: { isOn: true, kind: 'fingerprint' } }),
}));
jest.mock('../../services/alerts/alertFeed', () => ({
  ...jest.requireActual('../../services/alerts/alertFeed'),
  followFeed: jest.fn(() => () => {}),
}));

const PIN = '2580';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh', feedToken: 'feed' };
const ACCOUNT = { name: 'Ada Okafor', bank: 'Sandbox Bank', number: '9012345678' };

let server, credits, held, listeners;
let creditCount = 0;

const spoken = () => Speech.speak.mock.calls.map(([sentence]) => sentence);
const isAwake = () =>
  activateKeepAwakeAsync.mock.calls.length > deactivateKeepAwake.mock.calls.length;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = async (name) => {
  const key = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(key));
};
const moveTo = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  });

/** As the server does, it holds a watch until there is news. */
async function watch({ body: { after, seen } }) {
  if (seen === String(credits.length)) await new Promise((resolve) => held.push(resolve));
  if (server.routes['POST /shop/watch'] !== watch) return undefined;
  const view = {
    position: credits.length,
    arrivals: credits.slice(after),
    latest: credits.toReversed(),
  };
  return { version: String(credits.length), now: new Date().toISOString(), view };
}

const release = () => act(async () => held.splice(0).forEach((resolve) => resolve()));

async function receive(amountKobo, senderName) {
  const createdAt = new Date().toISOString();
  credits.push({ id: `credit-${++creditCount}`, amountKobo, senderName, createdAt });
  await release();
}

function launch() {
  useShopStore.setState({ shop: null });
  useSessionStore.setState(useSessionStore.getInitialState());
  return render(
    <QueryClientProvider client={queryClient}>
      <SessionGate>
        <Text>Balance ₦80,000</Text>
      </SessionGate>
    </QueryClientProvider>,
  );
}

const listening = () => screen.findByText('Listening for payments');
const balance = () => screen.queryByText('Balance ₦80,000', { includeHiddenElements: true });

beforeEach(async () => {
  jest.useFakeTimers();
  [credits, held, listeners] = [[], [], new Set()];
  keychain.clear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('device.installed', 'true');
  await vault.write('session', {
    resumeAt: 'locked',
    phone: '+2348031234567',
    ...TOKENS,
    accessToken: null,
  });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  server = fakeServer({
    'POST /auth/lock': () => ({}),
    'POST /auth/unlock': ({ body }) =>
      body.pin === PIN ? TOKENS : refusal(422, 'wrong_pin', { attemptsLeft: 4 }),
    'POST /alerts/acknowledgements': () => ({}),
    'POST /shop': () => ({ shopToken: 'shop', position: 0 }),
    'POST /shop/watch': watch,
  });

  launch();
  for (const digit of PIN) await press(digit);
  await screen.findByText('Balance ₦80,000');
  jest.clearAllMocks();
  played.length = 0;
  tray.set('old', {});
  await act(() => startShopMode(ACCOUNT));
  await listening();
});

test('it locks the phone, stays awake for hours, and sounds and speaks each credit', async () => {
  expect(server.callsTo('POST /auth/lock')).toHaveLength(2);
  expect([useSessionStore.getState().accessToken, balance(), tray.size]).toEqual([null, null, 0]);
  expect(screen.getByText('901 234 5678')).toBeVisible();

  await pass(3 * 3_600_000);
  await receive(500_000, 'BOLA ADEYEMI');
  await receive(5_000, 'Fifty Thousand Naira');
  await waitFor(() =>
    expect(spoken()).toEqual(['Five thousand naira from Bola Adeyemi', 'Fifty naira received']),
  );
  expect(played).toEqual(Array(2).fill({ source: 'money in', evenOnSilent: true }));
  expect(isAwake()).toBe(true);
});

test('after the background and after a restart it catches up, and repeats nothing', async () => {
  await receive(100_000, 'Ada');
  await waitFor(() => expect(spoken()).toHaveLength(1));
  await moveTo('background');
  expect(isAwake()).toBe(false);
  await receive(200_000, 'Bola');
  await pass(120_000);
  expect(spoken()).toHaveLength(1);
  await moveTo('active');
  await listening();
  expect(isAwake()).toBe(true);

  screen.unmount();
  await receive(300_000, 'Chidi');
  launch();
  await listening();
  await waitFor(() =>
    expect(spoken()).toEqual([
      'One thousand naira from Ada',
      'Earlier, two thousand naira from Bola',
      'Three thousand naira from Chidi',
    ]),
  );
  expect(releaseWithBiometrics).not.toHaveBeenCalled();
});

test('a lost server is shown, sounded and said every minute, until it is back', async () => {
  const lost = 'No connection. Payments cannot be confirmed';
  delete server.routes['POST /shop/watch'];
  await receive(100_000, 'Ada');
  await pass(70_000);
  expect(screen.getByText('No connection')).toBeVisible();
  expect(spoken()).toEqual([lost, lost]);
  expect(played).toEqual(Array(2).fill({ source: 'trouble', evenOnSilent: true }));

  server.routes['POST /shop/watch'] = watch;
  await pass(120_000);
  expect(spoken()).toEqual([lost, lost, 'Connected again', 'Earlier, one thousand naira from Ada']);
  expect(screen.queryByText('No connection')).toBeNull();
});

test('when the server ends it, it says so and falls back to the lock', async () => {
  await moveTo('background');
  server.routes['POST /shop/watch'] = () => refusal(401, 'shop_ended');
  await moveTo('active');
  await screen.findByText('Welcome back');
  expect(spoken()).toEqual(['Shop mode has ended']);
  expect(await vault.read('shop')).toBeNull();
});

test('a phone with no voice says so on the screen', async () => {
  await press('Test the voice');
  await waitFor(() => expect(spoken()).toEqual(['Shop mode is on']));
  act(() => Speech.speak.mock.lastCall[1].onError(new Error()));
  expect(screen.getByText(/This phone did not speak/)).toBeVisible();
});

test('no notification states the balance, and money in makes one only while the app is away', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  const alert = (id, category, type) => ({
    id,
    category,
    title: id,
    body: '₦500 moved. Balance ₦80,500.',
    transaction: { type, status: 'successful', detail: {} },
    delivery: {},
  });
  const feed = (...alerts) =>
    act(async () => followFeed.mock.lastCall[2]({ alerts, position: 1, unreadCount: 1 }));
  const shown = () =>
    [...tray.values()].map(({ request: { content } }) => [content.title, content.body]);

  await feed(alert('credit', 'money_in', 'credit'), alert('airtime', 'money_out', 'airtime'));
  await moveTo('background');
  await feed(alert('away', 'money_in', 'credit'), alert('day', 'reminder'));
  const body = '₦500 moved. Balance ₦•••.';
  await waitFor(() =>
    expect(shown()).toEqual([
      ['airtime', body],
      ['away', body],
      ['day', '₦••• moved. Balance ₦•••.'],
    ]),
  );
  const acknowledged = server
    .callsTo('POST /alerts/acknowledgements')
    .flatMap((call) => call.body.alertIds);
  expect(acknowledged).toContain('credit');
});

test('leaving takes the PIN and no finger, and lets the screen sleep', async () => {
  await press('Leave');
  for (const digit of '1111') await press(digit);
  await screen.findByText(/Wrong PIN/);
  await receive(100_000, 'Ada');
  await waitFor(() => expect(spoken()).toEqual(['One thousand naira from Ada']));
  await pass(150_000);
  expect(screen.getByText('901 234 5678')).toBeVisible();
  expect(balance()).toBeNull();

  await press('Leave');
  expect(screen.queryByRole('button', { name: /Unlock with|Not you/ })).toBeNull();
  for (const digit of PIN) await press(digit);
  await waitFor(() => expect(isAwake()).toBe(false));
  expect(screen.getByText('Balance ₦80,000')).toBeVisible();
  expect(releaseWithBiometrics).not.toHaveBeenCalled();
  expect(await vault.read('shop')).toBeNull();
});
