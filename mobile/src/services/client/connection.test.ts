import NetInfo from '@react-native-community/netinfo';
import { isOnline, noteAnswer, noteNoAnswer } from './connection';

const [[{ reachabilityTest }]] = NetInfo.configure.mock.calls;
const [[report]] = NetInfo.addEventListener.mock.calls;
const A_LONG_WHILE_MS = 60_000;

jest.useFakeTimers();

beforeEach(() => {
  report({ isConnected: true, isInternetReachable: true });
  noteAnswer();
  NetInfo.refresh.mockClear();
});

test('lost calls and a lost check leave the app online, as long as something answers', () => {
  noteNoAnswer();
  noteNoAnswer();
  report({ isConnected: true, isInternetReachable: false });
  expect([isOnline(), NetInfo.refresh.mock.calls.length]).toEqual([true, 1]);
  noteAnswer();
  jest.advanceTimersByTime(A_LONG_WHILE_MS);
  expect(isOnline()).toBe(true);
});

test('silence that lasts means offline, and so does a server that only answers with errors', async () => {
  noteNoAnswer();
  await reachabilityTest({ status: 503 });
  jest.advanceTimersByTime(A_LONG_WHILE_MS);
  expect(isOnline()).toBe(false);
});

test('our server answering means online, even where the system finds no internet', async () => {
  report({ isConnected: true, isInternetReachable: false });
  jest.advanceTimersByTime(A_LONG_WHILE_MS);
  expect(isOnline()).toBe(false);
  await reachabilityTest({ status: 200 });
  expect(isOnline()).toBe(true);
});

test('with no network the app is offline at once, whatever answer was still on its way', () => {
  report({ isConnected: false, isInternetReachable: false });
  expect(isOnline()).toBe(false);
  noteAnswer();
  expect(isOnline()).toBe(false);
});
