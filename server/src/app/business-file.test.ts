import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { afterAll, expect, it } from 'vitest';
import { readBusiness } from './business-file';
import { readProductionSettings } from './production-settings';

const folder = mkdtempSync(join(tmpdir(), 'money-transfer-business-'));
afterAll(() => rmSync(folder, { recursive: true }));

function envWith(content) {
  const BUSINESS_FILE = join(folder, 'business.yaml');
  writeFileSync(BUSINESS_FILE, content);
  return { BUSINESS_FILE };
}
const read = (content) => readBusiness(envWith(content));

const manual = readFileSync(new URL('../../../docs/business.md', import.meta.url), 'utf8');
const [whole, stampDuty] = [...manual.matchAll(/```yaml\n(.*?)```/gs)].map(([, text]) => text);

it('reads the manual’s examples as it says', () => {
  const support = { phone: '0700 123 4567', email: 'help@example.com' };
  expect(read(whole)).toEqual({ ...DEFAULT_BUSINESS, support });
  expect(read(stampDuty).fees.stampDuty).toEqual({ fromKobo: 1_000_000, amountKobo: 5_000 });
});

it.each([
  ['an empty file', ''],
  ['only comments', '# Nothing yet\n'],
  ['keys with nothing after them', 'name:\nsupport:\n  phone:\nfees:\nlimits:\n  swap:\n'],
])('gives the defaults for %s', (_what, content) => {
  expect(read(content)).toEqual(DEFAULT_BUSINESS);
});

it('reads a file as people save it', () => {
  const lines = [
    'name: Ọjà Pay',
    'support:',
    '  phone: 02012345678',
    'products: { cards: OFF, swap: no, data: false }',
    'fees:',
    '  transfer: [{ fee: free }]',
    '  newCard: ₦1.5k',
    'limits:',
    '  perPayment: N30,000',
  ];
  const business = read(`\ufeff${lines.join('\r\n')}`);
  expect(business).toMatchObject({
    name: 'Ọjà Pay',
    support: { phone: '02012345678', email: null },
    onSale: ['transfer', 'airtime', 'cable', 'electricity', 'giftcard'],
    fees: { transfer: [{ upToKobo: null, feeKobo: 0 }], cardCreationKobo: 150_000 },
    limits: {
      transfer: { maxKobo: 3_000_000 },
      airtime: { maxKobo: 3_000_000 },
      swap: { maxKobo: 2_000_000 },
    },
  });
  expect(read('{"limits": {"perPayment": 5000000}}').limits).toMatchObject({
    transfer: { maxKobo: 500_000_000 },
    airtime: { maxKobo: 5_000_000 },
  });
});

it.each([
  ['limts: {}', /top: Unrecognized key: "limts"/],
  ['fees:\n  newCard: 100,50', /fees.newCard: The comma in 100,50 is unclear/],
  [
    'fees:\n  transfer: [{ upTo: 5,000, fee: 10 }, { fee: 25 }]',
    /transfer.0: Unrecognized key: "000"/,
  ],
  ['fees:\n  transfer: [{ upTo: 9, fee: 1 }, { upTo: 9, fee: 2 }, { fee: 3 }]', /a higher `upTo`/],
  ['fees:\n  transfer: [{ upTo: 9, fee: 1 }]', /the last has none/],
  ['fees:\n  stampDuty: on', /fees.stampDuty: Write off, or give both/],
  ['products:\n  cards: maybe', /products.cards: Write on or off/],
  ['limits:\n  perPayment: 500', /limits.electricity: its min, ₦1,000, is above its max, ₦500/],
  ['limits:\n  swap:\n    max: 2m', /limits.swap: its max, ₦2,000,000, is above perPayment/],
  ['support:\n  phone: call us\n  email: nobody', /support.phone: .*\n.*support.email: /],
  ['name: A name that is far too long', /at most 20 characters/],
  ['name: One\nname: Two', /unique at line 2/],
  [Buffer.from('\ufeffname: Pay', 'utf16le'), /not valid for encoding utf-8/],
  ['#'.repeat(70_000), /over 64 KB/],
])('names the fault in bad file %#', (content, fault) => {
  expect(() => read(content)).toThrow(fault);
});

it('asks only for the partners of what is on sale', () => {
  const missing = (products) => {
    try {
      return readProductionSettings(envWith(`products: { ${products} }`));
    } catch (error) {
      return error.message.match(/\w+(?=_URL is not set)/g);
    }
  };
  const noBills = 'airtime: off, data: off, cable: off, electricity: off, giftcard: off';
  expect(missing('transfer: off')).toEqual(['DATABASE', 'BANK', 'BILLER', 'ISSUER', 'SMS']);
  expect(missing(`cards: off, ${noBills}`)).toEqual(['DATABASE', 'BANK', 'BILLER', 'SMS']);
  expect(missing(`swap: off, ${noBills}`)).toEqual(['DATABASE', 'BANK', 'ISSUER', 'SMS']);
});
