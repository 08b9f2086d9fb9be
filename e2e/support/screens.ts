import type { Challenge, Tokens, Verified } from '@money-transfer/core/people/api/auth';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Api } from './api';
import type { SandboxControls } from './sandbox';
import { holdSessionIn } from './session';
import type { Person, TestUser } from './users';

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

/** A button that is known by a part of its spoken label. */
export const row = (page: Page, label: string | RegExp): Locator =>
  page.getByRole('button', { name: label });

export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

/** Skips the fields of screens further down the stack. */
export const field = (page: Page, label: string): Locator =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const lockScreen = (page: Page): Locator => heading(page, 'Welcome back');

/** Presses buttons, one after another. */
export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const buttons = page.getByRole('button', { name, exact: true });
    // A sheet comes last in the document, so its button wins over one of the same name beneath it.
    await (typeof name === 'string' ? buttons.last() : buttons.first()).click();
  }
}

/** Types on whichever PIN pad is showing. */
export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await button(page, digit).click();
}

export async function unlock(page: Page, { signInPin }: Pick<Person, 'signInPin'>): Promise<void> {
  await expect(lockScreen(page)).toBeVisible();
  await enterPin(page, signInPin);
  // The cached screens open at once. The lock waits out of sight until the server has answered.
  await expect(page.getByText('Welcome back', { exact: true })).toHaveCount(0);
}

/** Starts the app afresh, and unlocks it. */
export async function restart(page: Page, user: Pick<Person, 'signInPin'>): Promise<void> {
  await page.reload();
  await unlock(page, user);
}

export async function openSetting(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

/** Switching tabs does not change a headless page's visibility, so this does. */
export async function setVisibility(page: Page, state: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Ends on the Lock screen. */
export async function backgroundAndReturn(page: Page): Promise<void> {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(lockScreen(page)).toBeVisible();
}

/** From a fresh install to asking for the SMS code. */
export async function startSignUp(page: Page, person: Person): Promise<void> {
  await page.goto('/app/');
  await button(page, 'Create account').click();
  await fillSignUp(page, person);
}

export async function fillSignUp(page: Page, person: Person): Promise<void> {
  await field(page, 'Phone number').fill(person.phone);
  await field(page, 'First name').fill(person.firstName);
  await field(page, 'Last name').fill(person.lastName);
  await field(page, 'Email').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Continue').click();
}

/** From a fresh install to Home. */
export async function signUpInApp(
  page: Page,
  sandbox: SandboxControls,
  person: Person,
): Promise<void> {
  await startSignUp(page, person);
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));
  const { signInPin, transactionPin } = person;
  for (const pin of [signInPin, signInPin, transactionPin, transactionPin])
    await enterPin(page, pin);
  await expect(heading(page, 'Set your PINs')).toBeHidden();
}

/** From the Sign in screen to whatever follows the SMS code. */
export async function signInInApp(
  page: Page,
  sandbox: SandboxControls,
  person: Person,
): Promise<void> {
  holdSessionIn(page, person.phone);
  await field(page, 'Phone number').fill(person.phone);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Continue').click();
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));
}

/** Gives the password and the SMS code on another device, which signs nobody out. */
export async function beginSignInElsewhere(
  visitor: Api,
  sandbox: SandboxControls,
  { phone, password }: Person,
): Promise<Verified> {
  const { challengeId } = await visitor.post<Challenge>('/auth/signin', { phone, password });
  return visitor.post('/auth/verify', { challengeId, code: await sandbox.smsCode(phone) });
}

/** Signs in on a new device, over the API. That signs the last one out, and starts a first day. */
export async function signInElsewhere(
  visitor: Api,
  sandbox: SandboxControls,
  user: TestUser,
): Promise<TestUser> {
  const { signInPin, transactionPin } = user;
  const verified = await beginSignInElsewhere(visitor, sandbox, user);
  const pins = { refreshToken: verified.refreshToken, signInPin, transactionPin };
  return { ...user, ...verified, ...(await visitor.post<Tokens>('/auth/pins', pins)) };
}

/** The quick way to an unlocked Home. The browser becomes the device that the user is signed in on. */
export async function openApp(page: Page, user: TestUser): Promise<void> {
  const { phone, deviceToken, refreshToken, feedToken } = user;
  holdSessionIn(page, phone);
  const stored = {
    'device.installed': true,
    'device.secret.deviceToken': deviceToken,
    'device.secret.session': { resumeAt: 'locked', phone, refreshToken, feedToken },
  };
  await page.addInitScript((entries) => {
    if (location.protocol !== 'http:' || localStorage.getItem('device.installed')) return;
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
  await page.goto('/app/');
  await unlock(page, user);
}

/** Presses a copy button, and returns what it put on the clipboard. */
export async function copied(page: Page, label: string): Promise<string> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, `Copy ${label}`).click();
  return page.evaluate(() => navigator.clipboard.readText());
}
