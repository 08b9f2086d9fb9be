import { expect } from '@playwright/test';
import { button, press } from '../support/screens';
import { makeAssistantLink } from '../support/stall';
import { goHome, type Cases } from './case';

export const STALL_CASES: Cases = {
  async 'POST /assistant-links'(scene) {
    await goHome(scene);
    const [, linkSecret] = (await makeAssistantLink(scene.page, scene.user, 'Chidi')).split('#');
    await scene.user.api.post('/counter/watch', { linkSecret });
    expect(await scene.user.api.get('/assistant-links')).toMatchObject({
      items: [{ name: 'Chidi' }],
    });
  },

  async 'DELETE /assistant-links/:id'({ page, user }) {
    await press(page, 'Revoke Chidi’s link', 'Revoke');
    await expect(button(page, 'Make link')).toBeVisible();
    expect(await user.api.get('/assistant-links')).toMatchObject({ items: [] });
  },

  async 'PUT /day/summary'({ page, user }) {
    await press(page, 'Back', /The day/);
    await page.getByRole('radio', { name: '10 pm' }).click();
    await expect(page.getByRole('radio', { name: '10 pm' })).toBeChecked();
    expect(await user.api.get('/day/summary')).toEqual({ hour: 22 });
  },
};
