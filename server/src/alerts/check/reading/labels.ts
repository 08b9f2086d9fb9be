// What the words around a figure say that it is.

export type Label = 'amount' | 'payment' | 'total' | 'fee' | 'available' | 'aside' | 'code';

const FEE = String.raw`fees?|charges?|chgs?|charged|commission|comm?|vat|tax|levy|emtl|stamp(?: duty)?|duty|cost|sms`;
const BALANCE = String.raw`bal|balance|owes?|limit|remaining|left(?! your| my)|outstanding|cleared`;
const REWARD = String.raw`cash ?back|bonus|rewards?|discount|(?:palm)?points?|coupons?|vouchers?|interest|loans?|airtime(?: sent)?`;
const MOVED = String.raw`sent|paid|received|recieved|credited|debited|transferr?ed|deposited|cr|dr`;
const CODE = String.raw`no|number|num|id|ref|reference|code|acct?|a/?c|account|ending(?: in)?|rrn|stan|tid|terminal|order|invoice|inv|otp|pin|tel|phone|call|dial|help|rc|branch|shop|plot|stall|block|flat|room|table|size`;

/** Words that may stand between a label and its figure. */
const FILLER =
  /(?:[\s:=*_|()[\]+>-]|\b(?:is|na|was|of|now|with|you|u|me|am|a|an|the|sum|amount|amt|earned|used|ngn|naira)\b|₦)*$/;

const endingIn = (words: string): RegExp => new RegExp(String.raw`(?:^|[^a-z])(?:${words})$`);
const openingWith = (words: string): RegExp =>
  new RegExp(
    String.raw`^[ *_(]*(?:(?:only|has|have|been|was|is|just|successfully|don|as|in|transfer(?= (?:${FEE}))|bank|service) )*(?:${words})\b(?! ?:)`,
  );

/** The first that fits counts, so "total fee" is a fee and "total paid" a total. */
const LEADING: [Label, RegExp][] = [
  ['payment', endingIn(String.raw`(?:${MOVED}) (?:the|your|my) balance`)],
  [
    'available',
    endingIn(String.raw`(?:avail|available|avl|av|cleared) ?(?:bal|balance)|available`),
  ],
  [
    'aside',
    endingIn(
      String.raw`(?:${BALANCE})(?: (?:after|before)(?: [a-z]+)?)?|${REWARD}|up ?to|as low as|no be|not|instead`,
    ),
  ],
  ['fee', endingIn(FEE)],
  [
    'total',
    endingIn(
      String.raw`total(?: amount| amt)?(?: debit| deducted| ${MOVED.replaceAll('|', '| ')})?`,
    ),
  ],
  [
    'payment',
    endingIn(
      String.raw`${MOVED}|(?:i|don) send|got|credit|debit|transfer|trf|payment|deposit|inflow|value|txn|alert|in words|plus`,
    ),
  ],
  ['code', endingIn(String.raw`(?:${CODE})(?: ?#)?`)],
];

const TRAILING: [Label, RegExp][] = [
  ['total', openingWith(String.raw`total|incl|including|inclusive`)],
  ['fee', openingWith(FEE)],
  [
    'aside',
    openingWith(
      String.raw`${BALANCE}|${REWARD}|off|of it|up for grabs|(?:and|or|&) (?:above|more)|customers|users`,
    ),
  ],
  ['payment', openingWith(String.raw`${MOVED}|from|to|successful|landed|enter`)],
];

const firstOf = (labels: [Label, RegExp][], words: string): Label | undefined =>
  labels.find(([, pattern]) => pattern.test(words))?.[0];

/** `words` are those since the last number. */
export function labelBefore(words: string): Label | undefined {
  const lead = words.replace(FILLER, '');
  const filler = words.slice(lead.length);
  if (!/\b(?:amount|amt)\b/.test(filler)) {
    const label = firstOf(LEADING, lead);
    return label === 'payment' && /\b(?:amount|amt) \w+$/.test(lead) ? 'amount' : label;
  }
  // "Fee amount" is a fee, but "No fee" on the line above "Amount" is not its label.
  const label = /^ (?:amount|amt)\b/.test(filler) ? firstOf(LEADING, lead) : undefined;
  return label && label !== 'payment' && label !== 'code' ? label : 'amount';
}

/** `words` are those up to the next number, on the same line. */
export const labelAfter = (words: string): Label | undefined => firstOf(TRAILING, words);

const PRICE =
  /\b(?:(?:goods|total|everything) (?:na|was|is|be|c[ao]mes? to)|(?:price|bill)(?: na| was| is| be)?)[ :]*$/;
const UNPAID_BEFORE = /\b(?:remain(?:s|ing)?|owe|owing|discount)(?: na| is| of| you)?[ :]*$/;
const UNPAID_AFTER = /^ (?:off|discount)\b/;

/** Whether a figure is told as what the goods cost, or as a part of that which was not sent. */
export function partInSale(before: string, after: string): 'price' | 'unpaid' | undefined {
  if (PRICE.test(before)) return labelAfter(after) === 'payment' ? undefined : 'price';
  return UNPAID_BEFORE.test(before) || UNPAID_AFTER.test(after) ? 'unpaid' : undefined;
}

const PITCH =
  /\b(?:get|win|earn|borrow|enjoy|save|refer|invite|dial|advance|loans|qualify|eligible|attracts?|promo|download|above|below|over|minimum|maximum)\b/;

export const isPitch = (sentence: string): boolean => PITCH.test(sentence);

const REMARK = /\b(?:desc?|description|narration|narr|remarks?|note|purpose|memo)\b\W*[^\n]*$/;

/** Whether what follows `text` is in the sender's own words, which run to the end of their line. */
export const endsInRemark = (text: string): boolean => REMARK.test(text);
