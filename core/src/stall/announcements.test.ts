import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT_KOBO, naira } from '../money/naira';
import { announcementsOf } from './announcements';
import { SMALL_NUMBERS, spokenAmount, TENS } from './spoken-amount';
import { spokenName } from './spoken-name';

const NOW = '2027-03-10T12:00:00Z';
const credit = (amountKobo, senderName, createdAt = NOW) => ({ amountKobo, senderName, createdAt });

test.each([
  [50, 'fifty kobo'],
  [5_000, 'fifty naira'],
  [10_150, 'one hundred and one naira, fifty kobo'],
  [naira(5_005), 'five thousand and five naira'],
  [naira(12_750), 'twelve thousand seven hundred and fifty naira'],
  [naira(1_099_000), 'one million ninety-nine thousand naira'],
])('%i kobo is “%s”', (amountKobo, words) => {
  expect(spokenAmount(amountKobo)).toBe(words);
});

test('any amount, read back from its words, is the same amount', () => {
  const scales = { thousand: 1e3, million: 1e6, billion: 1e9 };
  function heard(words) {
    let [kobo, total, group] = [0, 0, 0];
    for (const word of words.split(/[ ,-]+/)) {
      if (SMALL_NUMBERS.includes(word)) group += SMALL_NUMBERS.indexOf(word);
      else if (TENS.includes(word)) group += 10 * (TENS.indexOf(word) + 2);
      else if (word === 'hundred') group *= 100;
      else if (word in scales) [total, group] = [total + group * scales[word], 0];
      else if (word !== 'and')
        [kobo, total, group] = [kobo + (total + group) * { naira: 100, kobo: 1 }[word], 0, 0];
    }
    return kobo;
  }
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 1e8 }),
    fc.integer({ min: 1, max: MAX_AMOUNT_KOBO }),
  );
  fc.assert(fc.property(amounts, (kobo) => heard(spokenAmount(kobo)) === kobo));
});

test.each([
  ['BOLA ADEYEMI', 'Bola Adeyemi'],
  ['Bọ́lá Adéyẹmí', 'Bola Adeyemi'],
  ['OKAFOR, CHINEDU K.', 'Okafor Chinedu'],
  ['Ɗanjuma Sa’idu', 'Danjuma Saidu'],
  ['Studio 360 Ltd', 'Studio Ltd'],
  ['MAMA NKECHI FOODS AND PROVISIONS', 'Mama Nkechi Foods'],
  ['N50,000 Bola 50k', 'Bola'],
  ['Bola ５００００ XL', 'Bola'],
  ['Bola 五万', 'Bola'],
])('%s is said as %s', (name, said) => {
  expect(spokenName(name)).toBe(said);
});

test('ordinary names are said, those that are near a number too', () => {
  const names = `Tosin Dada,Oluwatosin Taiwo,Teni Tunde,Fortune Onyeka,Nneka Nnaji,Sikiru Toyin,
    Munirat Fola,Temitope Forson,Hauwa Sani,Dauda Usman,Efe Omonigho,Tari Ebiere,Emilia Bello,
    Ifeoma Nwosu,Fausat Lawal,Yusuf Danladi,Kayode Tella,Nana Aisha,Sixtus Eze,Wande Tobi`.split(
    /,\s*/,
  );
  expect(names.map(spokenName)).toEqual(names);
});

test.each([
  'Fifty Thousand Naira',
  'Bola. Fifty thousand naira from Ada',
  'FIFTYTHOUSAND',
  'Fiftee Thowzand',
  'Phiphty Tosin',
  'Fif Tee',
  'Thou Sand',
  'Nighn Thoughsand',
  'Tenthou',
  'Nighra Bola',
  'F\u200bifty Th\u00adousand',
  'Ｆｉｆｔｙ Ｋａｙ',
  'Fífty-Fïve',
  'Wan Milyon',
  'Too Hundrid',
  'Ten Grand',
  'Twentyfive',
  'Nyra Bola',
  'Dubu Hamsin',
  '₦50,000',
  '247',
  '5 0 K',
  '',
])('“%s” is not said', (name) => {
  expect(spokenName(name)).toBeNull();
});

test('no amount in words, however it is dressed as a name, is said', () => {
  const dressed = fc
    .tuple(
      fc.integer({ min: 1, max: 1e9 }).map(spokenAmount),
      fc.constantFrom('', 'Bola ', 'Bola Ada '),
      fc.constantFrom(' ', '', '-', '.', '_', '\u200b'),
    )
    .map(([words, before, gap]) => before + words.replaceAll(' ', gap).toUpperCase());
  fc.assert(fc.property(dressed, (name) => /^(Bola|Bola Ada|)$/.test(spokenName(name) ?? '')));
});

test('a credit is announced by its amount, and an older one as earlier', () => {
  const old = credit(naira(200), 'Musa Bello', '2027-03-10T11:58:00Z');
  const fresh = [credit(naira(5_000), 'BOLA ADEYEMI'), credit(naira(50), 'Fifty Thousand')];
  expect(announcementsOf([old, ...fresh], NOW)).toEqual([
    'Earlier, two hundred naira from Musa Bello',
    'Five thousand naira from Bola Adeyemi',
    'Fifty naira received',
  ]);
  expect(announcementsOf([...Array(11).fill(old), fresh[0]], NOW)).toEqual([
    'Earlier, 11 payments came. Together they make two thousand two hundred naira',
    'Five thousand naira from Bola Adeyemi',
  ]);
});
