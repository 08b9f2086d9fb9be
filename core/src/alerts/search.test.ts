import { expect, test } from 'vitest';
import { alertSearch } from './search';

const about = (title, body, amountKobo, counterparty, feeKobo = 0) => ({
  title,
  body,
  transaction: { amountKobo, feeKobo, counterparty },
});
const ALERTS = {
  sade: about('Money in', '₦5,000 from “Ṣadé Ọlá” is in your wallet. Balance ₦7,500.', 500_000, {
    name: 'Ṣadé Ọlá',
  }),
  studio: about('Money in', '₦500 from “Studio 360” is in your wallet. Balance ₦5,000.', 50_000, {
    name: 'Studio 360',
  }),
  mum: about('Airtime sent', '₦200 MTN airtime to Mum was delivered.', 20_000, {
    name: '+2348031234567',
    phone: '+2348031234567',
  }),
  rent: about(
    'Transfer sent',
    '₦1,500.50 transfer to “Ɗanjuma” was successful.',
    150_050,
    { name: 'Ɗanjuma' },
    1_000,
  ),
  device: { title: 'New device signed in', body: 'Change your password.', transaction: null },
};

test.each([
  ['ola SADE', ['sade']],
  ['ṣad', ['sade']],
  ['danj', ['rent']],
  ['5000', ['sade']],
  ['₦5,000', ['sade']],
  ['NGN 5 000', ['sade']],
  ['5k sade', ['sade']],
  ['500', ['studio']],
  ['500 sade', []],
  ['7500', []],
  ['1500.5', ['rent']],
  ['1,510.50', ['rent']],
  ['360', ['studio']],
  ['mum', ['mum']],
  ['0803', ['mum']],
  ['4567', ['mum']],
  ['+234 803 123 4567', ['mum']],
  ['money in', ['sade', 'studio']],
  ['password', ['device']],
])('"%s" finds %j', (typed, names) => {
  const fits = alertSearch(typed);
  expect(Object.keys(ALERTS).filter((name) => fits(ALERTS[name]))).toEqual(names);
});
