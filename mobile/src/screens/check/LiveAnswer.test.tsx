import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fakeServer } from '../../../test/fakeServer';
import { clearNotices, useNoticeStore } from '../../components/feedback/notices';
import { queryClient } from '../../services/client/cache';
import { useSessionStore } from '../../stores/session';
import { HandoverSheet } from './HandoverSheet';
import { LiveAnswer } from './LiveAnswer';
import { useHandovers } from './useHandovers';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const NOW = '2027-01-11T13:30:00.000Z';
const credit = (id, amountKobo) => ({
  id,
  amountKobo,
  senderName: 'Bola',
  senderBank: null,
  createdAt: NOW,
  handover: null,
});
const WHOLE = credit('whole', 500_000);
const marked = (one, by) => () => ({ ...one, handover: { at: NOW, by, note: null } });
const pass = () => act(() => jest.advanceTimersByTimeAsync(100));

let server, onHandedOver;

function Check() {
  const actions = useHandovers(onHandedOver);
  const close = () => actions.open(undefined);
  return (
    <>
      <LiveAnswer text="5000 bola" actions={actions} />
      {actions.opened && (
        <HandoverSheet parts={actions.opened} onChanged={onHandedOver} onClose={close} />
      )}
    </>
  );
}

async function show(fields, routes = {}) {
  const result = { claimedKobo: 500_000, transaction: null, credits: [], fromSender: [] };
  server = fakeServer({
    'POST /alerts/check': () => ({ ...result, checkedAt: NOW, ...fields }),
    ...routes,
  });
  await render(
    <QueryClientProvider client={queryClient}>
      <Check />
    </QueryClientProvider>,
  );
  await pass();
}

async function press(element) {
  await act(async () => fireEvent.press(element));
  await pass();
}

/** An open sheet's button comes last. */
const markHandedOver = () =>
  press(screen.getAllByRole('button', { name: 'Mark handed over' }).at(-1));
const handedOverIds = () => onHandedOver.mock.calls.map(([parts]) => parts.map(({ id }) => id));

beforeEach(() => {
  jest.useFakeTimers();
  onHandedOver = jest.fn();
  clearNotices();
  queryClient.clear();
  useSessionStore.setState({ phase: 'unlocked', accessToken: 'access', refreshToken: 'refresh' });
});

test('an answer from before the lock is not shown after it', async () => {
  await show({ verdict: 'matches', credits: [WHOLE] });
  expect(screen.getByText('Landed')).toBeTruthy();

  await act(async () => useSessionStore.setState({ phase: 'locked' }));
  await pass();
  server.routes['POST /alerts/check'] = () => new Promise(() => {});
  await act(async () => useSessionStore.setState({ phase: 'unlocked' }));
  await pass();
  expect(screen.queryByText('Landed')).toBeNull();
});

async function showTwo(claimedKobo) {
  const [first, second] = [credit('first', 300_000), credit('second', 200_000)];
  await show(
    { verdict: 'not_found', claimedKobo, fromSender: [second, first] },
    {
      'PUT /credits/first/handover': marked(first, 'owner'),
      'PUT /credits/second/handover': marked(second, 'owner'),
    },
  );
}

test('a payment in parts is handed over for whole', async () => {
  await showTwo(500_000);
  await markHandedOver();
  expect(handedOverIds()).toEqual([['second', 'first']]);
});

test.each([
  ['every part of a payment', 500_000, ['first', 'second']],
  ['only its own credit, when they are not one payment', 900_000, ['first']],
])('the sheet of one row marks %s', async (_name, claimedKobo, ids) => {
  await showTwo(claimedKobo);
  await press(screen.getByText('₦3,000'));
  await fireEvent.changeText(screen.getByPlaceholderText('Two bags of rice'), 'Rice');
  await markHandedOver();
  expect(handedOverIds()).toEqual([ids]);
  for (const id of ids)
    expect(server.callsTo(`PUT /credits/${id}/handover`)).toMatchObject([
      { body: { note: 'Rice' } },
    ]);
});

test('the owner is stopped when the assistant marked it first', async () => {
  await show(
    { verdict: 'matches', credits: [WHOLE] },
    { 'PUT /credits/whole/handover': marked(WHOLE, 'assistant') },
  );
  await markHandedOver();
  expect(onHandedOver).not.toHaveBeenCalled();
  expect(useNoticeStore.getState().queue).toMatchObject([{ title: 'Do not hand over again' }]);
});
