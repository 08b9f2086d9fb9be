import { naira } from '@money-transfer/core/money/naira';
import { ROUTES } from '@money-transfer/core/routes';
import type { Page } from '@playwright/test';
import { CASES, WITHOUT_CASE } from './lost-replies/all';
import { issueCard, openCard } from './support/cards';
import { cutOffDuring, loseReplies } from './support/connection';
import { expect, test } from './support/fixtures';
import {
  button,
  enterPin,
  field,
  heading,
  openApp,
  openSetting,
  press,
  startSignUp,
  unlock,
} from './support/screens';
import { shown } from './support/transfers';
import { newPerson } from './support/users';

const FAILURE =
  /did not go through|could not (reach|confirm)|did not reach|Not (saved|changed|removed|marked|confirmed)|We have just sent/;

/** A notice leaves by itself, so each failure is caught as it is drawn. */
async function recordFailures(page: Page, seen: Set<string>) {
  await page.exposeFunction('reportFailure', (words: string) => void seen.add(words));
  await page.addInitScript((source) => {
    new MutationObserver(() => {
      const [words] = new RegExp(source).exec(document.body?.textContent ?? '') ?? [];
      if (words) window['reportFailure'](words);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  }, FAILURE.source);
}

test('every route that is not a GET has a lost-reply case, or a reason to have none', () => {
  const changing = Object.keys(ROUTES).filter((name) => !name.startsWith('GET '));
  expect([...Object.keys(CASES), ...Object.keys(WITHOUT_CASE)].sort()).toEqual(changing.sort());
});

test('each kind of change, its reply lost, is made once and shown as it is', async ({
  page,
  browser,
  createUser,
  sandbox,
}) => {
  test.setTimeout(900_000);
  const user = await createUser({ balanceKobo: naira(26_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  const newPage = await browser.newPage();
  const scene = { page, user, cardId: card.id, sandbox, newPage, newcomer: newPerson() };
  const phones = [page, newPage];
  const failures = new Set<string>();
  for (const phone of phones) await recordFailures(phone, failures);
  await openApp(page, user);

  for (const [route, makeChange] of Object.entries(CASES)) {
    await test.step(route, async () => {
      const counts = await Promise.all(phones.map((phone) => loseReplies(phone, route)));
      await makeChange(scene);
      await expect.poll(() => counts.some((lost) => lost() > 0), 'a reply was lost').toBe(true);
      for (const phone of phones) await phone.unrouteAll({ behavior: 'ignoreErrors' });
      expect([...failures], 'failures that the app claimed').toEqual([]);
    });
  }
  await newPage.close();
});

test('a withdrawal that loses the line is unknown, cannot be doubled, and is told of later', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const user = await createUser({ balanceKobo: naira(6_000) });
  await issueCard(user, sandbox, naira(5_000));
  await openApp(page, user);
  await openCard(page);
  await press(page, 'Manage');
  async function withdraw() {
    await press(page, 'Withdraw to wallet');
    await field(page, 'Amount').fill('1000');
    await press(page, 'Continue');
    await enterPin(page, user.transactionPin);
  }

  await loseReplies(page, 'POST /cards/:id/withdraw');
  await page.route('**/requests/outcome', (route) => route.abort());
  await withdraw();
  await expect(page.getByRole('dialog')).toContainText('No answer yet to your withdrawal');
  await snap('withdrawal-unanswered');
  await press(page, 'Close', 'Back');
  await withdraw();
  await expect(page.getByRole('dialog')).toContainText('we sent nothing new');
  await snap('withdrawal-still-waiting');

  await page.reload();
  await unlock(page, user);
  await expect(shown(page, /^No answer yet to your withdrawal/)).toBeVisible();
  await snap('withdrawal-unanswered-home');
  const told = page.waitForFunction(() =>
    document.body.textContent.includes('Your withdrawal went through'),
  );
  await page.unrouteAll();
  await told;
  await expect(shown(page, /^No answer yet/)).toBeHidden();
  expect(await user.balanceKobo()).toBe(naira(1_000));
});

test('after a PIN change that lost the line, the Lock screen says which PIN stands', async ({
  page,
  openWallet,
  snap,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const user = await openWallet();
  await openSetting(page, 'Change sign-in PIN');
  await cutOffDuring(page, '/account/pins/signInPin');
  await enterPin(page, user.signInPin + '4817' + '4817');
  await expect(shown(page, /No answer yet to your PIN change/)).toBeVisible();
  await snap('pin-change-unanswered');

  await page.reload();
  await enterPin(page, user.signInPin);
  await expect(page.getByText(/could not reach the server/)).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Your PIN change went through.')).toBeVisible();
  await unlock(page, { signInPin: '4817' });
  await expect(heading(page, 'Hello, Ada')).toBeVisible();
  await expect(button(page, 'Airtime')).toBeVisible();
});

test('PINs that were set just as the app closed are asked for, not called wrong', async ({
  page,
  sandbox,
}) => {
  const person = newPerson();
  const { signInPin, transactionPin } = person;
  await loseReplies(page, 'POST /auth/pins');
  await page.route('**/requests/outcome', (route) => route.abort());
  await startSignUp(page, person);
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));
  await enterPin(page, signInPin + signInPin + transactionPin + transactionPin);
  await expect(shown(page, /^No answer yet/)).toBeVisible();
  await page.reload();
  await page.unrouteAll();

  await enterPin(page, '4817' + '4817' + '6172' + '6172');
  await expect(page.getByText(/^Your PINs were set on an earlier try/)).toBeVisible();
  await enterPin(page, signInPin + signInPin + transactionPin + transactionPin);
  await expect(heading(page, 'Hello, Ada')).toBeVisible();
});
