import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosHeaders } from 'axios';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fakeServer } from '../../../test/fakeServer';
import { eraseSharedFiles } from '../../platform/sharedFiles';
import { queryClient } from '../../services/client/cache';
import { http } from '../../services/client/transport';
import { useSessionStore } from '../../stores/session';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Statement } from './Statement';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers({ now: new Date('2027-03-10T09:00:00+01:00') });

const CSV = 'Date,Description\r\n2027-03-01,From Ṣadé\r\n';
const PRINTABLE = {
  holder: 'Ada <i>Okafor</i>',
  account: 'Wallet',
  from: '2027-03-01',
  to: '2027-03-10',
  openingKobo: 0,
  inKobo: 123_450,
  outKobo: 0,
  closingKobo: 123_450,
  lines: [
    {
      at: '2027-03-02T08:00:00Z',
      description: 'From <b>Ṣadé</b>',
      reference: 'ref',
      status: 'successful',
      changeKobo: 123_450,
      feeKobo: 0,
      stampDutyKobo: 0,
      balanceKobo: 123_450,
    },
  ],
};

function open(routes) {
  fakeServer(routes);
  const answer = http.defaults.adapter;
  http.defaults.adapter = async (config) => ({
    ...(await answer(config)),
    headers: new AxiosHeaders({ 'content-type': 'text/csv' }),
  });
  useSessionStore.setState({ accessToken: 'access', phase: 'unlocked' });
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <Statement route={{}} />
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

it('shares a CSV file that starts with its byte order mark, and is erased later', async () => {
  open({ 'GET /statement': () => CSV });
  await press('Save CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect([uri, mimeType]).toEqual([
    'file:///mock/cache/shared/Statement-2027-03-01-to-2027-03-10.csv',
    'text/csv',
  ]);
  expect(Buffer.from(await new File(uri).bytes()).toString()).toBe(`\ufeff${CSV}`);
  eraseSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

it('shares a PDF whose words stay text', async () => {
  const printed = new File('file:///mock/cache/printed.pdf');
  printed.create({ overwrite: true });
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  open({ 'GET /statement/printable': () => PRINTABLE });
  await press('Save PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(shareAsync.mock.calls[0][0]).toMatch(/Statement-2027-03-01-to-2027-03-10\.pdf$/);
  const [[{ html }]] = printToFileAsync.mock.calls;
  expect(html).toMatch(/Closing balance<\/dt><dd>₦1,234\.50.*From &#60;b&#62;Ṣadé/s);
  expect(html).not.toMatch(/<[bi]>/);
});

it('shares nothing that arrives after the app has locked', async () => {
  open({
    'GET /statement': () => {
      useSessionStore.setState({ accessToken: null });
      return CSV;
    },
  });
  await press('Save CSV');
  expect(await screen.findByText('Unlock the app and try again.')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
