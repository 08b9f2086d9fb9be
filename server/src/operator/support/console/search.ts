import { readPhone } from '@money-transfer/core/people/phone';
import {
  accept,
  reject,
  withoutInvisibles,
  type Reading,
} from '@money-transfer/core/common/reading';

export interface Search {
  phone?: string;
  reference?: string;
}

const REFERENCE = /^[\da-z][\da-z:_-]{7,127}$/;
const LOOKS_LIKE_PHONE = /^[\d\s()+.-]+$/;

/** Reads a phone number as people type it, or the start of a reference. */
export function readSearch(typed: string): Reading<Search> {
  const phone = readPhone(typed);
  if (phone.ok) return accept({ phone: phone.value });

  const text = withoutInvisibles(typed).trim().toLowerCase();
  // A short reference may happen to be all digits.
  if (REFERENCE.test(text)) return accept({ reference: text });
  return LOOKS_LIKE_PHONE.test(text)
    ? phone
    : reject('Enter a phone number, or at least the first 8 characters of a reference.');
}
