import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { fakeServer, refusal } from '../test/fakeServer';
import { App } from './App';
import { usePayment } from './hooks/pay/usePayment';
import { queryClient } from './services/client/cache';
import { signOut } from './services/auth/signOut';
import { vault } from './services/auth/vault';
import { showCheckout } from './stores/checkout';
import { useSessionStore } from './stores/session';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
// The wallet's own screens are tested alone, whatever else is plugged in.
jest.mock('./navigation/features', () => ({
  FEATURES: jest.requireActual('./navigation/features').FEATURES.slice(0, 1),
}));

const POWER = {
  id: 'power',
  reference: 'ref-power',
  type: 'electricity',
  direction: 'out',
  status: 'successful',
  amountKobo: 100_000,
  feeKobo: 0,
  counterparty: { name: 'Ṣadé <b>Ọláwálé</b>', meterNumber: '04123456789' },
  detail: {},
  balanceAfterKobo: 400_000,
  parentId: null,
  createdAt: '2027-01-05T23:30:00Z',
  updatedAt: '2027-01-05T23:30:02Z',
};
const DRAFT = {
  purchase: { type: 'data', productId: 'bundle', phone: '+2348031234567' },
  amountKobo: 50_000,
  rows: [{ label: 'Recipient', value: '0803 123 4567' }],
};

const overview = (balanceKobo, ledgerVersion) => ({
  user: { firstName: 'Ada' },
  wallet: {
    balanceKobo,
    ledgerVersion,
    accountName: 'Ada Okafor',
    virtualAccountNumber: '0123456789',
    virtualBankName: 'Sandbox Bank',
  },
  recent: [POWER],
});

let server;

const press = async (name) =>
  void fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const pull = () =>
  act(async () => screen.getByTestId('page-scroll').props.refreshControl.props.onRefresh());
const pullEnded = () =>
  waitFor(() =>
    expect(screen.getByTestId('page-scroll').props.refreshControl.props.refreshing).toBe(false),
  );
const pay = (draft, options?) => act(async () => usePayment(options)(draft));

async function enterPin(pin) {
  for (const digit of pin) await press(digit);
}

async function launch(routes = {}) {
  server = fakeServer({
    'POST /auth/lock': () => ({}),
    'POST /auth/signout': () => ({}),
    'POST /auth/unlock': () => ({ accessToken: 'access', refreshToken: 'next', feedToken: 'feed' }),
    'GET /overview': () => overview(400_000, 2),
    'GET /transactions/power': () => ({ ...POWER, detail: { token: '12345678901234567890' } }),
    ...routes,
  });
  await AsyncStorage.clear();
  await AsyncStorage.setItem('device.installed', 'true');
  await vault.write('session', {
    resumeAt: 'locked',
    phone: '+2348031234567',
    refreshToken: 'first',
  });
  useSessionStore.setState(useSessionStore.getInitialState());
  showCheckout(null);
  queryClient.clear();
  render(<App />);
  await enterPin('2580');
  await screen.findByText('Wallet balance');
}

// Polls, notices and the cache's writer all keep timers, which would outlive the tests.
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe('Home', () => {
  it('fetches a new balance on a pull, and never goes back to an older one', async () => {
    await launch();
    await screen.findByText('₦4,000.00');

    server.routes['GET /overview'] = () => overview(900_000, 4);
    await pull();
    await screen.findByText('₦9,000.00');

    const overtaken = jest.fn(() => overview(650_000, 3));
    server.routes['GET /overview'] = overtaken;
    await pull();
    await pullEnded();
    expect(overtaken).toHaveBeenCalled();
    expect(screen.getByTestId('balance')).toHaveTextContent('₦9,000.00');
  });

  it('shows no figure when the balance could not be fetched', async () => {
    await launch({ 'GET /overview': () => refusal(429, 'too_fast') });
    await screen.findByText('Refused: too_fast.');
    expect(screen.getByTestId('balance')).toHaveTextContent('—');
  });

  it('hands the account details to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launch();
    await press('Fund wallet');
    await press('Share account details');
    expect(share).toHaveBeenCalledWith({ message: 'Ada Okafor\n0123456789\nSandbox Bank' });
  });
});

describe('a receipt', () => {
  const sharedFile = () => new File(shareAsync.mock.calls[0][0]);
  function temporary(name) {
    const file = new File(`file:///mock/cache/${name}`);
    file.create({ overwrite: true });
    return file.uri;
  }

  beforeEach(async () => {
    await launch();
    await press(/^Electricity for/);
    await screen.findByText('1234 5678 9012 3456 7890');
  });

  it('is shared as a picture file', async () => {
    const uri = temporary('a.png');
    captureRef.mockResolvedValue(Platform.OS === 'ios' ? uri.replace('file://', '') : uri);
    await press('Share image');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///mock/cache/shared/Receipt-ref-power.png',
        expect.objectContaining({ mimeType: 'image/png' }),
      ),
    );
  });

  it('is saved as a PDF with its token, its text as text, and no balance', async () => {
    printToFileAsync.mockResolvedValue({ uri: temporary('a.pdf') });
    await press('Save PDF');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///mock/cache/shared/Receipt-ref-power.pdf',
        expect.objectContaining({ mimeType: 'application/pdf' }),
      ),
    );
    const [[{ html }]] = printToFileAsync.mock.calls;
    expect(html).toContain('₦1,000.00');
    expect(html).toContain('Ada Okafor');
    expect(html).toContain('1234 5678 9012 3456 7890');
    expect(html).toContain('Ṣadé &#60;b&#62;Ọláwálé');
    expect(html).not.toContain('4,000');
  });

  it('leaves no file with its token behind once the user signs out', async () => {
    const uri = temporary('a.pdf');
    printToFileAsync.mockResolvedValue({ uri });
    await press('Save PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect([new File(uri).exists, sharedFile().exists]).toEqual([false, true]);
    await act(() => signOut());
    expect(sharedFile().exists).toBe(false);
  });

  it('says so when the file could not be made', async () => {
    printToFileAsync.mockRejectedValue(new Error('No space left'));
    await press('Save PDF');
    expect(await screen.findByText('The PDF could not be made')).toBeOnTheScreen();
  });
});

describe('Confirm', () => {
  it('asks again for a changed price, and sends the new total under the same reference', async () => {
    await launch({ 'POST /payments': () => refusal(409, 'price_changed', { totalKobo: 60_000 }) });
    await pay(DRAFT);
    await enterPin('7391');
    await screen.findByText(/It was ₦500.00 and is now ₦600.00/);
    expect(screen.queryByLabelText('7')).toBeNull();
    fireEvent.press(screen.getByText('Accept ₦600.00'));

    server.routes['POST /payments'] = () => POWER;
    await enterPin('7391');
    await screen.findByText('Payment successful');
    const [first, second] = server.callsTo('POST /payments').map(({ body }) => body);
    expect(second).toEqual({ ...first, expectedTotalKobo: 60_000 });
  });

  it('gives a refusal that names a field back to the form', async () => {
    const onRefused = jest.fn();
    await launch({
      'POST /payments': () => refusal(422, 'amount_not_allowed', { field: 'amountKobo' }),
    });
    await pay(DRAFT, { onRefused });
    await enterPin('7391');
    await waitFor(() =>
      expect(onRefused).toHaveBeenCalledWith(expect.objectContaining({ field: 'amountKobo' })),
    );
    expect(screen.queryByText('Confirm payment')).toBeNull();
  });

  it('sends a list under one PIN, and reports each line', async () => {
    const refunded = { ...POWER, id: 'refunded', status: 'reversed', amountKobo: 20_000 };
    await launch({
      'POST /payments/batch': () => ({ items: [POWER, refunded] }),
      'GET /transactions/refunded': () => refunded,
    });
    await pay({ lines: [DRAFT.purchase, DRAFT.purchase], amountKobo: 120_000, rows: [] });
    await enterPin('7391');
    await screen.findByText('1 of 2 delivered');
    expect(screen.getByText('₦200.00 is back in your wallet.')).toBeOnTheScreen();
    const [{ body }] = server.callsTo('POST /payments/batch');
    expect(new Set(body.lines.map(({ reference }) => reference)).size).toBe(2);
  });
});
