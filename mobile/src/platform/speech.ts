// The phone's own voice. The library uses a browser's in the same way.
import * as Speech from 'expo-speech';

/** Speaks after whatever is already being said. `onFailure` means that the phone has no voice. */
export function speak(sentence: string, onFailure?: () => void): void {
  // Android reads the whole tag as a language, so `en-NG` would not be found.
  Speech.speak(sentence, { language: 'en', onError: onFailure });
}

export const stopSpeaking = (): void => void Speech.stop();
