import { describe, expect, it } from 'vitest';
import { naira } from '../money/naira';
import { after, MINUTE_MS } from '../common/time';
import { mistakeWarnings } from './guard';
import { usualAmounts } from './rules';

describe('usual amounts', () => {
  it.each([
    [[], [100, 200, 500, 1_000, 2_000, 5_000]],
    [[350], [100, 200, 500, 1_000, 2_000, 5_000]],
    [
      [350, 500, 350, 500],
      [100, 200, 350, 500, 1_000, 2_000],
    ],
    [
      [51, 51, 52, 52, 53, 53, 54, 54, 55, 55, 56, 56, 57, 57, 57],
      [51, 52, 53, 54, 55, 57],
    ],
  ])('after %j are %j', (bought, chips) => {
    expect(usualAmounts(bought.map(naira))).toEqual(chips.map(naira));
  });
});

describe('the mistake guard', () => {
  const MUM = '+2348035550101';
  const now = new Date('2027-03-10T09:00:00Z');
  const airtime = (phone, amount = 500) => ({
    type: 'airtime',
    phone,
    network: 'mtn',
    amountKobo: naira(amount),
  });
  const bought = (agoMs, pending = false) => ({
    ...airtime(MUM),
    pending,
    boughtAt: after(now, -agoMs).toISOString(),
  });
  const warn = (purchases, recent = [], names = [[MUM, 'Mum']]) =>
    mistakeWarnings(purchases, { recent, names: new Map(names), now });

  it('warns of the same purchase for ten minutes', () => {
    expect(warn([airtime(MUM)], [bought(10 * MINUTE_MS)])).toEqual([
      'You bought ₦500 airtime for Mum 10 minutes ago.',
    ]);
    expect(warn([airtime(MUM)], [bought(10 * MINUTE_MS + 1)])).toEqual([]);
    expect(warn([airtime(MUM, 200)], [bought(0)])).toEqual([]);
  });

  it('says when the earlier one is still pending', () => {
    expect(warn([airtime(MUM)], [bought(0, true)])[0]).toMatch(
      /moments ago\. It is still on its way/,
    );
  });

  it('warns of one wrong digit in any place, and not of two', () => {
    for (let place = '+234'.length; place < MUM.length; place += 1) {
      const slipped = `${MUM.slice(0, place)}9${MUM.slice(place + 1)}`;
      expect(warn([airtime(slipped)])).toEqual([
        expect.stringContaining('one digit away from Mum'),
      ]);
    }
    expect(warn([airtime('+2348035550199')])).toEqual([]);
  });

  it('trusts a number that is saved itself', () => {
    const twin = '+2348035550102';
    expect(
      warn(
        [airtime(twin)],
        [],
        [
          [MUM, 'Mum'],
          [twin, 'Aunty'],
        ],
      ),
    ).toEqual([]);
  });

  it('warns once of a line that a list repeats', () => {
    expect(warn([airtime(MUM), airtime(MUM), airtime(MUM)])).toHaveLength(1);
  });
});
