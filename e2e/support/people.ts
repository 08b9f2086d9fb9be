import { naira } from '@money-transfer/core/money/naira';
import type { Routine } from '@money-transfer/core/top-ups/routines/api';
import { expect } from '@playwright/test';
import type { TestUser } from './users';

export const BOLA = '+2348025550303';
export const WEEKLY_1GB = 'mtn-1024mb-168h';

export const airtimeLine = (phone: string, amount: number, network = 'mtn') => ({
  type: 'airtime',
  phone,
  network,
  amountKobo: naira(amount),
});

export async function dataLine(user: TestUser, phone: string, code: string) {
  const { items } = await user.api.get<{ items: { id: string; code: string }[] }>(
    '/products?category=data',
  );
  return { type: 'data', phone, productId: items.find((product) => product.code === code)!.id };
}

export const routinesOf = async (user: TestUser) =>
  (await user.api.get<{ items: Routine[] }>('/top-ups/routines')).items;

/** The demo's clock is real. Whoever has no bundle has run out, so this falls due at once. */
export async function startDueRoutine(user: TestUser, lines: object[], name = 'Family') {
  await user.api.post('/top-ups/routines', { name, schedule: { every: 'bundle' }, lines });
  await expect.poll(async () => (await routinesOf(user)).every(({ dueAt }) => dueAt)).toBe(true);
}
