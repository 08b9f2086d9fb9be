import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { useEntrance, useReplay } from './motion';

let timing;
beforeEach(() => (timing = jest.spyOn(Animated, 'timing').mockReturnValue({ start: jest.fn() })));
afterEach(() => timing.mockRestore());

const wantLessMotion = (wanted) =>
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(wanted);

test('with less motion, an entrance is at its end and nothing is animated', async () => {
  wantLessMotion(true);
  const { result } = renderHook(() => useEntrance());
  await act(async () => undefined);
  expect(result.current.toJSON()).toBe(1);
  expect(timing).not.toHaveBeenCalled();
});

test('a balance swells when it changes, and not when it loads', async () => {
  wantLessMotion(false);
  const { rerender } = renderHook((kobo) => useReplay(kobo, 600), { initialProps: undefined });
  for (const [kobo, runs] of [
    [500, 0],
    [500, 0],
    [700, 1],
  ]) {
    await act(async () => rerender(kobo));
    expect(timing).toHaveBeenCalledTimes(runs);
  }
});
