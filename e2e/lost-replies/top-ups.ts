import { naira } from '@money-transfer/core/money/naira';
import type { SavedTopUps } from '@money-transfer/core/top-ups/api';
import { expect } from '@playwright/test';
import { button, field, press, row } from '../support/screens';
import { chooseMonthly2Gb, DAD, MUM, payAndSee, validityTab } from '../support/top-ups';
import { shown } from '../support/transfers';
import { goHome, type Cases, type Scene } from './case';

const savedOf = ({ user }: Scene) => user.api.get<SavedTopUps>('/top-ups/saved');
const favourite = ({ page }: Scene) => page.getByRole('checkbox', { name: 'Favourite' });

export const TOP_UP_CASES: Cases = {
  async 'PUT /top-ups/numbers/:phone'(scene) {
    const { page } = scene;
    await goHome(scene);
    await press(page, 'Airtime', 'People', 'Add a person');
    await field(page, 'Name').fill('Mum');
    await field(page, 'Their number').fill(MUM);
    await press(page, 'Save');
    await expect(button(page, 'Edit Mum')).toBeVisible();
    expect((await savedOf(scene)).numbers).toMatchObject([{ phone: MUM, name: 'Mum' }]);
  },

  async 'DELETE /top-ups/numbers/:phone'(scene) {
    const { page } = scene;
    await press(page, 'Edit Mum', 'Remove');
    const dialog = page.getByRole('dialog', { name: /^Remove .*\?/ });
    await dialog.getByRole('button', { name: 'Remove' }).click();
    await expect(field(page, 'Search people')).toBeVisible();
    await expect(button(page, 'Edit Mum')).toBeHidden();
    expect((await savedOf(scene)).numbers).toEqual([]);
    await press(page, 'Close');
  },

  async 'POST /payments'({ page, user }) {
    const before = await user.balanceKobo();
    await field(page, 'Phone number').fill(MUM);
    await press(page, '₦100', 'Continue');
    await payAndSee(page, user);
    expect(await user.balanceKobo()).toBe(before - naira(100));
    await press(page, 'Done');
  },

  async 'POST /top-ups/lists'(scene) {
    const { page } = scene;
    await press(page, 'Airtime', 'More', /Several people at once/);
    for (const phone of [MUM, DAD]) {
      await press(page, 'Add airtime');
      await field(page, 'Phone number').fill(phone);
      await press(page, '₦500', 'Add to list');
    }
    await press(page, 'Save this list');
    await field(page, 'List name').fill('Family');
    await press(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    expect((await savedOf(scene)).lists).toMatchObject([{ name: 'Family' }]);
  },

  async 'PUT /top-ups/lists/:id'(scene) {
    const { page } = scene;
    await press(page, 'Rename');
    await field(page, 'List name').fill('Family at home');
    await press(page, 'Save');
    await expect(shown(page, 'Saved as Family at home')).toBeVisible();
    expect((await savedOf(scene)).lists).toMatchObject([{ name: 'Family at home' }]);
  },

  async 'POST /payments/batch'({ page, user }) {
    const before = await user.balanceKobo();
    await press(page, 'Continue with ₦1,000');
    await payAndSee(page, user);
    expect(await user.balanceKobo()).toBe(before - naira(1_000));
    await press(page, 'Done');
  },

  async 'DELETE /top-ups/lists/:id'(scene) {
    const { page } = scene;
    await press(page, 'Airtime', 'More', /Several people at once/, /^Remove Family/, 'Remove');
    await expect(shown(page, 'Top up everyone with one PIN')).toBeVisible();
    await expect(row(page, /^Family/)).toBeHidden();
    expect((await savedOf(scene)).lists).toEqual([]);
  },

  async 'PUT /top-ups/favourites/:id'(scene) {
    await goHome(scene);
    await press(scene.page, 'Data');
    await chooseMonthly2Gb(scene.page);
    await favourite(scene).click();
    await expect(validityTab(scene.page, 'Favourites')).toBeVisible();
    await expect(favourite(scene)).toBeChecked();
    expect((await savedOf(scene)).favouriteIds).toHaveLength(1);
  },

  async 'DELETE /top-ups/favourites/:id'(scene) {
    await favourite(scene).click();
    await expect(validityTab(scene.page, 'Favourites')).toBeHidden();
    await expect(favourite(scene)).not.toBeChecked();
    expect((await savedOf(scene)).favouriteIds).toEqual([]);
  },

  async 'PUT /top-ups/reminders'(scene) {
    const reminders = scene.page.getByRole('switch', { name: 'Data expiry reminders' });
    await press(scene.page, 'More');
    await reminders.click();
    await expect.poll(async () => (await savedOf(scene)).remindersOn).toBe(false);
    await expect(reminders).not.toBeChecked();
  },
};
