// Made by `npm run sounds`.
import moneyIn from '../../assets/sounds/money_in.wav';
import trouble from '../../assets/sounds/trouble.wav';

export const SOUNDS = { moneyIn, trouble };

export type SoundName = keyof typeof SOUNDS;
