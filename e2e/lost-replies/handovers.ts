import { expect } from '@playwright/test';
import { creditRows } from '../support/check';
import { press } from '../support/screens';
import { goHome, type Cases } from './case';

export const HANDOVER_CASES: Cases = {
  async 'PUT /credits/:id/handover'(scene) {
    const { page, user } = scene;
    await goHome(scene);
    await press(page, 'Has it landed?', /^Hand over for/);
    await expect(page.getByText(/^Handed over for/)).toBeVisible();
    expect(await user.api.get('/credits?status=handed_over')).toHaveProperty('items.length', 1);
  },

  async 'DELETE /credits/:id/handover'({ page, user }) {
    await press(page, 'Add a note, or undo', 'Undo “Handed over”');
    await expect(page.getByText(/^Handed over for/)).toHaveCount(0);
    await expect(creditRows(page).first()).toContainText('Hand over');
    expect(await user.api.get('/credits?status=handed_over')).toHaveProperty('items', []);
  },
};
