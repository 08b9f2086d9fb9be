import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { naira } from '@money-transfer/core/money/naira';
import { BUILT_COMMAND, launchDemo } from '../scripts/demo-process';
import { expect, test } from './support/fixtures';
import { sandboxAt } from './support/sandbox';
import { button, openApp } from './support/screens';
import { balance, shown, tab, transactionRows } from './support/transfers';
import { signUpOverApi } from './support/users';

// The operator's commands need the demo's folder to themselves, so this test has a demo of its own.
const data = mkdtempSync(join(tmpdir(), 'money-transfer-debt-'));

function flag(...args: string[]): string {
  const [node, command] = BUILT_COMMAND;
  const options = ['--data', data, '--reason', 'Recalled by the bank.', '--by', 'Operations'];
  const env = { ...process.env, DATABASE_URL: undefined };
  return execFileSync(node, [command, 'flag', ...args, ...options], {
    encoding: 'utf8',
    env,
  }).trim();
}

test.afterAll(() => rmSync(data, { recursive: true }));

test('a recalled credit leaves a debt that the user sees, and pays off', async ({
  browser,
  snap,
}) => {
  test.slow();
  let demo = await launchDemo({ data });
  try {
    const user = await signUpOverApi(demo.serverUrl, sandboxAt(demo.sandboxUrl), {
      balanceKobo: naira(5_000),
    });
    const { items } = await user.api.get<{ items: { id: string }[] }>('/transactions');
    await user.pay({
      type: 'airtime',
      phone: user.phone,
      network: 'mtn',
      amountKobo: naira(2_000),
    });
    await demo.stop();
    flag('recover', flag('open', items[0]?.id ?? ''));
    demo = await launchDemo({ data });

    const page = await browser.newPage({ baseURL: demo.serverUrl });
    await openApp(page, user);
    await expect(balance(page)).toHaveText('₦0.00');
    await expect(shown(page, /You owe ₦2,000.00/)).toBeVisible();
    await snap('debt-home', page);
    await button(page, 'Hide balance').click();
    await expect(shown(page, /You owe ₦•••/)).toBeVisible();
    await button(page, 'Show balance').click();

    await sandboxAt(demo.sandboxUrl).credit(user.accountNumber, naira(2_500));
    await expect(page.getByRole('alert').filter({ hasText: /^\w*\+₦2,500From / })).toBeVisible();
    await expect(balance(page)).toHaveText('₦500.00');
    await expect(shown(page, /You owe ₦2,000.00 after/)).toBeHidden();

    await tab(page, 'History').click();
    await expect(transactionRows(page)).toHaveText([
      /\+₦2,500.00/,
      /−₦5,000.00/,
      /−₦2,000.00/,
      /\+₦5,000.00/,
    ]);
    await snap('debt-history', page);
    await transactionRows(page).nth(1).click();
    await expect(shown(page, 'This is a correction. It was credited in error.')).toBeVisible();
    await snap('debt-receipt', page);
    await page.getByText('View what was taken back').click();
    await expect(shown(page, 'This money was later taken back.')).toBeVisible();
    await page.close();
  } finally {
    await demo.stop();
  }
});
