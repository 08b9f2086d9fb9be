import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { TOTP } from 'otpauth';
import { BUILT_COMMAND, launchDemo } from '../scripts/demo-process';
import { giveCode, givePassword } from './support/console';
import { button, field, heading } from './support/screens';

const email = 'bisi@example.com';

test('an agent sets up an authenticator, and the operator resets it and disables them', async ({
  page,
}) => {
  test.slow();
  const data = mkdtempSync(join(tmpdir(), 'money-transfer-agent-'));
  const [node, program] = BUILT_COMMAND;
  let demo = await launchDemo({ data });

  /** A demo's folder takes a command only while the demo is stopped. */
  async function operator(...words) {
    await demo.stop();
    const { status, stdout, stderr } = spawnSync(
      node,
      [program, 'agent', ...words, '--data', data],
      {
        encoding: 'utf8',
        env: { ...process.env, DATABASE_URL: undefined },
      },
    );
    demo = await launchDemo({ data });
    await page.goto(`${demo.serverUrl}/console`);
    if (status !== 0) throw new Error(stderr);
    return stdout.trim().split('\n').at(-1);
  }
  async function enrol() {
    await expect(heading(page, 'Set up your authenticator')).toBeVisible();
    const secret = (await page.locator('code').innerText()).replaceAll(' ', '');
    const code = new TOTP({ secret }).generate();
    await giveCode(page, code);
    await expect(heading(page, 'Tickets')).toBeVisible();
    return code;
  }

  try {
    const password = await operator('create', 'Bisi@Example.com', '--name', 'Bísí');
    await givePassword(page, { email, password });
    await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await page.screenshot({
      path: new URL('screenshots/console-enrol.png', import.meta.url).pathname,
    });
    const used = await enrol();

    await button(page, 'Sign out').click();
    await givePassword(page, { email, password });
    await expect(page.getByText('Lost your phone? Ask your operator')).toBeVisible();
    await giveCode(page, used);
    await expect(field(page, 'Code from the app')).toHaveAccessibleDescription(/4 attempts left/);

    await operator('reset', email);
    await givePassword(page, { email, password });
    await enrol();
    await expect(page.getByText('Bísí')).toBeAttached();

    await expect(operator('disable', 'nobody@example.com')).rejects.toThrow(
      'No agent has the address nobody@example.com.',
    );
    await expect(heading(page, 'Tickets')).toBeVisible();
    await operator('disable', email);
    await expect(heading(page, 'Sign in')).toBeVisible();
  } finally {
    await demo.stop();
    rmSync(data, { recursive: true });
  }
});
