// Finds a bank by what people call it. Each partner spells its list in its own way, so names are
// compared by their distinctive letters, never by their spacing or their legal endings.

/** Names of one bank that no rule leads between: brands, former names and the usual misspelling. */
const SAME_BANK = [
  ['guaranty trust', 'guarantee trust', 'gt', 'gtb', 'gtco', 'gtworld'],
  ['first', 'fbn', 'firstmonie'],
  ['first city monument', 'fcmb'],
  ['united africa', 'uba'],
  ['stanbic ibtc', 'stanbic', 'ibtc'],
  ['standard chartered', 'stanchart'],
  ['access diamond', 'diamond'],
  ['wema', 'alat'],
  ['polaris', 'skye'],
  ['sterling', 'onebank'],
  ['alternative', 'altbank'],
  ['opay', 'opay digital services', 'paycom'],
  ['moniepoint', 'teamapt'],
  ['vfd', 'vbank'],
  ['9psb', '9 payment solutions', '9mobile'],
  ['mtn momo', 'momo'],
  ['airtel smartcash', 'smartcash'],
];

const SMALL_WORDS = new Set(['of', 'for', 'the', 'and', 'plc', 'ltd', 'limited']);
const COMMON_ENDINGS = /(?:bank|microfinance|mfb|paymentservices?|psb|nigeria|nig|plc)+$/;
const MAX_TYPED_LENGTH = 80;
/** Among shorter names, one wrong letter makes another name. */
const MIN_LENGTH_FOR_SLIPS = 4;

const wordsOf = (name: string): string[] =>
  (
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .match(/[a-z\d]+/g) ?? []
  ).filter((word, index) => index === 0 || !SMALL_WORDS.has(word));

/** "First Bank of Nigeria Plc" and "Firstbank" are both "first". */
function stemOf(name: string): string {
  const words = wordsOf(name);
  const joined = words.filter((word) => word !== 'bank').join('');
  return joined.replace(COMMON_ENDINGS, '') || words.join('');
}

const ALIASES = SAME_BANK.map((names) => names.map(stemOf));

/** Its whole name, its stem, its initials and its other names. */
function spellingsOf(name: string): string[] {
  const words = wordsOf(name);
  const stem = stemOf(name);
  const initials = words.length > 2 ? [words.map((word) => word[0]).join('')] : [];
  const aliases = ALIASES.find((stems) => stems.includes(stem)) ?? [];
  return [words.join(''), stem, ...initials, ...aliases];
}

/** Two words share one of these when a letter is wrong, missing, extra or out of place. */
const typoVariants = (word: string): string[] => [
  word,
  ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1)),
];

/** The banks that the typed words may mean, likeliest first. */
export function searchBanks<Bank extends { label: string }>(
  banks: readonly Bank[],
  typed: string,
): Bank[] {
  const asked = typed.slice(0, MAX_TYPED_LENGTH);
  if (asked.trim() === '') return [...banks];
  // A last letter that stands alone may be the start of "of" or "plc".
  const words = wordsOf(asked.replace(/(bank) [a-z]$/i, '$1'));
  if (words.length === 0) return [];
  const joined = words.join('');
  const stem = stemOf(asked);

  const listed = banks.map((bank) => ({ bank, spellings: spellingsOf(bank.label) }));
  const where = (fits: (spelling: string) => boolean): Bank[] =>
    listed.filter(({ spellings }) => spellings.some(fits)).map(({ bank }) => bank);

  const found = [
    ...where((spelling) => spelling === joined || spelling === stem),
    ...where((spelling) => `${spelling}bank`.startsWith(joined)),
    ...where((spelling) => words.every((word) => spelling.includes(word))),
  ];
  if (found.length > 0 || stem.length < MIN_LENGTH_FOR_SLIPS) return [...new Set(found)];

  // Guesses, for when nothing is spelt that way: a slip, or words that this list's name lacks.
  const slips = new Set(typoVariants(stem));
  const isSlip = (spelling: string): boolean =>
    typoVariants(spelling).some((slip) => slips.has(slip));
  const guessed = [
    ...where(isSlip),
    ...where((spelling) => spelling.length >= MIN_LENGTH_FOR_SLIPS && joined.startsWith(spelling)),
    ...where((spelling) => isSlip(spelling.slice(0, stem.length))),
  ];
  return [...new Set(guessed)];
}
