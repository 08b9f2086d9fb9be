export const HIDDEN_BALANCE = '₦ • • • • • •';
export const HIDDEN_AMOUNT = '₦•••';

export const FIGURE = String.raw`-?₦\d+(?:[,.]\d+)*`;

// Alerts are stored as sentences, so a balance is known by the words around it. Names lose their ₦
// before they enter a sentence. A shortfall counts: beside the price, it gives the balance away.
const BEFORE = String.raw`\b(?:balance|has|has only|have|owes?|wallet is|spend the) `;
const AFTER = ' (?:left|that you owe|of it paid what you owed|to use your cards)';
const BALANCE = new RegExp(`(${BEFORE})${FIGURE}|${FIGURE}(?=${AFTER})`, 'gi');

/** One of our sentences, with what moved left in and what remains, or is owed, taken out. */
export const withoutBalances = (text: string): string =>
  text.replace(BALANCE, `$1${HIDDEN_AMOUNT}`);
