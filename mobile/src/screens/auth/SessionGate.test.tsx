import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Modal, Platform, TextInput } from 'react-native';
import { fakeServer, refusal } from '../../../test/fakeServer';
import { keychain, secureStore } from '../../../test/keychain';
import { Overlay } from '../../components/layout/Overlay';
import { leaveForSystemPrompt } from '../../platform/systemPrompt';
import { queryClient } from '../../services/client/cache';
import { api } from '../../services/client/client';
import { readAttemptsLeft, rememberPin } from '../../services/auth/offlinePin';
import { vault } from '../../services/auth/vault';
import { fetchOverview } from '../../services/home/wallet';
import { useSessionStore } from '../../stores/session';
import { SessionGate } from './SessionGate';

const PIN = '2580';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh-2', feedToken: 'feed' };
const SESSION = {
  resumeAt: 'locked',
  phone: '+2348031234567',
  refreshToken: 'refresh-1',
  feedToken: 'feed',
};

let server;
let onAppState;

const moveTo = (state) =>
  act(async () => {
    AppState.currentState = state;
    onAppState(state);
  });
const isOpen = () => screen.queryByLabelText('Narration') !== null;
const opened = () => screen.findByLabelText('Narration');
const locked = () => screen.findByText('Welcome back');
const dropEveryCall = () => (server = fakeServer({}));

function launch(app = <TextInput aria-label="Narration" />) {
  useSessionStore.setState(useSessionStore.getInitialState());
  queryClient.clear();
  return render(
    <QueryClientProvider client={queryClient}>
      <SessionGate>{app}</SessionGate>
    </QueryClientProvider>,
  );
}

async function enterPin(pin) {
  for (const digit of pin) {
    const key = await screen.findByRole('button', { name: digit, disabled: false });
    await act(async () => fireEvent.press(key));
  }
}

async function launchAndUnlock(app) {
  launch(app);
  await enterPin(PIN);
  await opened();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  keychain.clear();
  secureStore.canUseBiometricAuthentication.mockReturnValue(false);
  await AsyncStorage.clear();
  await AsyncStorage.setItem('device.installed', 'true');
  await vault.write('session', SESSION);
  await vault.write('deviceToken', 'this-phone');
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    onAppState = listener;
    return { remove() {} };
  });
  server = fakeServer({
    'POST /auth/lock': () => ({}),
    'POST /auth/signout': () => ({}),
    'POST /auth/pins': () => TOKENS,
    'POST /auth/unlock': ({ body }) =>
      body.pin === PIN ? TOKENS : refusal(422, 'wrong_pin', { attemptsLeft: 2 }),
    'POST /auth/unlock/biometric': () => TOKENS,
    'PUT /devices/current/biometrics': () => ({ biometricSecret: 'issued-secret' }),
  });
});

afterEach(() => jest.clearAllTimers());

describe('the lock', () => {
  test('a cold start is locked, on the server too, with the feed token still readable', async () => {
    launch();
    await locked();
    expect(isOpen()).toBe(false);
    await waitFor(() => expect(server.callsTo('POST /auth/lock')).toHaveLength(1));
    expect(useSessionStore.getState()).toMatchObject({ accessToken: null, feedToken: 'feed' });
  });

  test("a wrong PIN shows the server's count of attempts", async () => {
    launch();
    await enterPin('1111');
    expect(await screen.findByText('Wrong PIN. 2 attempts left.')).toBeOnTheScreen();
    expect(isOpen()).toBe(false);
  });

  test('a touch is reported to the server, and 15 minutes without one lock it', async () => {
    const wait = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
    await launchAndUnlock();
    await wait(14);
    expect(server.callsTo('GET /wallet')).toHaveLength(0);
    fireEvent(screen.getByLabelText('Narration'), 'touchStart');
    await wait(14);
    expect(isOpen()).toBe(true);
    expect(server.callsTo('GET /wallet')).toHaveLength(1);
    await wait(1.5);
    expect(isOpen()).toBe(false);
  });

  test('leaving hides the app from screen readers, and unlocking returns to the same form', async () => {
    await launchAndUnlock();
    const form = screen.getByLabelText('Narration');
    await moveTo('background');
    await moveTo('active');
    expect(isOpen()).toBe(false);
    await enterPin(PIN);
    expect((await opened()) === form).toBe(true);
  });

  test('being inactive hides the content without locking', async () => {
    await launchAndUnlock();
    await moveTo('inactive');
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    await moveTo('active');
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
    expect(isOpen()).toBe(true);
  });

  test('being inactive covers an open sheet too, which iOS’s own blur lies beneath', async () => {
    await launchAndUnlock(
      <Overlay visible title="Withdraw" place="center" onClose={() => {}}>
        <TextInput aria-label="Narration" />
      </Overlay>,
    );
    const coverInSheet = () =>
      within(screen.UNSAFE_getByType(Modal)).queryByTestId('privacy-cover');
    const form = await opened();
    await moveTo('inactive');
    expect(coverInSheet()).not.toBeNull();
    await moveTo('active');
    expect(coverInSheet()).toBeNull();
    expect((await opened()) === form).toBe(true);
  });

  test.each([
    [59_000, Platform.OS === 'android'],
    [61_000, false],
  ])('after %i ms behind a prompt that the app opened, being open is %s', async (awayMs, open) => {
    await launchAndUnlock();
    await leaveForSystemPrompt(() => moveTo('background'));
    jest.setSystemTime(Date.now() + awayMs);
    await moveTo('active');
    expect(isOpen()).toBe(open);
  });

  test('a lock that could not reach the server is sent when it can', async () => {
    await launchAndUnlock();
    dropEveryCall();
    await moveTo('background');
    const heard = jest.fn(() => ({}));
    server.routes['POST /auth/lock'] = heard;
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(heard).toHaveBeenCalledTimes(1);
  });

  test('an unlock that is answered after the user has left stays locked', async () => {
    server.routes['POST /auth/unlock'] = () => {
      AppState.currentState = 'background';
      return TOKENS;
    };
    launch();
    await enterPin(PIN);
    await waitFor(() => expect(server.callsTo('POST /auth/lock')).toHaveLength(2));
    expect(isOpen()).toBe(false);
  });
});

describe('while the server has yet to answer', () => {
  let answer;
  const answerWith = (reply) => act(async () => answer(reply));
  const overviewAt = (ledgerVersion) => ({ wallet: { ledgerVersion } });

  beforeEach(async () => {
    await rememberPin(PIN);
    server.routes['POST /auth/unlock'] = () => new Promise((resolve) => (answer = resolve));
  });

  test('the remembered PIN opens the cached screens, and a write waits for the token', async () => {
    server.routes['POST /tickets'] = () => ({});
    await launchAndUnlock();
    const write = api('POST /tickets');
    await answerWith(TOKENS);
    await write;
    expect(server.callsTo('POST /tickets')).toMatchObject([{ token: 'access' }]);
  });

  test('the overview in the answer saves one request, and only one', async () => {
    server.routes['GET /overview'] = () => overviewAt(2);
    await launchAndUnlock();
    const first = fetchOverview();
    await answerWith({ ...TOKENS, overview: overviewAt(1) });
    expect([await first, await fetchOverview()]).toEqual([overviewAt(1), overviewAt(2)]);
  });

  test('an overview that no fetch was waiting for is not kept for a later one', async () => {
    server.routes['GET /overview'] = () => overviewAt(2);
    await launchAndUnlock();
    await answerWith({ ...TOKENS, overview: overviewAt(1) });
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(await fetchOverview()).toEqual(overviewAt(2));
  });

  test('a PIN that was changed elsewhere is shut out, and never opens them again', async () => {
    await launchAndUnlock();
    await answerWith(refusal(422, 'wrong_pin', { attemptsLeft: 4 }));
    expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeVisible();
    await enterPin(PIN);
    await waitFor(() => expect(server.callsTo('POST /auth/unlock')).toHaveLength(2));
    expect(isOpen()).toBe(false);
    await answerWith(undefined);
  });

  test('leaving and coming back locks, whatever the answer', async () => {
    await launchAndUnlock();
    await moveTo('background');
    await moveTo('active');
    await answerWith(TOKENS);
    const lastLock = () => server.callsTo('POST /auth/lock').at(-1).body;
    await waitFor(() => expect(lastLock()).toEqual({ refreshToken: 'refresh-2' }));
    expect(isOpen()).toBe(false);
    expect(useSessionStore.getState().accessToken).toBeNull();
  });

  test('a miss has already been counted, so killing the app buys no guess', async () => {
    launch();
    await enterPin('1111');
    await waitFor(() => expect(server.callsTo('POST /auth/unlock')).toHaveLength(1));
    expect(await readAttemptsLeft()).toBe(4);
    expect(isOpen()).toBe(false);
    await answerWith(undefined);
  });

  test('a late answer to one miss does not give back those made since', async () => {
    launch();
    for (const pin of ['1111', '2222', '3333']) {
      await enterPin(pin);
      // Coming back to the front clears the pad, though its answer is still awaited.
      await moveTo('inactive');
      await moveTo('active');
    }
    const counts = [await readAttemptsLeft()];
    for (const asked of [1, 2, 3]) {
      await waitFor(() => expect(server.callsTo('POST /auth/unlock')).toHaveLength(asked));
      await answerWith(refusal(422, 'wrong_pin', { attemptsLeft: 5 - asked }));
      counts.push(await readAttemptsLeft());
    }
    expect(counts).toEqual([2, 2, 2, 2]);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await rememberPin(PIN);
    dropEveryCall();
  });

  test('the PIN opens the app with no token, until the server is back', async () => {
    await launchAndUnlock();
    expect(useSessionStore.getState().accessToken).toBeNull();
    server.routes['POST /auth/lock'] = () => ({});
    expect(await screen.findByText(/You are back online/)).toBeOnTheScreen();
    expect(isOpen()).toBe(false);
  });

  test('wrong attempts survive a restart, and the fifth wipes the phone', async () => {
    await AsyncStorage.multiSet([
      ['payment-draft', '{}'],
      ['device.appearance', 'dark'],
    ]);
    const firstRun = launch();
    for (const pin of ['1111', '2222', '3333']) await enterPin(pin);
    await screen.findByText('Wrong PIN. 2 attempts left.');
    firstRun.unmount();

    launch();
    await screen.findByText('2 attempts left');
    for (const pin of ['4444', '5555']) await enterPin(pin);
    expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
    await waitFor(() => expect([...keychain.keys()]).toEqual(['app/deviceToken']));
    expect(await AsyncStorage.getItem('payment-draft')).toBeNull();
    expect(await AsyncStorage.getItem('device.appearance')).toBe('dark');
  });
});

describe('the secure store', () => {
  test('holds the refresh token, off backups, and never the PIN or the access token', async () => {
    await launchAndUnlock();
    const held = [...keychain.values()].join();
    expect(held).toContain('refresh-2');
    expect(held).not.toMatch(/"2580"|"access"/);
    for (const [, , options] of secureStore.setItemAsync.mock.calls) {
      expect(options.keychainAccessible).toMatch(/this-device-only/);
    }
  });

  test('that cannot be read leads to signing in, not to a blank screen', async () => {
    secureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    launch();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('is wiped when the app has been reinstalled', async () => {
    await AsyncStorage.clear();
    launch();
    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    expect(keychain.size).toBe(0);
  });
});

describe('biometrics', () => {
  const enrol = () => secureStore.canUseBiometricAuthentication.mockReturnValue(true);
  const button = () => screen.queryByRole('button', { name: 'Unlock with fingerprint' });

  async function turnOn() {
    enrol();
    await vault.write('biometricsOn', true);
    keychain.set('biometrics/biometricSecret', 'issued-secret');
  }

  async function confirmPinsOnNewPhone() {
    await vault.write('session', { ...SESSION, resumeAt: 'confirm_pins' });
    launch();
    await enterPin(`${PIN}7391`);
  }

  test("are offered on a new phone, and guard the server's secret", async () => {
    enrol();
    await confirmPinsOnNewPhone();
    fireEvent.press(await screen.findByRole('button', { name: 'Use fingerprint' }));
    await opened();
    expect(secureStore.setItemAsync).toHaveBeenCalledWith(
      'biometricSecret',
      'issued-secret',
      expect.objectContaining({ requireAuthentication: true }),
    );
  });

  test('are not offered when the phone has none enrolled', async () => {
    await confirmPinsOnNewPhone();
    await opened();
    expect(screen.queryByText('Unlock faster')).toBeNull();
  });

  test('unlock by sending the secret to the server', async () => {
    await turnOn();
    launch();
    await opened();
    expect(server.callsTo('POST /auth/unlock/biometric').map(({ body }) => body)).toEqual([
      { refreshToken: 'refresh-1', biometricSecret: 'issued-secret', withOverview: true },
    ]);
  });

  test.each([
    ['a new finger is enrolled', () => keychain.delete('biometrics/biometricSecret')],
    [
      'the server has revoked them',
      () =>
        (server.routes['POST /auth/unlock/biometric'] = () => refusal(422, 'biometrics_revoked')),
    ],
  ])('fall back to the PIN when %s', async (_cause, revoke) => {
    await turnOn();
    revoke();
    launch();
    await screen.findByText(/Use your PIN this time|biometrics_revoked/);
    await waitFor(() => expect(button()).toBeNull());
    expect(isOpen()).toBe(false);
    await enterPin(PIN);
    await opened();
  });

  test('stay on offer when the prompt is dismissed', async () => {
    await turnOn();
    const read = secureStore.getItemAsync.getMockImplementation();
    secureStore.getItemAsync.mockImplementation((key, options) =>
      options.requireAuthentication ? Promise.reject(new Error('Cancelled')) : read(key, options),
    );
    launch();
    await waitFor(() => expect(button()).not.toBeNull());
    expect(isOpen()).toBe(false);

    secureStore.getItemAsync.mockImplementation(read);
    fireEvent.press(button());
    await opened();
  });
});
