import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Sheet } from './Sheet';

jest.unmock('./useMustRead');

const FRAME_HEIGHT = 100;
const button = (name) => screen.queryByRole('button', { name });

/** The sheet measures its warnings, and then the frame through which they are seen. */
async function layOut(warningsHeight) {
  for (const height of [warningsHeight, FRAME_HEIGHT])
    View.prototype.measure.mockImplementationOnce((report) => report(0, 0, 320, height));
  await act(async () => fireEvent(screen.getByText('Careful'), 'layout'));
}

beforeEach(() => {
  const footer = <Button label="Pay" onPress={jest.fn()} />;
  render(
    <Sheet
      visible
      title="Confirm"
      onClose={jest.fn()}
      warnings={<Text>Careful</Text>}
      footer={footer}
    >
      <Text>Details</Text>
    </Sheet>,
  );
});

test('the footer is out of reach until the warnings are known to fit', async () => {
  expect(button('Pay')).toBeNull();
  await layOut(80);
  expect(button('Pay')).toBeOnTheScreen();
});

test('a warning that takes the place of a longer one has to be read too', async () => {
  await layOut(170);
  fireEvent.press(button('Read on'));
  fireEvent.press(button('I understand'));
  await layOut(0);
  expect(button('Pay')).toBeOnTheScreen();

  await layOut(150);
  expect(button('Pay')).toBeNull();
  expect(button('Read on')).toBeOnTheScreen();
});
