import { renderHook, waitFor } from '@testing-library/react-native';
import {
  activateKeepAwakeAsync as activate,
  deactivateKeepAwake as deactivate,
} from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { played } from '../../test/audio';
import { claimCreditSound, soundCredit } from '../services/alerts/creditSound';
import { playSound } from './sound';
import { speak } from './speech';
import { useStayAwake } from './stayAwake';

jest.mock('./soundFiles', () => ({ SOUNDS: { moneyIn: 'money in', trouble: 'trouble' } }));

beforeEach(() => void (played.length = 0));

test('a sound plays each time, and on a silenced phone only when asked to', async () => {
  await playSound('moneyIn');
  await playSound('moneyIn', true);
  await playSound('trouble');
  expect(played).toEqual([
    { source: 'money in', evenOnSilent: false },
    { source: 'money in', evenOnSilent: true },
    { source: 'trouble', evenOnSilent: false },
  ]);
});

test('a credit sounds once, whoever hears of it', async () => {
  soundCredit('first');
  soundCredit('first');
  expect(claimCreditSound('first')).toBe(false);
  expect(claimCreditSound('by the system')).toBe(true);
  soundCredit('by the system');
  await playSound('trouble');
  expect(played.map(({ source }) => source)).toEqual(['money in', 'trouble']);
});

test('speech goes to the phone’s voice in English, and a phone with none says so', () => {
  const onFailure = jest.fn();
  speak('Five thousand naira', onFailure);
  const [text, { language, onError }] = Speech.speak.mock.lastCall;
  expect([text, language]).toEqual(['Five thousand naira', 'en']);

  onError(new Error());
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('the screen is held awake, let go while the app is away, and held again', async () => {
  const holds = () => activate.mock.calls.length - deactivate.mock.calls.length;
  const { rerender, unmount } = renderHook(useStayAwake, { initialProps: true });
  expect(holds()).toBe(1);
  rerender(false);
  await waitFor(() => expect(holds()).toBe(0));
  rerender(true);
  expect(holds()).toBe(1);
  unmount();
  await waitFor(() => expect(holds()).toBe(0));
});
