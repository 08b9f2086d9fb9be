import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../../test/fakeServer';
import { queryClient } from '../../services/client/cache';
import { showCheckout, useCheckoutStore } from '../../stores/checkout';
import { useSessionStore } from '../../stores/session';
import { useDraftList } from '../../stores/top-up-list';
import { submitCheckout } from '../pay/submit-checkout';
import { useListCheckout } from './lists/useListCheckout';
import { useTurnCheckout } from './routines/useTurnCheckout';
import { TopUpWarnings } from './TopUpWarnings';
import { useBuyTopUp } from './useBuyTopUp';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ isFocused: () => true }),
}));
jest.mock('../../hooks/topups/useSavedNumbers', () => ({
  useSavedNumbers: () => ({ saved: new Map(), nameOf: () => 'Mum', labelOf: () => 'Mum' }),
}));
jest.mock('../../services/home/business', () => ({ refreshBusiness: jest.fn() }));
jest.mock('./NetworkTrouble', () => ({ NetworkTrouble: () => null }));

const TERMS = { allowanceMb: 2048, validityHours: 720, restrictions: [], bonuses: [] };
const PRICED = { ...TERMS, priceKobo: 150_000 };
const topUp = (change = {}) => ({
  phone: '+2348035550101',
  network: 'mtn',
  amountKobo: 150_000,
  bundle: { id: 'plan', provider: 'mtn', active: true, ...PRICED, ...change },
});
const SHRUNK = topUp({ allowanceMb: 1024 });
const changed = (field) => () => refusal(409, 'bundle_changed', { field });

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const checkout = () => useCheckoutStore.getState().checkout;
const enterPin = () => act(() => submitCheckout('7391'));
const accept = () => showCheckout({ ...checkout(), change: undefined });

async function buy(line) {
  const { result } = renderHook(useBuyTopUp, { wrapper });
  await act(async () => result.current(line));
}

beforeEach(() => useSessionStore.setState({ phase: 'unlocked', accessToken: 'token' }));
afterEach(() => {
  showCheckout(null);
  queryClient.clear();
});

test('a bundle that shrank is shown again, and then sent on its new terms', async () => {
  const server = fakeServer({
    'POST /payments': changed('productId'),
    'POST /top-ups/quote': () => ({ items: [SHRUNK] }),
  });
  await buy(topUp());
  await enterPin();
  await waitFor(() => expect(checkout()?.change.message).toMatch('It is now 1 GB, 30 days.'));

  server.routes['POST /payments'] = () => refusal(422, 'wrong_pin');
  accept();
  await enterPin();
  expect(server.callsTo('POST /payments').map(({ body }) => body.expectedBundle)).toEqual([
    PRICED,
    { ...PRICED, allowanceMb: 1024 },
  ]);
});

test('once a new total is accepted, the terms are sent without the old price', async () => {
  const server = fakeServer({
    'POST /payments': () => refusal(409, 'price_changed', { totalKobo: 165_000 }),
  });
  await buy(topUp());
  await enterPin();
  accept();
  await enterPin();
  const { expectedTotalKobo, expectedBundle } = server.callsTo('POST /payments')[1].body;
  expect([expectedTotalKobo, expectedBundle]).toEqual([165_000, TERMS]);
});

test('a list sends its terms, and is priced afresh when they have changed', async () => {
  const server = fakeServer({
    'POST /payments/batch': changed('lines.0.productId'),
    'POST /top-ups/quote': () => ({ items: [SHRUNK] }),
  });
  useDraftList.setState({ lines: [topUp()] });
  const { result } = renderHook(useListCheckout, { wrapper });
  await act(async () => result.current.confirm());
  await enterPin();
  await waitFor(() => expect(result.current.lines).toEqual([SHRUNK]));
  expect(server.callsTo('POST /payments/batch')[0].body.lines[0].expectedBundle).toEqual(PRICED);
});

test("a routine's turn sends its terms, and asks again when they have changed", async () => {
  const due = (line) => () => ({
    items: [{ id: 'family', totalKobo: 150_000, lines: [{ ...line, reference: 'turn' }] }],
  });
  const server = fakeServer({
    'POST /payments/batch': changed('lines.0.productId'),
    'GET /top-ups/routines': due(topUp()),
  });
  const { result } = renderHook(() => useTurnCheckout('family'), { wrapper });
  await act(() => result.current.confirm());
  server.routes['GET /top-ups/routines'] = due(SHRUNK);
  await enterPin();
  await waitFor(() => expect(checkout()?.change).toBeDefined());
  expect(checkout().attempt.draft.rows[0].value).toMatch('1 GB, 30 days');
  expect(server.callsTo('POST /payments/batch')[0].body.lines[0].expectedBundle).toEqual(PRICED);
});

test("Confirm warns of a router plan that the phone's catalogue does not know as one", async () => {
  fakeServer({ 'GET /top-ups/habits': () => ({ asOf: '2027-01-11T08:00:00Z', recent: [] }) });
  queryClient.setQueryData(['bundles'], [topUp().bundle]);
  await buy(topUp({ restrictions: ['router'] }));
  render(<TopUpWarnings draft={checkout().attempt.draft} />, { wrapper });
  expect(await screen.findByText(/This plan is for routers only/)).toBeOnTheScreen();
});
