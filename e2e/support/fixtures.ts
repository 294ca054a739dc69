import { test as base, type BrowserContext, expect } from '@playwright/test';
import { i18n } from '@/locales/i18n';
import { TestApi } from './api';
import { Phone } from './phone';

// Chromium logs every refused or offline request, and three libraries log what they lack in a browser.
const EXPECTED_LOG_PATTERN =
  /Failed to load resource|WebSocket connection|\[expo-notifications\]|`useNativeDriver`|Tmpfile is not implemented/;

interface Fixtures {
  api: TestApi;
  /** Opens the app with its own storage, and signs `account` in if given. */
  openPhone(account?: { email: string }): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  api: ({ request }, provide) => provide(new TestApi(request)),

  async openPhone({ browser, locale }, provide) {
    await i18n.changeLanguage(locale === 'tr' ? 'tr' : 'en');
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !EXPECTED_LOG_PATTERN.test(message.text())) errors.push(message.text());
      });
      await page.goto('/');
      const phone = new Phone(page);
      if (account) await phone.signIn(account.email);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors and warnings in the browser console').toEqual([]);
  },
});

export { expect };
