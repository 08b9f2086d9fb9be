import { renderHook } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { hideInAppSwitcher, useCaptureBlock } from './screenPrivacy';

beforeEach(() => jest.clearAllMocks());

test('the app switcher is blurred on iOS and blanked for each new window on Android', async () => {
  await hideInAppSwitcher();
  await hideInAppSwitcher();
  expect({
    blurs: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls,
    blocks: ScreenCapture.preventScreenCaptureAsync.mock.calls,
  }).toEqual(
    Platform.OS === 'ios'
      ? { blurs: [[1], [1]], blocks: [] }
      : { blurs: [], blocks: [['window-1'], ['window-2']] },
  );
});

test('each capture block lets go of its own hold and no other', () => {
  const first = renderHook(() => useCaptureBlock());
  renderHook(() => useCaptureBlock());
  renderHook(() => useCaptureBlock(false));
  const holds = ScreenCapture.preventScreenCaptureAsync.mock.calls.flat();
  expect(new Set(holds).size).toBe(2);

  first.unmount();
  expect(ScreenCapture.allowScreenCaptureAsync.mock.calls).toEqual([[holds[0]]]);
});
