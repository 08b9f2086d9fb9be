import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { fakeServer } from '../../test/fakeServer';
import { queryClient } from '../services/client/cache';
import { showCheckout } from '../stores/checkout';
import { goTo, goToTab, navigationRef } from './routes';
import { SignedIn } from './SignedIn';

jest.mock('./features', () => ({
  FEATURES: jest.requireActual('./features').FEATURES.slice(0, 1),
}));

const attempt = {
  references: ['reference'],
  draft: { purchase: { type: 'airtime' }, amountKobo: 50_000, rows: [] },
};

const handlers = new Set<() => unknown>();
const currentScreen = () => navigationRef.getCurrentRoute()?.name;

/** As Android does: an open modal hears the button, or else the newest handler that wants it. */
async function pressBack() {
  let leavesApp = false;
  await act(async () => {
    const modal = screen.UNSAFE_queryByType(Modal);
    if (modal) modal.props.onRequestClose();
    else leavesApp = ![...handlers].reverse().some((handle) => handle());
  });
  return { leavesApp };
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => void handlers.delete(handler) };
  });
  fakeServer({});
  showCheckout(null);
  render(
    <QueryClientProvider client={queryClient}>
      <SignedIn />
    </QueryClientProvider>,
  );
  await screen.findByText('Wallet balance');
});

describe('the back button', () => {
  it('closes a sheet, then its screen, then returns to Home, and only then leaves', async () => {
    await act(async () => goToTab('Send'));
    await act(async () => goTo('FundWallet'));
    await act(async () => showCheckout({ attempt, options: {} }));
    expect(screen.getByText('Confirm payment')).toBeOnTheScreen();

    for (const expected of ['FundWallet', 'Send', 'Home']) {
      expect(await pressBack()).toEqual({ leavesApp: false });
      expect(currentScreen()).toBe(expected);
      expect(screen.queryByText('Confirm payment')).toBeNull();
    }
    expect(await pressBack()).toEqual({ leavesApp: true });
  });

  it('does not close Confirm while its payment is being sent', async () => {
    await act(async () => showCheckout({ attempt, options: {}, sending: true }));
    await pressBack();
    expect(screen.getByText('Confirm payment')).toBeOnTheScreen();
  });
});
