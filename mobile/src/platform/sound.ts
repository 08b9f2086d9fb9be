import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { SOUNDS, type SoundName } from './soundFiles';

const players: Partial<Record<SoundName, AudioPlayer>> = {};

/** Holds until the next sound. On iOS it governs speech too. */
export const allowOnSilent = (playsInSilentMode: boolean): Promise<void> =>
  setAudioModeAsync({ playsInSilentMode, interruptionMode: 'mixWithOthers' });

/** A phone that is on silent stays so, unless `evenOnSilent`. */
export async function playSound(name: SoundName, evenOnSilent: boolean = false): Promise<void> {
  await allowOnSilent(evenOnSilent);
  // Otherwise iOS ends the audio session with the sound, and cuts off any speech.
  const player = (players[name] ??= createAudioPlayer(SOUNDS[name], {
    keepAudioSessionActive: true,
  }));
  await player.seekTo(0);
  player.play();
}
