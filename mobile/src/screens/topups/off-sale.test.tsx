import { act, render, screen } from '@testing-library/react-native';
import { useBusiness } from '../../stores/business';
import { HomePeople } from './people/HomePeople';

jest.mock('../../hooks/topups/usePeople', () => ({ usePeople: () => ({ people: [] }) }));
jest.mock('../../hooks/topups/useRoutines', () => ({ useRoutines: () => ({}), isDue: Boolean }));
jest.mock('../../hooks/topups/useSavedNumbers', () => ({ useSavedNumbers: () => ({}) }));
jest.mock('../../hooks/topups/useTopUps', () => ({
  useHabits: () => ({}),
  useKnownBundles: () => [],
  useSavedTopUps: () => ({}),
}));
jest.mock('./useBuyTopUp', () => ({ useBuyTopUp: () => jest.fn() }));

test('Home leads to People only while airtime or data is on sale', async () => {
  render(<HomePeople />);
  await act(() => useBusiness.setState({ onSale: ['data'] }));
  expect(screen.getByText('People and routines')).toBeOnTheScreen();
  await act(() => useBusiness.setState({ onSale: ['transfer'] }));
  expect(screen.toJSON()).toBeNull();
});
