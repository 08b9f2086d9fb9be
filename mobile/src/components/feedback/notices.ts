import Toast from 'react-native-toast-message';
import type { Tone } from '../../theme/palette';

type Notify = (title: string, message?: string, onPress?: () => void) => void;

const GLANCE_MS = 2_500;
const READING_MS = 4_000;

const notifier =
  (tone: Tone): Notify =>
  (title, message, onPress) =>
    Toast.show({
      type: 'notice',
      text1: title,
      text2: message,
      props: { tone },
      visibilityTime: message ? READING_MS : GLANCE_MS,
      onPress: () => {
        Toast.hide();
        onPress?.();
      },
    });

/** A banner at the top of the screen, which leaves by itself. */
export const notify = {
  success: notifier('positive'),
  info: notifier('brand'),
  warning: notifier('waiting'),
  error: notifier('negative'),
};
