import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fakeServer } from '../../../test/fakeServer';
import { keychain, secureStore } from '../../../test/keychain';
import { useNoticeStore } from '../../components/feedback/notices';
import { queryClient } from '../../services/client/cache';
import { useSessionStore } from '../../stores/session';
import { BiometricsRow } from './BiometricsRow';

// The line stays up, and only replies are lost.
jest.mock('../../services/client/connection', () => ({
  ...jest.requireActual('../../services/client/connection'),
  noteNoAnswer: () => undefined,
}));

const TURN_ON = 'PUT /devices/current/biometrics';
const TURN_OFF = 'DELETE /devices/current/biometrics';
const toggle = (checked) => screen.findByRole('switch', { checked, disabled: false });

let server;

beforeEach(() => {
  keychain.clear();
  queryClient.clear();
  secureStore.canUseBiometricAuthentication.mockReturnValue(true);
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access' });
  server = fakeServer({
    [TURN_ON]: () => ({ biometricSecret: 'issued-secret' }),
    [TURN_OFF]: () => ({}),
  });
  render(
    <QueryClientProvider client={queryClient}>
      <BiometricsRow kind="fingerprint" />
    </QueryClientProvider>,
  );
});

test('turning biometrics off revokes the secret on the server and erases it here', async () => {
  fireEvent.press(await toggle(false));
  const isOn = await toggle(true);
  expect(keychain.get('biometrics/biometricSecret')).toBe('issued-secret');

  fireEvent.press(isOn);
  await toggle(false);
  expect(server.callsTo(TURN_OFF)).toHaveLength(1);
  expect(keychain.size).toBe(0);
});

test("dismissing the phone's prompt leaves them off on both sides", async () => {
  secureStore.setItemAsync.mockRejectedValueOnce(new Error('Cancelled'));
  fireEvent.press(await toggle(false));
  await waitFor(() => expect(server.callsTo(TURN_OFF)).toHaveLength(1));
  await toggle(false);
  expect(keychain.size).toBe(0);
});

test('with every reply lost, the switch and the secret still end as the server has them', async () => {
  const replies = new Map();
  const loseReply = (body) => (call) => void replies.set(call.key, body);
  server.routes[TURN_ON] = loseReply({ biometricSecret: 'unheard-secret' });
  server.routes[TURN_OFF] = loseReply({});
  server.routes['POST /requests/outcome'] = ({ body }) => ({
    state: 'answered',
    status: 200,
    body: replies.get(body.idempotencyKey),
  });

  fireEvent.press(await toggle(false));
  const isOn = await toggle(true);
  expect(keychain.get('biometrics/biometricSecret')).toBe('unheard-secret');

  fireEvent.press(isOn);
  await toggle(false);
  expect(keychain.size).toBe(0);
  expect(replies.size).toBe(2);
  expect(useNoticeStore.getState().queue).toEqual([]);
});
