import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { fakeServer } from '../../../test/fakeServer';
import { keychain } from '../../../test/keychain';
import { queryClient } from '../../services/client/cache';
import { useSessionStore } from '../../stores/session';
import { useCardReveal } from './useCardReveal';

const SECRETS = { number: '4000001234567899', expiry: '01/30', securityCode: '123' };

const isCaptureBlocked = () =>
  preventScreenCaptureAsync.mock.calls.length > allowScreenCaptureAsync.mock.calls.length;

function start(answer = () => SECRETS) {
  fakeServer({ 'POST /cards/c1/reveal': answer });
  const hook = renderHook((isInView) => useCardReveal('c1', isInView), { initialProps: true });
  expect(isCaptureBlocked()).toBe(false);
  act(() => hook.result.current.ask());
  return hook;
}

async function revealed() {
  const hook = start();
  expect(isCaptureBlocked()).toBe(true);
  await act(() => hook.result.current.submit('1379'));
  act(() => hook.result.current.stopAsking());
  expect(hook.result.current.secrets).toEqual(SECRETS);
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
  return hook;
}

const setPhase = (phase) => act(() => useSessionStore.setState({ phase }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access' });
});

test('capture is blocked from the PIN until the details hide, 30 seconds later', async () => {
  const { result } = await revealed();
  act(() => jest.advanceTimersByTime(29_000));
  expect(result.current).toMatchObject({ secrets: SECRETS, secondsLeft: 1 });
  expect(isCaptureBlocked()).toBe(true);
  act(() => jest.advanceTimersByTime(1_000));
  expect([result.current.secrets, isCaptureBlocked()]).toEqual([undefined, false]);
});

test('leaving the screen hides the details for good', async () => {
  const { result, rerender } = await revealed();
  rerender(false);
  rerender(true);
  expect([result.current.secrets, isCaptureBlocked()]).toEqual([undefined, false]);
});

async function leaveAndReturn({ result }, awayMs) {
  setPhase('locked');
  expect(result.current.secrets).toBeUndefined();
  act(() => jest.advanceTimersByTime(awayMs));
  setPhase('unlocked');
  const wasBlockedFirst = isCaptureBlocked();
  await act(() => jest.advanceTimersByTimeAsync(0));
  return [result.current.secrets, wasBlockedFirst];
}

test('each unlock fetches the details again, until three minutes after the PIN', async () => {
  const hook = await revealed();
  expect(await leaveAndReturn(hook, 90_000)).toEqual([SECRETS, true]);
  expect(await leaveAndReturn(hook, 89_000)).toEqual([SECRETS, true]);
  expect(await leaveAndReturn(hook, 1_000)).toEqual([undefined, false]);
});

test('an unlock does not bring back details that the user hid', async () => {
  const hook = await revealed();
  act(() => hook.result.current.hide());
  expect(await leaveAndReturn(hook, 0)).toEqual([undefined, false]);
});

test('details that arrive after the lock are never shown', async () => {
  let answer;
  const reply = new Promise((resolve) => (answer = resolve));
  const { result } = start(() => reply);
  const submitted = result.current.submit('1379');
  setPhase('locked');
  setPhase('unlocked');
  answer(SECRETS);
  await act(() => submitted);
  expect(result.current.secrets).toBeUndefined();
});

test('the number reaches neither storage, the keychain nor the query cache', async () => {
  await revealed();
  const kept = [
    AsyncStorage.setItem.mock.calls,
    [...keychain.values()],
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => state),
    queryClient
      .getMutationCache()
      .getAll()
      .map(({ state }) => state),
  ];
  expect(JSON.stringify(kept)).not.toContain(SECRETS.number);
});
