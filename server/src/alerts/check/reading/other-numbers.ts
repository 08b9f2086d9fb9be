// The numbers in a message that are plainly not money.

/** Stands where one was, so that its label cannot pass on to the next figure. */
export const BLANK = '§';

const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
const DAY = String.raw`[0-3]?\d(?:st|nd|rd|th)?`;
const YEAR = String.raw`20[23]\d`;
const STARTS = String.raw`(?<![\d₦]|\d[,.])`;
const ENDS = String.raw`(?![,.]?\d|k\b)`;

const PATTERNS = {
  link: String.raw`(?:https?://|www\.|\b[a-z]+\.(?:ly|com|ng|co)/)\S+|\b[\w.]{1,64}@[a-z]+\.[a-z.]+`,
  reference: String.raw`\b[\da-f]{8}-[\da-f]{4}(?:-[\da-f]{1,12}){0,3}\b|\b(?=[a-f]*\d)(?=\d*[a-f])[\da-f]{8,}\b`,
  dottedCode: String.raw`\b(?!n\d|ngn)[a-z]+\d+(?:\.[a-z]?\d+){2,}`,
  ussd: String.raw`\*\d{3}[\w*]*#`,
  hiddenAccount: String.raw`${STARTS}(?:\d+[*x•][*x•.]*\d+x?|\d{3,4} [*x•]{2,} \d{2,4}|(?:[*x•]{2,} ?|\.{3})\d{2,5}(?!\*|[,.]?\d|k\b)|\d+[*x•]{3,})`,
  numericDate: String.raw`${STARTS}(?:${YEAR}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](?:20)?\d\d)${ENDS}t?`,
  date: String.raw`${STARTS}${DAY}[-/ ]?(?:of )?${MONTH}(?:[-/,. ]{0,2}${YEAR}${ENDS}|[-/]?\d\d${ENDS})?|\b${MONTH}[-/. ]{0,2}(?:${DAY}${ENDS}(?:,? ?${YEAR}${ENDS})?|${YEAR}${ENDS})|(?:©|\(c\)) ?${YEAR}`,
  time: String.raw`${STARTS}(?:[0-2]?\d(?::[0-5]?\d){1,2}${ENDS}(?: ?[ap]m\b)?|1?\d(?:\.[0-5]\d)? ?[ap]m\b)`,
  phone: String.raw`${STARTS}(?:(?:\+234 ?|0)\d(?:[ -]?\d){7,9}|\d{3}[ -]\d{3}[ -]\d{4}|\d{4} \d{3} \d{3})${ENDS}`,
  measure: String.raw`${STARTS}\d+(?:\.\d+)? ?(?:[mg]b|kg|cl|ml|mah|litres?)\b|\b24/7\b`,
};

/** Leaves no blank, since in "VAT (7.5%): 3.75" the label does pass on. */
const RATE = new RegExp(String.raw`@?${STARTS}\d{1,3}(?:\.\d+)? ?%`, 'g');
const OTHER_NUMBER = new RegExp(Object.values(PATTERNS).join('|'), 'g');

const DATE = new RegExp(`${PATTERNS.numericDate}|${PATTERNS.date}`, 'g');

export const datesIn = (text: string): string[] => text.match(DATE) ?? [];

export const withoutOtherNumbers = (text: string): string =>
  text.replace(RATE, ' ').replace(OTHER_NUMBER, ` ${BLANK} `);
