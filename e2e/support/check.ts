import type { Locator, Page } from '@playwright/test';
import { field } from './screens';

export const questionBox = (page: Page): Locator =>
  field(page, 'Amount, name, reference or message');

export const answer = (page: Page): Locator => page.getByTestId('answer');

export const answerPanel = (page: Page): Locator =>
  page.getByRole('status').filter({ has: answer(page) });

export const creditRows = (page: Page): Locator => page.getByTestId('credit-row');
