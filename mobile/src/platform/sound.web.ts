import { Asset } from 'expo-asset';
import { SOUNDS, type SoundName } from './soundFiles';

/** A browser has no silent switch. */
export const allowOnSilent = async (): Promise<void> => {};

/** A browser refuses until the page has been tapped. */
export const playSound = (name: SoundName): Promise<void> =>
  new Audio(Asset.fromModule(SOUNDS[name]).uri).play();
