import { randomUUID } from 'node:crypto';
import type { CardList, CardSecrets, VirtualCard } from '@money-transfer/core/cards/api';
import { naira } from '@money-transfer/core/money/naira';
import type { CardOutcome } from '@money-transfer/sandbox/cards/control';
import { expect } from '@playwright/test';
import { openCard, pressWithPin } from '../support/cards';
import { button, enterPin, field, press, row } from '../support/screens';
import { shown } from '../support/transfers';
import type { Cases, Scene } from './case';

const cardOf = ({ user, cardId }: Scene) => user.api.get<VirtualCard>(`/cards/${cardId}`);

export const CARD_CASES: Cases = {
  async 'POST /cards/:id/freeze'(scene) {
    await openCard(scene.page);
    await press(scene.page, 'Freeze');
    await expect(shown(scene.page, 'Frozen')).toBeVisible();
    expect(await cardOf(scene)).toMatchObject({ status: 'frozen' });
  },

  async 'POST /cards/:id/unfreeze'(scene) {
    await pressWithPin(scene.page, 'Unfreeze', scene.user.transactionPin);
    await expect(shown(scene.page, 'Active')).toBeVisible();
    expect(await cardOf(scene)).toMatchObject({ status: 'active' });
  },

  async 'POST /cards/:id/open-once'(scene) {
    const { page, user } = scene;
    await press(page, 'Freeze', 'Unfreeze');
    await page.getByRole('switch', { name: 'Open for one payment' }).click();
    await enterPin(page, user.transactionPin);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, 'Open for one payment')).toBeVisible();
    expect((await cardOf(scene)).openUntil).not.toBeNull();
  },

  async 'POST /card-approvals/:id'({ page, user, sandbox, cardId }) {
    const pin = user.transactionPin;
    const { number } = await user.api.post<CardSecrets>(`/cards/${cardId}/reveal`, { pin });
    const challenge = { action: 'challenge', number, amountKobo: naira(500) };
    const { challengeId } = await sandbox.post<CardOutcome>('/control/card', challenge);
    await press(page, 'Review it');
    await pressWithPin(page, 'Approve', pin);
    await expect(shown(page, 'Go back to the checkout to finish.')).toBeVisible();
    expect(await sandbox.get(`/control/card/challenges/${challengeId}`)).toEqual({
      status: 'approved',
    });
    await press(page, 'Done');
  },

  async 'PATCH /cards/:id'(scene) {
    const { page } = scene;
    await press(page, 'Manage', /Spending limits/);
    await field(page, 'For a day').fill('2000');
    await press(page, 'Save');
    await expect(row(page, 'Spending limits')).toContainText('₦2,000 a day');
    expect(await cardOf(scene)).toMatchObject({ controls: { dailyLimitKobo: naira(2_000) } });
  },

  async 'POST /cards/:id/withdraw'(scene) {
    const { page, user } = scene;
    await press(page, 'Withdraw to wallet');
    await field(page, 'Amount').fill('1000');
    await pressWithPin(page, 'Continue', user.transactionPin);
    await expect(button(page, 'Manage')).toBeVisible();
    await expect(shown(page, '₦4,000.00')).toBeVisible();
    expect(await user.balanceKobo()).toBe(naira(21_000));
  },

  async 'POST /card-purchases/:id/dispute'({ page, user, sandbox, cardId }) {
    const pin = user.transactionPin;
    const { number } = await user.api.post<CardSecrets>(`/cards/${cardId}/reveal`, { pin });
    const clearingId = randomUUID();
    const capture = { number, clearingId, amountKobo: naira(500), merchant: 'Kemi Gadgets' };
    await sandbox.post('/control/card', { ...capture, action: 'capture' });
    await press(page, /^Kemi Gadgets, /, /I don’t recognise this/, /Dispute this purchase/);
    await press(page, /^What went wrong/);
    await page.getByRole('dialog').getByText('I was charged twice').click();
    await press(page, 'Send dispute');
    await expect(shown(page, /^The card's issuer is taking it up/)).toBeVisible();
    expect(await user.api.get('/disputes')).toMatchObject({ items: [{ reason: 'duplicate' }] });
    await sandbox.post('/control/disputes/decide', { clearingId, status: 'won' });
    await press(page, 'Back');
  },

  async 'POST /cards/:id/replace'({ page, user }) {
    await press(page, /Replace the card/);
    await pressWithPin(page, 'Replace card', user.transactionPin);
    await press(page, 'View new card');
    expect((await user.api.get<CardList>('/cards')).items).toHaveLength(2);
  },

  async 'POST /cards/:id/terminate'({ page, user }) {
    await press(page, 'Manage', 'Terminate card');
    await pressWithPin(page, 'Terminate card', user.transactionPin);
    await expect(shown(page, /^You terminated this card/)).toBeVisible();
    expect(await user.balanceKobo()).toBe(naira(25_000));
  },
};
