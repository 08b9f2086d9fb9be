import { expect } from '@playwright/test';
import { routinesOf } from '../support/people';
import { field, press, row } from '../support/screens';
import { DAD } from '../support/top-ups';
import { goHome, type Cases } from './case';

export const ROUTINE_CASES: Cases = {
  async 'POST /top-ups/routines'(scene) {
    const { page, user } = scene;
    await goHome(scene);
    await press(page, 'People and routines', /^New routine/, 'Add airtime');
    await field(page, 'Phone number').fill(DAD);
    await press(page, '₦500', 'Add to routine', 'Save routine');
    await expect(row(page, 'Change the routine')).toBeVisible();
    expect(await routinesOf(user)).toMatchObject([{ name: 'Family' }]);
  },

  async 'PATCH /top-ups/routines/:id'({ page, user }) {
    const paused = page.getByRole('switch', { name: 'Paused' });
    await paused.click();
    await expect(paused).toBeChecked();
    expect(await routinesOf(user)).toMatchObject([{ paused: true }]);
  },

  async 'DELETE /top-ups/routines/:id'({ page, user }) {
    await press(page, 'Remove the routine', 'Remove');
    await expect(row(page, /^New routine On the 25th/)).toBeVisible();
    expect(await routinesOf(user)).toEqual([]);
  },
};
