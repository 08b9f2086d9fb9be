export const CATEGORY_NAMES = {
  betting: 'Betting',
  bills: 'Bills',
  education: 'Education',
  entertainment: 'Entertainment',
  food: 'Food and drink',
  groceries: 'Groceries',
  health: 'Health',
  money: 'Money',
  shopping: 'Shopping',
  software: 'Software and services',
  transport: 'Transport',
  travel: 'Travel',
  other: 'Other',
} as const;
export type Category = keyof typeof CATEGORY_NAMES;
export const CATEGORIES = Object.keys(CATEGORY_NAMES) as Category[];

// ISO 18245 merchant category codes, then the words that some issuers send in their place.
// The first that fits wins.
const CATEGORY_SIGNS: [Category, RegExp][] = [
  ['betting', /^(7995|780[012]|9406)$|betting|gambl|casino|lotter|horse_?.?dog/],
  ['groceries', /^(54\d\d|5300|5921)$|grocer|supermarket/],
  ['food', /^581[1-4]$|food|restaurant|eating|dining/],
  ['software', /^(4816|5734|5817|7311|737\d)$|software|computer|advertis/],
  ['entertainment', /^(4899|5735|581[568]|78\d\d|79\d\d)$|entertain|digital.goods|stream|cable/],
  ['travel', /^(3\d{3}|4411|4511|4582|4722|701[12]|7512)$|travel|airline|hotel|lodging/],
  ['transport', /^(41\d\d|4784|4789|554[12]|7523)$|transport|taxi|fuel/],
  ['bills', /^(481[24]|4900|6300|9[23]\d\d)$|bills|utilit|telecom|insurance/],
  ['health', /^(5912|80\d\d)$|health|pharmac|medical/],
  ['education', /^82\d\d$|educat|school|college/],
  ['money', /^(4829|6\d{3})$|money|financ/],
  ['shopping', /^5\d{3}$|shop|retail|store/],
];

/** Our category for what an issuer calls one: "7995" or "betting_casino_gambling". */
export function categoryOf(issuers: string | null | undefined): Category {
  const text = issuers?.toLowerCase() ?? '';
  return CATEGORY_SIGNS.find(([, sign]) => sign.test(text))?.[0] ?? 'other';
}
