// What makes a secret the first that a thief would try. It is judged only when chosen.

const ROWS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'];
const RUNS = ROWS.flatMap((row) => [row, [...row].reverse().join('')]);

export const isRepeat = (secret: string): boolean => new Set(secret).size === 1;

/** Up or down, as in 1234, 7890 or 4321. */
export const isRun = (secret: string): boolean => RUNS.some((run) => run.includes(secret));

/** Why this PIN may not be chosen, or undefined when it may. */
export function weakPinProblem(pin: string): string | undefined {
  if (isRepeat(pin)) return 'One digit repeated is too easy to guess. Choose another PIN.';
  if (isRun(pin)) return 'Digits in a row are too easy to guess. Choose another PIN.';
  return undefined;
}
