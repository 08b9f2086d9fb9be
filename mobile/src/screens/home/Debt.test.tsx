import { act, render, screen } from '@testing-library/react-native';
import { useAppearanceStore } from '../../theme/appearance';
import { Debt } from './Debt';

jest.mock('../../hooks/home/useOverview', () => ({
  useOverview: () => ({ data: { wallet: { debtKobo: 123_400 } } }),
}));

test('what the wallet owes is hidden with its balance', async () => {
  render(<Debt />);
  expect(screen.getByText(/^You owe ₦1,234.00 after/)).toBeOnTheScreen();
  await act(() => useAppearanceStore.setState({ balanceHidden: true }));
  expect(screen.getByText(/^You owe ₦••• after/)).toBeOnTheScreen();
});
