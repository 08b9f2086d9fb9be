// Home's eight tiles, and the coin that drops when money comes in.
import { PAINTS } from '../../mobile/src/theme/paints';
import { around, box, coin, disc, dotted, line, moved, repeated, shape, soft } from './shapes';
import type { Drawing, Svg } from './shapes';

const { indigo, violet, lilac, white, gold, straw } = PAINTS;

const tile = (...parts: Svg[]): Drawing => ({ width: 48, height: 48, pixelsPerUnit: 3, parts });

export const TILES: Record<string, Drawing> = {
  send: tile(
    dotted('M13 35q-2 6-9 7', gold, 3, 4.6),
    soft('M43 6 17 28l2 12z', indigo),
    soft('M43 6 5 21l11 6z', lilac),
    shape('M19 40l3-10 6 4z', gold) + line('M19 40l3-10 6 4z', gold, 2),
    soft('M43 6 22 30l14 9z', violet),
    dotted('M39.3 15.5 35 34', white, 2, 4.4),
  ),
  airtime: tile(
    box([9, 3, 25, 42], violet, 6),
    box([12, 8, 19, 29], white, 3),
    repeated(3, (bar) => box([14.8 + 4.8 * bar, 20 - 4 * bar, 3.4, 6 + 4 * bar], indigo, 1.2)),
    line('M18.5 41h6', lilac, 2),
    coin(35, 34, 10, 12),
  ),
  data: tile(
    line('M7 19a24.5 24.5 0 0 1 34 0', violet, 9),
    dotted('M7 19a24.5 24.5 0 0 1 34.5.5', white, 2.6, 5.35),
    line('M15.5 28a12.5 12.5 0 0 1 17 0', lilac, 7),
    disc(24, 38, 6, gold),
    disc(24, 38, 2.2, indigo),
  ),
  tv: tile(
    line('M16 4l8 8 9-8', lilac, 2.6),
    line('M13 40l-2 4M35 40l2 4', lilac, 3),
    box([3, 11, 42, 30], violet, 7),
    box([7, 15, 27, 22], white, 4),
    disc(26, 22.5, 4.4, gold),
    shape('M7 31l8-8 8 8 4-3 7 5a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4z', indigo),
    disc(39.5, 20, 2.2, straw),
    dotted('M39.5 27v7', white, 2, 3.4),
  ),
  electricity: tile(
    moved(
      'translate(24 21)',
      repeated(5, (ray) => moved(`rotate(${45 * ray - 90})`, line('M0-17v-2.5', violet, 2.6))),
    ),
    shape('M18 35c0-5-7-6-7-14a13 13 0 0 1 26 0c0 8-7 9-7 14z', gold),
    soft('M26.5 13 19 23.5h5l-2 7.5 7.5-11h-5z', indigo, 0.6),
    shape('M17 35h14v5a6 6 0 0 1-6 6h-2a6 6 0 0 1-6-6z', violet),
    dotted('M20.5 39.5h8', white, 2, 3.5),
  ),
  swap: tile(
    moved(
      'translate(24 24)',
      ...[violet, lilac].map((paint, half) =>
        moved(
          `rotate(${180 * half})`,
          line('M-17-5A17.7 17.7 0 0 1 12-13', paint, 5),
          soft('M18.5-5 7.5-8.5l9-8.5z', paint),
        ),
      ),
    ),
    coin(24, 24, 10),
  ),
  gift: tile(
    line('M24 15C20 4 11 4 12 10s8 5 12 5 11 1 12-5-8-6-12 5', gold, 3.4),
    box([8, 22, 32, 22], violet, 4),
    box([8, 22, 32, 5], indigo),
    box([5, 15, 38, 9.5], lilac, 3),
    box([20.5, 15, 7, 29], gold),
    ...[14.2, 33.8].map((x) => moved(`translate(${x} 35)`, around(4, disc(0, 3.2, 1.3, white)))),
  ),
  cards: tile(
    moved('rotate(-16 22 20)', box([4, 9, 35, 23], gold, 4), box([4, 13.5, 35, 4], indigo)),
    box([8, 18, 37, 24], violet, 4),
    box([12, 23, 8, 6], straw, 1.6),
    dotted('M13 36.5h11', white, 2.2, 3.6),
    moved(
      'translate(35.5 30)',
      around(8, shape('M0-3.2 1.7-5.4 0-8-1.7-5.4z', white)),
      disc(0, 0, 2.2, straw),
    ),
  ),
  coin: tile(coin(24, 24, 23)),
};
