import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fakeServer, refusal } from '../../../test/fakeServer';
import { queryClient } from '../../services/client/cache';
import { newAttempt } from '../../services/pay/payments';
import { showCheckout } from '../../stores/checkout';
import { useSessionStore } from '../../stores/session';
import { Confirm } from './Confirm';

jest.mock('../../hooks/home/useOverview', () => ({ useOverview: () => ({}) }));
jest.mock('../../navigation/feature', () => ({ Slot: () => null }));
jest.mock('./UnansweredWarning', () => ({ UnansweredWarning: () => null }));

jest.mock('../../services/client/connection', () => ({
  ...jest.requireActual('../../services/client/connection'),
  noteNoAnswer: () => undefined,
}));

const BEHIND = { type: 'airtime', network: 'mtn', minutes: 4, refused: false };

const open = (phone) =>
  showCheckout({
    attempt: newAttempt({
      rows: [],
      amountKobo: 10_000,
      purchase: { type: 'airtime', network: 'mtn', phone, amountKobo: 10_000 },
    }),
    options: {},
  });

const pass = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function typePin() {
  for (const name of '7391') await act(() => fireEvent.press(screen.getByRole('button', { name })));
  await pass(100);
}

/** The PIN is typed while the delays are still on their way. */
async function typeEarly() {
  let resolve;
  const delays = new Promise((given) => (resolve = given));
  const server = fakeServer({
    'GET /payments/delays': () => delays,
    'POST /payments': () => refusal(422, 'wrong_pin'),
  });
  open('+2348035550102');
  render(
    <QueryClientProvider client={queryClient}>
      <Confirm />
    </QueryClientProvider>,
  );
  await typePin();
  return {
    payments: () => server.callsTo('POST /payments'),
    answer: (reply) => (resolve(reply), pass(100)),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'token' });
});
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test('a PIN typed before the warning of a delay pays nothing, and the next one does', async () => {
  const { payments, answer } = await typeEarly();
  await answer({ items: [BEHIND] });
  expect(screen.getByText(/running behind/)).toBeOnTheScreen();
  expect(payments()).toEqual([]);

  await typePin();
  expect(payments()).toHaveLength(1);
});

test.each([
  ['there is no delay', { items: [] }],
  ['the delays cannot be read', undefined],
])('an early PIN pays once %s', async (_when, reply) => {
  const { payments, answer } = await typeEarly();
  await answer(reply);
  expect(payments()).toHaveLength(1);
});

test('an early PIN waits no longer than five seconds', async () => {
  const { payments } = await typeEarly();
  expect(payments()).toEqual([]);
  await pass(5_000);
  expect(payments()).toHaveLength(1);
});

test('an early PIN never pays for another sheet', async () => {
  const { payments, answer } = await typeEarly();
  await act(() => open('+2348035550103'));
  await answer({ items: [] });
  expect(payments()).toEqual([]);
});
