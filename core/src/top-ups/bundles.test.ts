import { describe, expect, it } from 'vitest';
import { searchBundles } from './bundle-search';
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
    ['1500', ['two']],
    ['₦1,500.00', ['two']],
    ['N1500', ['two']],
    ['1500 naira', ['two']],
    ['night', ['night']],
    ['unlim', ['router']],
    ['.*', []],
  ])('reads %j', (typed, found) => {
    expect(ids(searchBundles(SHELF, typed))).toEqual(found);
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
