// The patchworks on card faces, the balance and the welcome.
import type { CardColour } from '@money-transfer/core/cards/design';
import { CARD_FACES, FROZEN_FACE, type FacePaint } from '../../mobile/src/theme/card-faces';
import { LIGHT } from '../../mobile/src/theme/palette';
import * as motifs from './motifs';
import type { Motif } from './motifs';
import { box, moved, repeated, shape, type Drawing, type Svg } from './shapes';

const { arches, diamonds, drums, leaves, rings, seeds, waves, weave, zigzags } = motifs;

const SQUARE = 100;

type Dye = keyof FacePaint;
type Dyeing = [ground: Dye | undefined, ink: Dye, accent: Dye];

/** A cloth is planned as rows of these letters. `O` starts the large motif, and a space is bare. */
const DYEINGS: Record<string, Dyeing> = {
  O: ['fill', 'pale', 'accent'],
  b: ['bright', 'pale', 'fill'],
  p: ['pale', 'fill', 'bright'],
  a: ['accent', 'fill', 'pale'],
  d: ['pattern', 'pale', 'accent'],
  // Words may lie on these two.
  '#': ['pattern', 'fill', 'fill'],
  '.': [undefined, 'pattern', 'pattern'],
};

function cloth(plan: string[], paint: FacePaint, large: Motif, small: Motif[]): Drawing {
  function square(letter: string, column: number, row: number): Svg {
    const dyeing = DYEINGS[letter];
    const motif = letter === 'O' ? large : small[(column + 2 * row) % small.length];
    if (!dyeing || !motif) return '';
    const [ground, ink, accent] = dyeing;
    return moved(
      `translate(${SQUARE * column} ${SQUARE * row}) scale(${letter === 'O' ? 2 : 1})`,
      ground ? box([0, 0, SQUARE, SQUARE], paint[ground]) : '',
      moved('translate(50 50)', motif(paint[ink], paint[accent])),
    );
  }
  return {
    width: SQUARE * Math.max(...plan.map(({ length }) => length)),
    height: SQUARE * plan.length,
    pixelsPerUnit: 1.32,
    parts: plan.flatMap((letters, row) =>
      Array.from(letters, (letter, column) => square(letter, column, row)),
    ),
  };
}

const CARD_PLAN = ['   bp', '  .O ', '     ', '  .pa', ' .#db'];

const CARD_MOTIFS: Record<CardColour, [large: Motif, small: Motif[]]> = {
  indigo: [motifs.sun, [rings, zigzags, leaves, arches, seeds, drums, weave]],
  forest: [motifs.blossom, [arches, leaves, seeds, weave, rings, diamonds, zigzags]],
  ocean: [motifs.shoal, [waves, seeds, arches, rings, waves, arches, diamonds]],
  plum: [motifs.star, [diamonds, weave, rings, leaves, drums, zigzags, seeds]],
  clay: [motifs.knot, [drums, diamonds, seeds, zigzags, weave, rings, arches]],
};

const house = (plan: string[]): Drawing => cloth(plan, CARD_FACES.indigo, ...CARD_MOTIFS.indigo);

export const CLOTHS: Record<string, Drawing> = {
  ...Object.fromEntries(
    Object.entries(CARD_MOTIFS).map(([colour, [large, small]]) => [
      colour,
      cloth(CARD_PLAN, CARD_FACES[colour as CardColour], large, small),
    ]),
  ),
  frozen: cloth(CARD_PLAN, FROZEN_FACE, motifs.frost, [diamonds, seeds, zigzags, weave, rings]),
  balance: { ...house(['#..    .#', '.       .', '#       #', '.#.   .#.']), pixelsPerUnit: 1.1 },
  hem: { ...house(['bpdabdpbadpbdapbdpabdpbad']), pixelsPerUnit: 0.44 },
  fringe: {
    width: 240,
    height: 6,
    pixelsPerUnit: 3,
    parts: [repeated(24, (tooth) => shape(`M${10 * tooth} 6l5-6 5 6z`, LIGHT.onHero))],
  },
  welcome: house(['bpdabpd', 'dabpO a', 'pO d  b', 'a  bapd', 'bdpadbp', 'pabdpab']),
};
