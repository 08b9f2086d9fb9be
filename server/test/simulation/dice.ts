import { hash } from 'node:crypto';

/** Random choices that follow from a seed alone. */
export function diceFor(seed) {
  let throws = 0;
  const fraction = () =>
    parseInt(hash('sha1', `${seed}:${(throws += 1)}`).slice(0, 12), 16) / 2 ** 48;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    /** A key of `weights`, as often as its share. */
    weighted(weights) {
      let left = fraction() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
    },
  };
}
