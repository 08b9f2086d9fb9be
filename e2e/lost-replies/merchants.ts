import type { SubscriptionList } from '@money-transfer/core/cards/subscriptions/api';
import { naira } from '@money-transfer/core/money/naira';
import { expect } from '@playwright/test';
import { openCard } from '../support/cards';
import { button, enterPin, field, press } from '../support/screens';
import { shown } from '../support/transfers';
import { goHome, type Cases, type Scene } from './case';

const plansOf = async ({ user }: Scene) =>
  (await user.api.get<SubscriptionList>('/subscriptions')).items;

/** They start on Home, and leave the card with the money that it had. */
export const MERCHANT_CASES: Cases = {
  async 'POST /merchants/names'({ page, user, sandbox, cardId }) {
    const pin = user.transactionPin;
    const { number } = await user.api.post<{ number: string }>(`/cards/${cardId}/reveal`, { pin });
    for (const merchant of ['ZENTRO', 'OLD MILL']) {
      for (const action of ['capture', 'refund']) {
        await sandbox.post('/control/card', { number, action, merchant, amountKobo: naira(10) });
      }
    }
    await openCard(page);
    await press(page, /^Zentro, −₦10.00/, 'Rename or correct merchant');
    await field(page, 'What you call it').fill('Gym');
    await press(page, 'Rename');
    await expect(shown(page, 'Gym')).toBeVisible();
  },

  async 'POST /merchants/pairs'({ page, user }) {
    await press(page, 'Same as another merchant');
    await page.getByRole('dialog').getByText('Old Mill', { exact: true }).click();
    await enterPin(page, user.transactionPin);
    await expect(button(page, 'Not them: ZENTRO')).toBeVisible();
  },

  async 'POST /subscriptions'(scene) {
    await press(scene.page, 'Back', 'Mark as a subscription');
    await scene.page.getByRole('dialog').getByText('Every month').click();
    await expect(shown(scene.page, '₦10 a month')).toBeVisible();
    expect(await plansOf(scene)).toHaveLength(1);
  },

  async 'PATCH /subscriptions/:id'(scene) {
    await press(scene.page, /₦10 a month/, 'This is not a subscription');
    await expect(shown(scene.page, 'No subscriptions')).toBeVisible();
    expect(await plansOf(scene)).toEqual([]);
  },

  async 'PUT /cards/:id/trial'(scene) {
    const { page, user } = scene;
    await press(page, 'Back', 'Back', 'Manage', /^Free-trial card/);
    await page.getByRole('dialog').getByText('7 days').click();
    await expect(shown(page, /^The trial ends on/)).toBeVisible();
    await press(page, 'Back', 'Agree to pay');
    await enterPin(page, user.transactionPin);
    await expect(shown(page, /^Your trial ends/)).toBeHidden();
    await goHome(scene);
  },
};
