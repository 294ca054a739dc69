import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { translateKey as t } from '@/locales/i18n';
import { DEMO_LOGINS } from '@/server/dev/logins';
import type { Schemas } from '@/types/api';
import { expect, test } from './fixtures';
import type { Phone } from './phone';

// Longer than a sheet's animation, which JavaScript drives and Playwright cannot skip.
const SETTLE_TIME_MS = 400;

function getOutputPath(fileName: string): string {
  return `screenshots/${test.info().project.name.replace('screenshots-', '')}/${fileName}`;
}

/** Signs in to the main demo organization. */
export async function signInToDemo(phone: Phone, role: Schemas['Role']): Promise<Phone> {
  await phone.signIn(DEMO_LOGINS[role].email);
  const picker = phone.getText(t('auth.picker.title'));
  const score = phone.getText(t('dashboard.score'));
  await expect(picker.or(score)).toBeVisible();
  if (await picker.isVisible()) await phone.tap('Marmara Kimya');
  await expect(score).toBeVisible();
  return phone;
}

/** Saves the screen. With CHECK_ACCESSIBILITY set, it also fails the test on a WCAG A or AA violation. */
export async function captureScreen({ page }: Phone, name: string, { isLoading = false } = {}): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS / 2);
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: t('common.loading'), exact: true })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_TIME_MS / 2);
  await page.screenshot({ path: getOutputPath(`${name}.png`) });
  if (!process.env.CHECK_ACCESSIBILITY) return;

  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/** The page heights at which the signatures or footer start a page. Columns break as pages do, and can be measured. */
function listOrphaningPageHeights(printPage: Page): Promise<number[]> {
  return printPage.evaluate(() =>
    Array.from({ length: 30 }, (_, index) => 450 + index * 20).filter((heightPx) => {
      document.documentElement.style.cssText += `width: 700px; height: ${heightPx}px; columns: 700px; column-fill: auto`;
      return [...document.querySelectorAll('.signatures, footer')].some((element) => {
        const previous = element.previousElementSibling;
        const lastContent = previous?.querySelector('tbody > tr:last-child') ?? previous;
        const previousBox = [...(lastContent?.getClientRects() ?? [])].at(-1);
        return !previousBox?.height || previousBox.right < element.getBoundingClientRect().left;
      });
    }),
  );
}

/** Prints to a PDF file the report that `shareReport` shares, and resolves to its text. */
export async function captureReport({ page }: Phone, name: string, shareReport: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), shareReport()]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: getOutputPath(`${name}.pdf`), preferCSSPageSize: true, printBackground: true });
  const text = await printPage.locator('body').innerText();
  expect(await listOrphaningPageHeights(printPage), `page breaks of ${name}`).toEqual([]);
  await printPage.close();
  return text;
}
