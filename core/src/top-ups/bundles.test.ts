import { describe, expect, it } from 'vitest';
import { cheaperPlan } from './bundle-advice';
import { readSearch, searchBundles } from './bundle-search';
import {
  bestValueIds,
  BUNDLE_ORDERS,
  describeBundle,
  nearestBundle,
  pricePerGbKobo,
  validityGroup,
} from './bundles';
import { naira } from '../money/naira';

const bundle = (id, gb, days, price, more = {}) => ({
  id,
  name: 'Plan',
  provider: 'mtn',
  allowanceMb: gb && Math.round(gb * 1024),
  validityHours: days && days * 24,
  priceKobo: naira(price),
  restrictions: [],
  ...more,
});

const SHELF = [
  bundle('small', 0.25, 1, 100),
  bundle('night', 2, 0.25, 50, { restrictions: ['night'] }),
  bundle('two-day', 3.2, 2, 1_000),
  bundle('two', 2, 30, 1_500),
  bundle('three', 3, 30, 2_000),
  bundle('twelve', 12, 30, 5_500),
  bundle('router', null, null, 20_000, { name: 'Router unlimited' }),
];
const ids = (bundles) => bundles.map(({ id }) => id);

describe('a bundle', () => {
  it.each([
    [0.25, 'daily'],
    [6, 'daily'],
    [7, 'weekly'],
    [14, 'weekly'],
    [28, 'monthly'],
    [31, 'monthly'],
    [60, 'other'],
    [null, 'other'],
  ])('valid for %s days is %s, whatever its name says', (days, group) => {
    expect(validityGroup(bundle('x', 1, days, 100, { name: 'Weekly plan' }))).toBe(group);
  });

  it('is described from its fields', () => {
    expect([0, 1, 2, 6].map((index) => describeBundle(SHELF[index]))).toEqual([
      '256 MB, 1 day',
      '2 GB, 6 hours, night only',
      '3.2 GB, 2 days',
      'Router unlimited',
    ]);
  });

  it('has a price per GB only when it has an allowance', () => {
    expect([0, 4, 6].map((index) => pricePerGbKobo(SHELF[index]))).toEqual([
      naira(400),
      naira(667),
      undefined,
    ]);
    expect(SHELF.toSorted(BUNDLE_ORDERS.value).at(-1).id).toBe('router');
  });

  it('is the best value of its group only when it has no restriction', () => {
    expect([...bestValueIds(SHELF)]).toEqual(['two-day', 'twelve']);
  });
});

describe('the search', () => {
  it.each([
    ['2gb', ['night', 'two']],
    ['2 GB', ['night', 'two']],
    ['2 gigs', ['night', 'two']],
    ['2gb monthly', ['two']],
    ['2gb 30 days', ['two']],
    ['3.2', ['two-day']],
    ['256mb', ['small']],
    ['night', ['night']],
    ['unlim', ['router']],
    ['.*', []],
    ['1500', ['two-day', 'two', 'small', 'night']],
    ['250', ['small', 'night']],
    ['3000 monthly', ['three', 'two']],
    ['What does ₦2,000 buy for a month?', ['three', 'two']],
    ['₦20', []],
  ])('reads %j', (typed, found) => {
    expect(ids(searchBundles(SHELF, readSearch(typed)))).toEqual(found);
  });

  it.each([
    '3000',
    '3,000',
    '3 000',
    '₦3,000.00',
    'N 3000',
    '#3000',
    '3000 naira',
    '3k',
    'under 3K',
  ])('takes %j for an amount to spend', (typed) =>
    expect(readSearch(typed)).toEqual({ words: [], budgetKobo: naira(3_000) }),
  );

  it('keeps sizes and prices apart', () => {
    expect(readSearch('3000 500 mb')).toEqual({ words: ['500mb'], budgetKobo: naira(3_000) });
    const split = bundle('split', 5, 30, 500, {
      name: 'N2000 5GB + 2GB Night',
      bonuses: [{ use: 'video', allowanceMb: 2048 }],
    });
    const finds = (typed) => searchBundles([split], readSearch(typed)).length === 1;
    expect(['5gb', 'video', 'night', '2gb', '500mb'].filter(finds)).toEqual([
      '5gb',
      'video',
      'night',
    ]);
  });

  it('names what is unclear in an amount', () => {
    expect(readSearch('100,50').problem).toMatch(/comma in 100,50 is unclear/);
  });

  it('spends a budget on a router plan only when asked to', () => {
    const shelf = [SHELF[3], bundle('mifi', 60, 30, 1_600, { restrictions: ['router'] })];
    expect(ids(searchBundles(shelf, readSearch('2000')))).toEqual(['two']);
    expect(ids(searchBundles(shelf, readSearch('2000 router')))).toEqual(['mifi']);
  });
});

describe('a replacement', () => {
  it('is close in size, validity and price', () => {
    expect(nearestBundle(SHELF[3], SHELF).id).toBe('three');
  });

  it('never adds a restriction or changes the network', () => {
    const others = [
      bundle('social', 2, 30, 1_500, { restrictions: ['social'] }),
      bundle('glo', 2, 30, 1_500, { provider: 'glo' }),
    ];
    expect(nearestBundle(SHELF[3], others)).toBeUndefined();
    expect(nearestBundle(others[0], SHELF).id).toBe('two');
  });
});

describe('real plans', () => {
  const split = bundle('split', 1.1, 30, 1_000, { bonuses: [{ use: 'night', allowanceMb: 8192 }] });
  const mifi = bundle('mifi', 60, 30, 1_600, { restrictions: ['router'] });
  const endless = bundle('endless', null, 30, 30_000, { unlimited: true, speedMbps: 20 });
  const shelf = [split, mifi, endless, SHELF[1], SHELF[3], SHELF[5]];

  it.each([
    [split, '1.1 GB + 8 GB at night, 30 days'],
    [mifi, '60 GB, 30 days, router only'],
    [endless, 'Unlimited at 20 Mbps, 30 days'],
    [bundle('x', 100, 30, 1, { unlimited: true }), 'Unlimited (fair use 100 GB), 30 days'],
    [bundle('x', 1_536, 365, 1), '1.5 TB, 365 days'],
    [
      bundle('x', 1, 1, 1, {
        bonuses: [
          { use: 'calls', minutes: 1.5 },
          { use: 'youtube', allowanceMb: 200 },
        ],
      }),
      '1 GB + 1.5 minutes of calls + 200 MB for youtube, 1 day',
    ],
  ])('show their parts (%#)', (plan, words) => {
    expect(describeBundle(plan)).toBe(words);
  });

  it('are ranked by the data that a phone can use at any time', () => {
    const sorted = (order) => ids(shelf.toSorted(BUNDLE_ORDERS[order]));
    expect(sorted('size')).toEqual(['endless', 'twelve', 'two', 'split', 'night', 'mifi']);
    expect(sorted('value')).toEqual(['twelve', 'two', 'split', 'endless', 'night', 'mifi']);
    expect([...bestValueIds(shelf)]).toEqual(['twelve']);
    expect(bestValueIds([mifi, endless]).size).toBe(0);
    expect([split, endless].map(pricePerGbKobo)).toEqual([naira(909), undefined]);
  });

  it('never have a router plan as their substitute, even when they are one', () => {
    const twin = { ...mifi, id: 'twin' };
    expect(nearestBundle(bundle('x', 60, 30, 1_600), [mifi])).toBeUndefined();
    expect(nearestBundle(mifi, [twin, SHELF[5]]).id).toBe('twelve');
  });

  it('have their nearest on the network that a number has moved to', () => {
    const glo = shelf.map((plan) => ({ ...plan, id: `glo-${plan.id}`, provider: 'glo' }));
    const moved = (plan) => nearestBundle(plan, [...shelf, ...glo], 'glo').id;
    expect([SHELF[3], SHELF[1], endless].map(moved)).toEqual([
      'glo-two',
      'glo-night',
      'glo-endless',
    ]);
  });
});

describe('a cheaper plan', () => {
  const weekly = (day) => ({
    boughtAt: new Date(Date.UTC(2027, 0, day)),
    paidKobo: naira(800),
    todayKobo: naira(800),
    allowanceMb: 1024,
    validityHours: 7 * 24,
    hasBonuses: false,
  });
  const month = [22, 15, 8].map(weekly);

  it('comes with the sum', () => {
    expect(cheaperPlan(month, SHELF)).toMatchObject({
      bundle: { id: 'three' },
      count: 3,
      since: '2027-01-08T00:00:00.000Z',
      allowanceMb: 3072,
      paidKobo: naira(2_400),
      savedKobo: naira(400),
    });
  });

  it('replaces only as many of the latest as it outlasts', () => {
    expect(cheaperPlan([31, 25, 1].map(weekly), SHELF)).toMatchObject({
      bundle: { id: 'two' },
      count: 2,
      savedKobo: naira(100),
    });
  });

  const plan = (gb, days, price, more) => [bundle('x', gb, days, price, more)];
  const bonuses = [{ use: 'night', allowanceMb: 9999 }];
  it.each([
    ['there was one purchase', [weekly(1)], plan(9, 30, 100)],
    ['it has less data', month, plan(1.9, 30, 100)],
    ['only its bonus makes up the data', month, plan(1, 30, 100, { bonuses })],
    ['it is unlimited, with less fair use', month, plan(1, 30, 100, { unlimited: true })],
    ['it ends sooner', month, plan(9, 13, 100)],
    ['it costs the same', month, plan(9, 30, 2_400)],
    ['it is for routers', month, plan(9, 30, 100, { restrictions: ['router'] })],
    ['it works only at night', month, plan(9, 30, 100, { restrictions: ['night'] })],
    ['the small ones cost less now', month.map((it) => ({ ...it, todayKobo: naira(600) })), SHELF],
  ])('is not advised when %s', (_why, bought, onSale) => {
    expect(cheaperPlan(bought, onSale)).toBeUndefined();
  });
});
