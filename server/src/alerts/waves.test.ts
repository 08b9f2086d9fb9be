import { expect, it } from 'vitest';
import { createWaves, WAVE_SIZE } from './waves';

it('lets other work in between waves, and runs every task in order', async () => {
  const inWave = createWaves();
  const ran = [];
  const numbers = Array.from({ length: 3 * WAVE_SIZE }, (_, index) => index);
  const tasks = numbers.map((number) => inWave(() => ran.push(number)));
  await tasks[0];
  await new Promise((resolve) => setTimeout(resolve));
  expect(ran.length).toBeLessThan(numbers.length);
  await Promise.all(tasks);
  expect(ran).toEqual(numbers);
});

it('goes on past a task that fails, and one that never ends', async () => {
  const inWave = createWaves();
  void inWave(() => new Promise(() => {}));
  await expect(inWave(() => Promise.reject(new Error('Refused.')))).rejects.toThrow('Refused.');
  expect(await inWave(() => 'next')).toBe('next');
});
