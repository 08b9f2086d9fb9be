// The squares of a patchwork, after the resist-dyed adire cloth. Each spans -50 to 50.
import { around, disc, dotted, line, moved, repeated, ring, shape, type Svg } from './shapes';

export type Motif = (ink: string, accent: string) => Svg;

export const rings: Motif = (ink, accent) =>
  ring(0, 0, 36, ink, 6) + ring(0, 0, 22, ink, 6) + disc(0, 0, 10, accent);

export const seeds: Motif = (ink, accent) =>
  repeated(9, (at) =>
    disc(28 * (at % 3) - 28, 28 * Math.floor(at / 3) - 28, at % 2 ? 5 : 9, at === 4 ? accent : ink),
  );

export const leaves: Motif = (ink, accent) =>
  around(4, shape('M4 4Q42 4 42 42 4 42 4 4', ink)) + around(4, disc(0, 38, 4, accent));

export const zigzags: Motif = (ink, accent) =>
  repeated(3, (row) =>
    line(`M-36 ${26 * row - 19}l12-14 12 14 12-14 12 14 12-14 12 14`, row === 1 ? accent : ink, 6),
  );

export const waves: Motif = (ink, accent) =>
  repeated(4, (row) =>
    line(`M-36 ${20 * row - 30}q9-11 18 0t18 0 18 0 18 0`, row === 2 ? accent : ink, 6),
  );

export const diamonds: Motif = (ink, accent) =>
  line('M0-38 38 0 0 38-38 0z', ink, 6) +
  shape('M0-18 18 0 0 18-18 0z', accent) +
  around(4, disc(33, 33, 5, ink));

export const arches: Motif = (ink, accent) =>
  repeated(3, (arch) => {
    const radius = 72 - 19 * arch;
    return line(`M-36 ${36 - radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}`, ink, 7);
  }) + shape('M-39 39V17a22 22 0 0 1 22 22z', accent);

export const drums: Motif = (ink, accent) =>
  shape('M-36-40h72L0 0zM-36 40h72L0 0z', ink) + around(2, disc(30, 0, 8, accent));

export const weave: Motif = (ink, accent) =>
  repeated(4, (quarter) =>
    moved(
      `rotate(${90 * quarter})`,
      line('M8 10h29M8 23h29M8 36h29', quarter % 2 ? ink : accent, 6),
    ),
  );

// The rest fill four squares each, so their lines are finer.

export const sun: Motif = (ink, accent) =>
  around(24, shape('M-3.5-33 0-46l3.5 13z', ink)) +
  around(24, disc(0, 27.5, 1.9, ink)) +
  ring(0, 0, 20.5, ink, 3) +
  disc(0, 0, 15, accent);

export const blossom: Motif = (ink, accent) =>
  around(8, shape('M0-11Q13-28 0-47-13-28 0-11', ink) + line('M0-21v-14', accent, 2)) +
  moved('rotate(22.5)', around(8, disc(0, 40, 3, accent))) +
  disc(0, 0, 8, accent);

export const shoal: Motif = (ink, accent) =>
  around(
    4,
    shape('M-17-27Q4-53 30-27 4-3-17-27l-13 12v-24z', ink) +
      disc(18, -29, 2.4, accent) +
      line('M8-35q-5 8 0 16M0-34q-4 7 0 14', accent, 2),
  ) + disc(0, 0, 6, accent);

export const star: Motif = (ink, accent) =>
  around(8, shape('M0-15 9-30 0-47-9-30z', ink)) +
  moved('rotate(22.5)', around(8, dotted('M0 34v9', accent, 3.6, 7.5))) +
  disc(0, 0, 11, accent);

/** The knot that is carved on walls and sewn on gowns across the north. */
export const knot: Motif = (ink, accent) =>
  moved(
    'rotate(45)',
    around(2, line('M-56 0Q0-38 56 0', ink, 4.5) + line('M0-56Q38 0 0 56', ink, 4.5)),
  ) +
  line('M0-42Q12-12 42 0 12 12 0 42-12 12-42 0-12-12 0-42', accent, 4.5) +
  disc(0, 0, 5, ink);

export const frost: Motif = (ink, accent) =>
  around(6, line('M0-10v-33M-9-38l9 8 9-8M-7-25l7 6 7-6', ink, 3.5)) + disc(0, 0, 5, accent);
