import { expect, test } from 'vitest';
import { plainText } from '@money-transfer/core/common/plain-text';
import { isFrom, senderIn } from './sender';

test.each([
  ['adeyemi bola', 'Bọ́lá Adéyẹmí', true],
  ['Bọ́lá', 'ADEYEMI BOLA GRACE', true],
  ['5k ade', 'BOLA ADEYEMI', true],
  ['Tunde', 'Babatunde Ojo', true],
  ['Mrs B. Adeyemi, N5,000', 'Bola Adeyemi', true],
  ['Bola Grace Adeyemi', 'ADEYEMI BOLA', true],
  ['Bola Adeyemi', 'ADEYEMI B', true],
  ['danjuma', 'Ɗanjuma Ƙasimu', true],
  ['saad', 'Sa’ad Bello', true],
  ['bola opay', 'Bola Adeyemi', true],
  ['Unity', 'Unity Eze', true],
  ['Bola sent 5k', 'Bola Adeyemi', true],
  ['Amt:NGN5,000 Desc:TRF IFO ADA OKAFOR FRM BOL', 'Bola Adeyemi', true],
  ['Amt:NGN5,000 Desc:NIP/ADEYEMI BOLA/rice', 'Bola Adeyemi', true],
  ['Sender Details BOLA ADEYEMI\nOPay | 803****567\nSuccessful', 'Bola Adeyemi', true],
  ['Bola Okafor', 'Bola Adeyemi', false],
  ['Musa Bello Ibrahim', 'Musa Bello Sani', false],
  ['la', 'Bola Adeyemi', false],
  ['5000', '5000 Bola', false],
  ['You sent N5,000 to ADA OKAFOR', 'Ada Okafor', false],
])('%j names %j: %s', (typed, name, fits) => {
  expect(isFrom(senderIn(plainText(typed)), name)).toBe(fits);
});
