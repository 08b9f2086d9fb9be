import { withoutInvisibles } from '@money-transfer/core/common/reading';

// Hausa's hooked letters have no decomposition.
const UNHOOKED: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y', ǝ: 'e' };

/** Lower case, with no tone marks, apostrophes or blank lines, and one kind of space and dash. */
export const plainText = (text: string): string =>
  withoutInvisibles(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘ʼ]/gu, '')
    .replace(/[ɓɗƙƴǝ]/g, (letter) => UNHOOKED[letter] ?? letter)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .trim();
