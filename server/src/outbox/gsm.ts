export const SEGMENT_LENGTH = 160;

// Hausa's hooked letters and typographic marks have no decomposition to fall back on.
const LOOKALIKES: Record<string, string> = {
  ...{ ɓ: 'b', Ɓ: 'B', ɗ: 'd', Ɗ: 'D', ƙ: 'k', Ƙ: 'K', ƴ: 'y', Ƴ: 'Y', ǝ: 'e', Ǝ: 'E' },
  ...{ '₦': 'NGN', '“': '"', '”': '"', '‘': "'", '’': "'", ʼ: "'", '–': '-', '—': '-', '•': '*' },
};

/** Keeps only what costs one character in GSM-7: anything else cuts a segment from 160 to 70. */
export const toGsm = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(
      /[^ -Z_a-z]/gu,
      (character) => LOOKALIKES[character] ?? (/\s/.test(character) ? ' ' : ''),
    )
    .replace(/ {2,}/g, ' ');

export const clip = (text: string, maxLength: number): string =>
  text.length <= maxLength ? text : `${text.slice(0, Math.max(0, maxLength - 2)).trimEnd()}..`;

/** The SMS of an alert that is not about a transaction's status. */
export const plainSms = (title: string, body: string): string =>
  clip(toGsm(`${title}: ${body}`), SEGMENT_LENGTH);

export const withoutSmsAmounts = (text: string): string =>
  text.replace(/NGN\d+(?:[,.]\d+)*/g, '***');

/** A transaction's SMS opens with what moved. Any later figure may be a balance. */
export const withOpeningAmountOnly = (text: string): string =>
  text.replace(/ .*/, withoutSmsAmounts);
