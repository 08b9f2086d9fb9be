import { accept, reject, withoutSeparators, type Reading } from '../common/reading';

// Any 07, 08 or 09 number passes: new prefixes appear before any table lists them.
const NIGERIAN_MOBILE = /^(?:\+?234|00234|009234)?0?([789]\d{9})$/;

/** Reads a Nigerian mobile number, however it was typed or pasted, into its +234 form. */
export function readPhone(typed: string): Reading<string> {
  const bare = withoutSeparators(typed).replace(/^tel:/i, '');
  if (bare === '') return reject('Enter a phone number.');

  const subscriber = NIGERIAN_MOBILE.exec(bare)?.[1];
  if (subscriber) return accept(`+234${subscriber}`);
  if (/^\+(?!234)\d/.test(bare)) return reject('Only Nigerian numbers (+234) work here.');
  return reject('Enter an 11-digit mobile number, like 0803 123 4567.');
}

/** "+2348031234567" is "08031234567". */
export const nationalPhone = (phone: string): string => phone.replace(/^\+234/, '0');

/** "+2348031234567" is "0803 123 4567". */
export const formatPhone = (phone: string): string =>
  nationalPhone(phone).replace(/^(\d{4})(\d{3})(\d{4})$/, '$1 $2 $3');
