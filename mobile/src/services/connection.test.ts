import NetInfo from '@react-native-community/netinfo';
import { isOnline } from './connection';

const [[{ reachabilityTest }]] = NetInfo.configure.mock.calls;
const [[report]] = NetInfo.addEventListener.mock.calls;

test('our server answering means online, even where the system finds no internet', async () => {
  report({ isConnected: true, isInternetReachable: false });
  expect(isOnline()).toBe(false);
  await reachabilityTest({ status: 200 });
  expect(isOnline()).toBe(true);
});

test('a check under way changes nothing, and a server error means offline', async () => {
  await reachabilityTest({ status: 503 });
  report({ isConnected: true, isInternetReachable: null });
  expect(isOnline()).toBe(false);
});
