import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { Button } from '../basics/Button';
import { Page } from './Page';
import { Sheet } from './Sheet';
import { TextField } from '../forms/TextField';

const WINDOW_HEIGHT = 568;
const KEYBOARD_HEIGHT = 260;

const footer = <Button label="Save" onPress={jest.fn()} />;
const field = <TextField label="Name" />;
const FRAMES = {
  page: <Page footer={footer}>{field}</Page>,
  sheet: (
    <Sheet visible title="Person" onClose={jest.fn()} footer={footer}>
      {field}
    </Sheet>
  ),
};

const layOut = (element, height) =>
  act(async () =>
    fireEvent(element, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { x: 0, y: 0, width: 320, height } },
    }),
  );

function openKeyboard() {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  return act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

/** The nearest view around the footer's button that watches its own size. */
function frameOfButton() {
  let view = screen.getByRole('button', { name: 'Save' }).parent;
  while (typeof view.type !== 'string' || !view.props.onLayout) view = view.parent;
  return view;
}

/** Shrinks the scrolling area around a focused field, and says where it scrolled to. */
async function shrinkAround(fieldTop) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, found) => found(0, fieldTop, 288, 52) } as never);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.instance.scrollTo.mockClear();
  await layOut(scroller, 430);
  await layOut(scroller, 170);
  return scroller.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

describe.each(['page', 'sheet'])('when the keyboard opens over a %s', (name) => {
  beforeEach(async () => {
    render(FRAMES[name]);
    await screen.findByText('Save');
  });

  it('lifts the button above it', async () => {
    await layOut(frameOfButton(), WINDOW_HEIGHT);
    await openKeyboard();
    await waitFor(() => expect(frameOfButton()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT }));
  });

  it('scrolls a low field back into view', async () => {
    const [offset] = await shrinkAround(350);
    expect(offset).toBeLessThanOrEqual(350);
    expect(offset + 170).toBeGreaterThan(350 + 52);
  });

  it('leaves a high field where it is', async () => {
    expect(await shrinkAround(40)).toEqual([]);
  });
});
