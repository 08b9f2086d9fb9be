// The server searches the whole inbox by this rule, and the app its offline copy.
import { plainText } from '../common/plain-text';
import { withoutBalances } from '../money/hidden-balance';
import { formatNaira, readAmount } from '../money/naira';
import { totalKobo } from '../money/transaction';
import { nationalPhone, readPhone } from '../people/phone';
import type { Alert } from './api/alerts';

type Searched = Pick<Alert, 'title' | 'body' | 'transaction'>;

/** Commas and stops stay only inside a figure. */
const wordsOf = (text: string): string[] =>
  plainText(text).match(/(?:[\p{L}\p{N}₦]|[,.](?=\d))+/gu) ?? [];

/** An alert's own words, less the balance, which would make every sum seem to be a payment. */
function searchedWords({ title, body, transaction }: Searched): string[] {
  const { name = '', providerName = '', phone = '' } = transaction?.counterparty ?? {};
  const total = transaction ? formatNaira(totalKobo(transaction)) : '';
  const parts = [title, withoutBalances(body), name, providerName, nationalPhone(phone), total];
  return wordsOf(parts.join(' '));
}

function wordTest(term: string): (word: string) => boolean {
  const amount = readAmount(term);
  // A leading zero starts a phone, meter or account number.
  if (!amount.ok || /^0\d/.test(term)) return (word) => word.includes(term);
  return (word) => {
    const figure = word.startsWith('₦') ? readAmount(word) : undefined;
    if (figure) return figure.ok && figure.value === amount.value;
    return word === term || (term.length > 3 && word.length > 9 && word.endsWith(term));
  };
}

/** Every word typed must be found, in any order: an amount exactly, and anything else in part. */
export function alertSearch(typed: string): (alert: Searched) => boolean {
  const phone = readPhone(typed);
  const amount = readAmount(typed);
  const isOneFigure = amount.ok && /\s/.test(typed.trim()) && !/^\s*0/.test(typed);
  const terms = phone.ok
    ? [nationalPhone(phone.value)]
    : wordsOf(isOneFigure ? formatNaira(amount.value) : typed);
  const tests = terms.map(wordTest);
  return (alert) => {
    const words = searchedWords(alert);
    return tests.every((test) => words.some(test));
  };
}
