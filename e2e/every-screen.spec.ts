import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { tour } from './tour/chapters';
import { atRest } from './tour/walk';

const CONTROLS = `input, textarea, ${['button', 'tab', 'radio', 'switch', 'checkbox', 'link']
  .map((role) => `[role=${role}]`)
  .join()}`;

async function seriousViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Icons are letters of a font, so a name must have a real letter or digit to be spoken. */
const faultyControls = (page) =>
  page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const name = control.ariaLabel ?? control.textContent;
        const { offsetWidth: width, offsetHeight: height } = control;
        if (!/[\p{L}\d]/u.test(name)) return `unnamed: ${control.outerHTML}`;
        return Math.min(width, height) < 44 ? `${name} is ${width}×${height}` : [];
      }),
  );

// As narrow as the smallest phone, and tall enough that axe sees what would scroll.
test.use({ viewport: { width: 320, height: 1_200 } });

tour(async (page, name) => {
  expect.soft(await faultyControls(page), name).toEqual([]);
  expect.soft(await seriousViolations(new AxeBuilder({ page })), name).toEqual([]);

  // The themes differ only in colour.
  await page.emulateMedia({ colorScheme: 'dark' });
  await atRest(page);
  const contrast = new AxeBuilder({ page }).withRules('color-contrast');
  expect.soft(await seriousViolations(contrast), `${name}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
});
