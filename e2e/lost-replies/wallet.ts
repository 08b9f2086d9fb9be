// Beneficiaries, swaps, tickets and alerts.
import type { Page as List } from '@money-transfer/core/common/api';
import { expect } from '@playwright/test';
import { bell, inboxRows } from '../support/alerts';
import { field, openSetting, press, row } from '../support/screens';
import { enterAccount, shown } from '../support/transfers';
import { goHome, type Cases, type Scene } from './case';

const listOf = async ({ user }: Scene, path: string) =>
  (await user.api.get<List<{ id: string; title?: string }>>(path)).items;

async function startSwap({ page }: Scene): Promise<void> {
  await press(page, 'Swap');
  await field(page, 'Airtime to swap').fill('1000');
  await press(page, 'Continue');
  await expect(shown(page, 'Submitted')).toBeVisible();
}

export const WALLET_CASES: Cases = {
  async 'POST /beneficiaries'(scene) {
    await goHome(scene);
    await enterAccount(scene.page, '0123456789');
    await press(scene.page, 'Save as beneficiary');
    await expect(row(scene.page, /^(?!Bank:).*, Zenith/)).toBeVisible();
    expect(await listOf(scene, '/beneficiaries')).toHaveLength(1);
  },

  async 'DELETE /beneficiaries/:id'(scene) {
    await press(scene.page, 'Manage', /^Remove /, 'Remove');
    await expect(shown(scene.page, /add your first beneficiary/)).toBeVisible();
    expect(await listOf(scene, '/beneficiaries')).toEqual([]);
  },

  async 'POST /swaps'(scene) {
    await goHome(scene);
    await startSwap(scene);
    expect(await listOf(scene, '/swaps')).toMatchObject([{ status: 'submitted' }]);
  },

  async 'POST /swaps/:id/cancel'(scene) {
    await press(scene.page, 'Cancel swap', 'Yes, cancel it');
    await expect(shown(scene.page, 'You cancelled it.')).toBeVisible();
    expect(await listOf(scene, '/swaps')).toMatchObject([{ reason: 'You cancelled it.' }]);
    await press(scene.page, 'Done');
  },

  async 'POST /swaps/:id/sent'(scene) {
    await startSwap(scene);
    await press(scene.page, 'I have sent');
    await expect(shown(scene.page, 'Verifying')).toBeVisible();
    expect((await listOf(scene, '/swaps'))[0]).toMatchObject({ status: 'verifying' });
    await press(scene.page, 'Done');
  },

  async 'POST /tickets'(scene) {
    const { page } = scene;
    await press(page, 'Support', 'New ticket');
    await field(page, 'Subject').fill('A question');
    await field(page, 'Message').fill('How do I get a statement?');
    await press(page, 'Send to support');
    await expect(field(page, 'Your message')).toBeVisible();
    expect(await listOf(scene, '/tickets')).toMatchObject([{ subject: 'A question' }]);
  },

  async 'POST /tickets/:id/messages'(scene) {
    const { page, user } = scene;
    await field(page, 'Your message').fill('It is for my landlord.');
    await press(page, 'Send message');
    await expect(field(page, 'Your message')).toHaveValue('');
    await expect(shown(page, 'It is for my landlord.')).toHaveCount(1);
    const [ticket] = await listOf(scene, '/tickets');
    expect(await user.api.get(`/tickets/${ticket?.id}`)).toHaveProperty('messages.length', 2);
  },

  async 'PATCH /alerts/settings'(scene) {
    const { page, user } = scene;
    await goHome(scene);
    await openSetting(page, 'Notifications');
    await row(page, 'Low-balance warning').click();
    await field(page, 'Amount').fill('1000');
    await press(page, 'Save');
    await expect(row(page, 'Low-balance warning')).toContainText('Below ₦1,000');
    expect(await user.api.get('/alerts/settings')).toMatchObject({ lowBalanceKobo: 100_000 });
  },

  async 'POST /alerts/test'(scene) {
    await press(scene.page, /Alert check-up/, 'Send a test alert');
    await expect(shown(scene.page, /^A closed app is reached/)).toBeVisible();
    expect(await listOf(scene, '/alerts?filter=test')).toHaveLength(1);
  },

  async 'POST /alerts/:id/read'(scene) {
    const { page } = scene;
    await goHome(scene);
    const unreadCount = (await listOf(scene, '/alerts?filter=unread')).length;
    await bell(page).click();
    await inboxRows(page, /^Unread.*Test alert/).click();
    await press(page, 'Back');
    await expect(shown(page, `${unreadCount - 1} unread`)).toBeVisible();
    expect(await listOf(scene, '/alerts?filter=test')).toMatchObject([{ read: true }]);
  },

  async 'POST /alerts/read'(scene) {
    await press(scene.page, 'Mark all read');
    await expect(inboxRows(scene.page, /^Unread/)).toHaveCount(0);
    expect(await listOf(scene, '/alerts?filter=unread')).toEqual([]);
  },
};
