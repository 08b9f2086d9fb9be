import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { SOUNDS, type SoundName } from './soundFiles';

const players: Partial<Record<SoundName, AudioPlayer>> = {};

/** A phone that is on silent stays so, unless `evenOnSilent`. On iOS, speech then follows suit. */
export async function playSound(name: SoundName, evenOnSilent: boolean = false): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: evenOnSilent, interruptionMode: 'mixWithOthers' });
  // Otherwise iOS ends the audio session with the sound, and cuts off any speech.
  const player = (players[name] ??= createAudioPlayer(SOUNDS[name], {
    keepAudioSessionActive: true,
  }));
  await player.seekTo(0);
  player.play();
}
