import { countOf } from '../common/words';

export const paymentsLocked = (minutesLeft: number): string =>
  `Too many wrong PINs. Payments are locked for ${countOf(minutesLeft, 'minute')}. Wait, or reset the PIN.`;
