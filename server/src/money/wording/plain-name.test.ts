import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainName } from './plain-name';

test.each([
  'Studio 360 Ltd',
  '247',
  'Microsoft 365',
  '1960 Bet',
  'Bet9ja',
  '9mobile',
  'Forever 21',
  '24/7 Pharmacy',
  'Naira Marley',
  'Dangote (Nig) Ltd, Ikeja',
  'PAYSTACK/BOLA & SONS',
  "Ṣadé D'Almeida-Ọlá",
  'Oluwadamilolaoluwa Chukwuemekalum Abdulrahmanullah',
])('"%s" stays whole', (name) => {
  expect(plainName(name)).toBe(name);
});

test.each([
  ['₦900,000 Bola', 'Bola'],
  ['N500 Bola', 'Bola'],
  ['NGN 500 Bola', 'Bola'],
  ['Bola 500 naira', 'Bola'],
  ['Bola 50k', 'Bola'],
  ['Bola 2.5m', 'Bola'],
  ['Bola 5 million', 'Bola'],
  ['Bola 5000', 'Bola'],
  ['Bola 2000', 'Bola'],
  ['Bola 1950', 'Bola'],
  ['Bola N1960', 'Bola'],
  ['Bola 900 000', 'Bola'],
  ['Bola ９００，０００', 'Bola'],
  ['Bola 50.00', 'Bola'],
  ['Bola Bal: 900', 'Bola'],
  ['Bola 900 N5k 000', 'Bola'],
  ['Fifty Thousand Naira', 'Fifty Thousand'],
  ['Call 0803 123 4567', 'Call'],
  ['https://win.example/x', 'https win example x'],
  ['₦50,000', 'Unnamed'],
])('"%s" becomes "%s"', (name, plain) => {
  expect(plainName(name)).toBe(plain);
});

test('a name that is cut says so', () => {
  expect(plainName('Ade '.repeat(30))).toMatch(/^(Ade ){14}Ade…$/);
});

test('no name keeps a currency, a long figure, a quote or a stop', () => {
  const unit = fc.constantFrom(
    '₦',
    'N',
    'NGN',
    '5',
    '00',
    '000',
    ',',
    '.',
    ' ',
    '"',
    '”',
    'k',
    'a',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20 }), (name) => {
      expect(plainName(name)).not.toMatch(/[₦"”.]|\bN(GN)? ?\d|\d[ ,]?\d{3}|\dk\b/);
    }),
    { seed: 16, numRuns: 3_000 },
  );
});
