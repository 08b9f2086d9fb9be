// What a screen shows when it has nothing to list, and the seals of a payment's result.
import { PAINTS } from '../../mobile/src/theme/paints';
import { diamonds, leaves, rings, zigzags } from './motifs';
import { around, box, coin, disc, dotted, line, moved, oval, repeated } from './shapes';
import { shape, soft, sparkle, type Drawing, type Svg } from './shapes';

const { indigo, violet, lilac, white, gold, straw, bronze, umber, green, mint, red, rose } = PAINTS;

const scene = (...parts: Svg[]): Drawing => ({ width: 120, height: 120, pixelsPerUnit: 3, parts });

const centred = (...parts: Svg[]): Drawing => scene(moved('translate(60 60)', ...parts));

function person(x: number, y: number, size: number, gown: string, ...headwear: Svg[]): Svg {
  return moved(
    `translate(${x} ${y}) scale(${size})`,
    shape('M-24 46V38a24 22 0 0 1 48 0v8z', gown),
    dotted('M-13 24a14 13 0 0 0 26.5 0', white, 2.8, 5.6),
    disc(0, 2, 12.5, umber),
    ...headwear,
  );
}

export const SCENES: Record<string, Drawing> = {
  calabash: scene(
    oval(60, 62, 44, 9, indigo),
    coin(52, 53, 13, -14),
    shape('M16 62a44 9 0 0 0 88 0 44 44 0 0 1-88 0', violet),
    line('M17 62a43 9 0 0 0 86 0', lilac, 3.5),
    line('M25 78l7 10 7-7 7 11 7-9 7 10 7-10 7 9 7-11 7 7 7-10', white, 2.4),
    dotted('M46 99q14 5 29 0', straw, 3, 7),
    coin(76, 24, 11, 18),
    sparkle(36, 26, 7),
    sparkle(98, 42, 4.5, lilac),
  ),
  drum: scene(
    moved(
      'translate(54 64) rotate(-14)',
      shape('M-25-32C-20-12-9-10-9 0s-11 12-16 32h50C20 12 9 10 9 0s11-12 16-32z', indigo),
      repeated(7, (cord) =>
        line(`M${8 * cord - 24}-30Q${4.5 * cord - 13.5} 0 ${8 * cord - 24} 32`, lilac, 2),
      ),
      box([-21, -4, 42, 9], gold, 3),
      dotted('M-15 .5h31', indigo, 2.6, 6),
      shape('M-27 27q27 10 54 0v7q-27 14-54 0z', violet),
      shape('M-27-34h54v8q-27 14-54 0z', violet),
      oval(0, -34, 27, 8, violet),
      oval(0, -34, 23, 5.6, white),
    ),
    line('M106 62C104 36 92 18 76 20q-5 1-8 5', gold, 4),
    disc(67, 26, 4.2, bronze),
    line('M24 22l-6-6M38 14l-2-8M16 35l-8-2', gold, 3),
  ),
  lens: scene(
    moved(
      'translate(50 52) rotate(-8)',
      box([-36, -36, 72, 72], violet, 8),
      ...[leaves, zigzags, diamonds, rings].map((motif, at) =>
        moved(`rotate(${90 * at}) translate(-17 -17) scale(.32)`, motif(lilac, white)),
      ),
    ),
    line('M88 88l17 17', bronze, 10),
    disc(71, 71, 25, gold),
    disc(71, 71, 19, white),
    line('M60 68a12 12 0 0 1 9-9', lilac, 3),
  ),
  kite: scene(
    line('M52 70c-2 16-20 8-20 22s-10 12-16 12', lilac, 2.4),
    ...['translate(42 81) rotate(55)', 'translate(29 99) rotate(40)'].map((place) =>
      moved(place, soft('M-6-4 6 4v-8L-6 4z', gold)),
    ),
    moved(
      'translate(66 36) rotate(22)',
      soft('M0-28 27 0 0 40-27 0z', violet, 2),
      shape('M0-28 27 0H0z', gold),
      shape('M0 40-27 0H0z', lilac),
      line('M0-28v68M-27 0h54', indigo, 2),
      dotted('M6 6v17M12 6v7', white, 2.6, 5.5),
    ),
    line('M76 64q6 8 6 16M88 94q4 8 16 11', violet, 2.4),
    line('M90 83l6-2M78 91l-5 3', gold, 2.4),
  ),
  talk: scene(
    shape(
      'M28 18h42a16 16 0 0 1 16 16v16a16 16 0 0 1-16 16H38L22 79V65a16 16 0 0 1-10-15V34a16 16 0 0 1 16-16',
      violet,
    ),
    line('M27 40l7-7 7 7 7-7 7 7 7-7 7 7', white, 3),
    dotted('M27 51h23', lilac, 3.5, 7),
    shape(
      'M70 56h24a14 14 0 0 1 14 14v10a14 14 0 0 1-8 13v12L87 94H70a14 14 0 0 1-14-14V70a14 14 0 0 1 14-14',
      gold,
    ),
    dotted('M70 75h25', indigo, 6.5, 12),
    sparkle(101, 32, 6, lilac),
  ),
  people: scene(
    person(
      83,
      52,
      1,
      gold,
      shape('M-13-2v-13q14-8 28-2l5 12-7-2v5q-13-5-26 0', violet),
      dotted('M-8-9h17', white, 2.2, 5),
    ),
    person(
      42,
      50,
      1.2,
      violet,
      shape('M-12-1C-28-8-24-26-8-25 4-33 28-24 22-11q-3 7-10 10-12-8-24 0', gold),
      line('M-9-8Q0-20 14-21M0-9q8-6 17-5M-14-11q0-6 6-9', straw, 1.8),
    ),
  ),
  calendar: scene(
    box([18, 22, 78, 76], violet, 10),
    box([23, 44, 68, 49], white, 6),
    line('M38 16v12M76 16v12', gold, 5),
    dotted('M29 37h57', lilac, 2.8, 7),
    repeated(12, (day) =>
      disc(35 + 15 * (day % 4), 55 + 13.5 * Math.floor(day / 4), 3.4, day === 5 ? indigo : lilac),
    ),
    coin(91, 90, 16, 12),
  ),
  stacks: scene(
    ...[2, 4, 6].map((coins, stack) =>
      repeated(coins, (level) => {
        const [x, y] = [14 + 32 * stack, 90 - 10.5 * level];
        return (
          box([x, y, 28, 9], [lilac, violet, gold][stack] ?? gold, 3.5) +
          dotted(`M${x + 6.5} ${y + 4.5}h16`, white, 2, 5)
        );
      }),
    ),
    coin(60, 42, 13, -12),
    sparkle(28, 56, 7),
    sparkle(93, 22, 5, lilac),
  ),
  stall: scene(
    line('M60 16v60', bronze, 3.5),
    shape('M12 50a48 34 0 0 1 96 0q-8 8-16 0-8 8-16 0-8 8-16 0-8 8-16 0-8 8-16 0-8 8-16 0', violet),
    shape('M60 16Q30 20 28 50q8 8 16 0Q46 26 60 16q30 4 32 34-8 8-16 0Q74 26 60 16', gold),
    disc(60, 14, 3.5, lilac),
    line('M30 90l-3 14M90 90l3 14', lilac, 4),
    box([22, 76, 76, 19], violet, 3),
    box([18, 73, 84, 6], lilac, 3),
    line('M30 90l6-6 6 6 6-6 6 6 6-6 6 6 6-6 6 6 6-6 6 6', white, 2),
  ),
};

const seal = (fill: string, stitch: string, ...sign: Svg[]): Drawing =>
  centred(
    disc(0, 0, 52, fill),
    around(16, disc(0, 48, 11, fill)),
    around(32, disc(0, 44, 1.7, stitch)),
    ...sign,
  );

export const SEALS: Record<string, Drawing> = {
  successful: seal(green, mint, line('M-19 1l13 13 25-27', white, 10)),
  pending: seal(
    gold,
    white,
    shape('M-15-23h30C15-8 4-6 4 0s11 8 11 23h-30C-15 8-4 6-4 0s-11-8-11-23', white),
    shape('M-9-13H9L0-2zM-11 21q11-18 22 0z', violet),
    line('M-18-24h36M-18 24h36', indigo, 6),
  ),
  mixed: seal(gold, white, line('M0-21V4', indigo, 10), disc(0, 21, 6, indigo)),
  failed: seal(red, rose, line('M-15-15l30 30M15-15l-30 30', white, 10)),
  burst: {
    ...centred(
      around(8, shape('M0-41q5-8 0-17-5 9 0 17', violet)),
      moved('rotate(22.5)', around(8, shape('M0-44l3.2-5L0-54l-3.2 5z', gold))),
      moved('rotate(11.25)', around(16, disc(0, 41.5, 1.3, lilac))),
    ),
    pixelsPerUnit: 3.6,
  },
};
