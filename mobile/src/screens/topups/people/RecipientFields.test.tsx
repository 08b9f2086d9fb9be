import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { useRecipient } from './useRecipient';
import { isBehindSystemPrompt } from '../../../platform/systemPrompt';
import { queryClient } from '../../../services/client/cache';
import { RecipientFields } from './RecipientFields';

jest.mock('expo-contacts/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  presentContactPickerAsync: jest.fn(),
}));

function Form() {
  return <RecipientFields recipient={useRecipient()} />;
}

const isAndroid = Platform.OS === 'android';

// Only Android's half of the library gives a contact's `name`.
const contactWith = (...phoneNumbers) => ({
  ...(isAndroid && { name: 'Bọ́lá' }),
  firstName: 'Bọ́lá',
  phoneNumbers,
});
const number = () => screen.getByLabelText('Phone number');

async function openPicker({ granted = true, pick = async () => null }) {
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted });
  presentContactPickerAsync.mockReset().mockImplementation(pick);
  render(
    <QueryClientProvider client={queryClient}>
      <Form />
    </QueryClientProvider>,
  );
  fireEvent.changeText(number(), '0802 000 0000');
  await act(async () => fireEvent.press(screen.getByLabelText('Choose from contacts')));
}

afterEach(() => queryClient.clear());

test('one number, though written twice, fills the field and picks its network', async () => {
  await openPicker({
    pick: async () => contactWith({ number: '+234 805 555 0202' }, { number: '0805-555-0202' }),
  });
  expect(number()).toHaveDisplayValue('0805 555 0202');
  expect(screen.getByRole('radio', { name: 'Glo' })).toBeChecked();
  expect(screen.getByText('Bọ́lá')).toBeOnTheScreen();
});

test('several numbers are offered with their labels, without the foreign one', async () => {
  await openPicker({
    pick: async () =>
      contactWith(
        { number: '08035550101', label: 'mobile' },
        { number: '+44 7700 900123', label: 'London' },
        { number: '08055550202', label: 'work' },
      ),
  });
  expect(screen.queryByText('London')).toBeNull();
  fireEvent.press(screen.getByText('work'));
  expect(number()).toHaveDisplayValue('0805 555 0202');
});

test('only Android asks for the address book, and a refusal leaves the number to be typed', async () => {
  await openPicker({ granted: false });
  expect({
    asked: requestPermissionsAsync.mock.calls.length > 0,
    opened: presentContactPickerAsync.mock.calls.length > 0,
    explained: screen.queryByText(/Contacts are off for this app/) !== null,
  }).toEqual({ asked: isAndroid, opened: !isAndroid, explained: isAndroid });
  fireEvent.changeText(number(), '803-555-0101');
  expect(number()).toHaveDisplayValue('0803 555 0101');
});

test.each([
  ['has no mobile number', async () => contactWith({ label: 'home' }), /no Nigerian mobile number/],
  ['cannot be read', () => Promise.reject(new Error('No access')), /Type the number instead/],
])('a contact that %s leaves the typed number', async (_case, pick, note) => {
  await openPicker({ pick });
  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(number()).toHaveDisplayValue('0802 000 0000');
});

test("only Android's picker is exempt from the lock, and only while it is open", async () => {
  let exempt;
  await openPicker({
    pick: async () => {
      exempt = isBehindSystemPrompt();
      return null;
    },
  });
  expect([exempt, isBehindSystemPrompt()]).toEqual([isAndroid, false]);
  expect(number()).toHaveDisplayValue('0802 000 0000');
});
