import { HOUR_MS } from '@money-transfer/core/common/time';
import { afterEach, beforeAll, expect, it } from 'vitest';
import { ok, sharedWorld } from '../../test/harness';
import { openFlags } from '../../test/notices';

const world = sharedWorld();
let user;
beforeAll(async () => void (user = await world.createUser()));
afterEach(() => add('catalogue', []));

const add = (list, items = undefined) => world.control('odd-items', { list, items });
const listed = async (path) => (await ok(user.api.get(path))).items;
const skipped = async () =>
  (await openFlags(world, 'unusable_item')).map(({ summary }) => summary).sort();

const OFFER = {
  category: 'data',
  provider: 'mtn',
  providerName: 'MTN',
  code: 'new',
  name: '1GB',
  priceKobo: 50_000,
};

it('sells the rest of a catalogue, and flags each unusable offer until it is gone', async () => {
  const before = await listed('/products');
  await add('catalogue');
  await add('catalogue');
  const after = await listed('/products');
  expect(after).toHaveLength(before.length + 3);
  expect(after.filter(({ code }) => code.startsWith('odd-'))).toMatchObject([
    { code: 'odd-text', priceKobo: 45_000 },
    { code: 'odd-size', allowanceMb: 2_355, restrictions: [] },
    { code: 'odd-float', priceKobo: 109_990 },
  ]);
  expect(await skipped()).toEqual([
    expect.stringMatching(/"broken-kind" .* category is "insurance"/),
    'We skipped "broken-price" in the biller\'s /catalogue: its priceKobo is 49999.5. The amount must be a whole number of kobo.',
    expect.stringMatching(/"broken-use" .* restrictions is \["gaming"\]/),
  ]);

  await add('catalogue', []);
  expect(await skipped()).toEqual([]);
  expect(await listed('/products')).toEqual(before);
});

it.each([
  [{ code: 1001 }, { code: '1001' }],
  [
    { category: 'DATA', provider: ' MTN ', providerName: null },
    { category: 'data', provider: 'mtn' },
  ],
  [
    { allowanceMb: 0, validityHours: '720' },
    { allowanceMb: null, validityHours: 720 },
  ],
  [{ restrictions: 'Night', colour: 'yellow', sample: null }, { restrictions: ['night'] }],
  [
    { restrictions: ['Router'], unlimited: 'true', speedMbps: '20' },
    { restrictions: ['router'], unlimited: true, speedMbps: 20 },
  ],
  [
    { bonuses: [{ use: ' Night', allowanceMb: 1.1 * 1024, minutes: null }, null, { use: 'sms' }] },
    { bonuses: [{ use: 'night', allowanceMb: 1126 }], unlimited: false },
  ],
  [{ bonuses: { use: 'calls', minutes: '1.5' } }, { bonuses: [{ use: 'calls', minutes: 1.5 }] }],
  [{ bonuses: '2GB at night' }, { bonuses: [] }],
  [{ code: 'disco', category: 'electricity', priceKobo: '0.00' }, { priceKobo: null }],
])('keeps an offer with %j', async (odd, read) => {
  const offer = { ...OFFER, name: 'Odd one', ...odd };
  await add('catalogue', [offer, offer]);
  expect((await listed('/products')).filter(({ name }) => name === 'Odd one')).toMatchObject([
    read,
  ]);
  expect(await skipped()).toEqual([]);
});

it('withdraws a plan whose code is given to something else, and still quotes it', async () => {
  await add('catalogue', [OFFER]);
  const { id } = (await listed('/products')).find(({ code }) => code === OFFER.code);
  await add('catalogue', [{ ...OFFER, category: 'airtime', priceKobo: null }]);
  const lines = [{ type: 'data', phone: user.phone, productId: id }];
  expect((await ok(user.api.post('/top-ups/quote', { lines }))).items).toMatchObject([
    { bundle: { active: false, priceKobo: OFFER.priceKobo } },
  ]);
});

it.each([
  [null, '"number 1"'],
  ['1GB', '"number 1"'],
  [{ ...OFFER, priceKobo: null }, 'priceKobo is missing'],
  [{ ...OFFER, priceKobo: -100 }, 'priceKobo is -100'],
  [{ ...OFFER, priceKobo: '1,500' }, 'priceKobo is "1,500"'],
  [{ ...OFFER, code: 'a\u0000b' }, 'code is "a\\u0000b"'],
  [{ ...OFFER, name: undefined }, 'name is missing'],
  [{ ...OFFER, name: ' ' }, 'name is " "'],
  [{ ...OFFER, provider: 'smile' }, 'provider is "smile"'],
  [{ ...OFFER, category: 'airtime', provider: 'foreign-airtime' }, 'provider is "foreign-airtime"'],
])('skips %j', async (offer, words) => {
  const before = await listed('/products');
  await add('catalogue', [offer]);
  expect(await listed('/products')).toEqual(before);
  expect(await skipped()).toEqual([expect.stringContaining(words)]);
});

it('sells the first of two offers under one code, and flags the second', async () => {
  await add('catalogue', [OFFER, { ...OFFER, priceKobo: 1 }]);
  expect((await listed('/products')).find(({ code }) => code === 'new').priceKobo).toBe(50_000);
  expect(await skipped()).toEqual([expect.stringContaining('An earlier item has it too')]);
});

it('raises a bounded number of flags', async () => {
  await add('catalogue', Array(200).fill({}));
  const summaries = await skipped();
  expect(summaries).toHaveLength(51);
  expect(summaries).toContain("We skipped more than 50 items in the biller's /catalogue.");
});

it('does the same for swap terms and banks', async () => {
  const before = await listed('/banks');
  await add('banks');
  await add('swap-terms');
  await world.advance(6 * HOUR_MS);

  expect(await listed('/swaps/rates')).toHaveLength(4);
  const banks = await listed('/banks');
  expect(banks).toHaveLength(before.length + 1);
  expect(banks).toContainEqual(expect.objectContaining({ code: '090999' }));
  expect(await skipped()).toEqual([
    expect.stringMatching(/"Codeless Microfinance Bank" in the bank's \/banks: its code is null/),
    expect.stringMatching(/"smile" in the biller's \/swap-terms: its network/),
  ]);
});
