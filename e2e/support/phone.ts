import { expect, type Locator, type Page } from '@playwright/test';
import type { MenuName } from '@/config/modules';
import { translateKey as t } from '@/locales/i18n';
import { DEMO_PASSWORD } from '@/server/dev/logins';

export const PHOTO_PATH = 'e2e/fixtures/photo-3200x2400.jpg';

const CONTROL_ROLES = ['radio', 'checkbox', 'switch', 'tab'] as const;

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
}

/** One user's app, driven by roles and labels. */
export class Phone {
  constructor(readonly page: Page) {}

  /** The first control whose accessible name starts with `name`, or matches it. */
  getControl(name: string | RegExp, scope: Page | Locator = this.page): Locator {
    const options = { name: typeof name === 'string' ? new RegExp(`^${escapePattern(name)}`) : name };
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(scope.getByRole(role, options)),
      scope.getByRole('button', options),
    ).first();
  }

  /** The first match on the front screen. Covered screens and tabs stay mounted. */
  getText(text: string | RegExp): Locator {
    const isExposed = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(isExposed).filter({ visible: true }).first();
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getControl(name).click();
  }

  async tapText(text: string | RegExp): Promise<void> {
    await this.getText(text).click();
  }

  /** Taps a control of the open sheet or side menu. */
  async tapInSheet(name: string | RegExp): Promise<void> {
    await this.getControl(name, this.page.getByRole('dialog').last()).click();
  }

  /** Taps a control that closes the open sheet, and waits until it has. */
  async chooseInSheet(name: string | RegExp): Promise<void> {
    const control = await this.getControl(name, this.page.getByRole('dialog').last()).elementHandle();
    await control?.click();
    await control?.waitForElementState('hidden');
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async selectOption(label: string, option: string | RegExp): Promise<void> {
    await this.tap(`${label}:`);
    await this.chooseInSheet(option);
  }

  /** `value` is YYYY-MM-DD or YYYY-MM-DDTHH:mm. */
  async pickDate(label: string, value: string): Promise<void> {
    await this.tap(`${label}:`);
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.chooseInSheet(t('common.done'));
  }

  /** Answers the file chooser that `openChooser` brings up. */
  async chooseFile(path: string, openChooser: () => Promise<void>): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openChooser()]);
    await chooser.setFiles(path);
  }

  async addPhoto(): Promise<void> {
    await this.tap(t('common.photos.add'));
    await this.chooseFile(PHOTO_PATH, () => this.tapInSheet(t('common.photos.camera')));
    await expect(this.getControl(t('common.photos.remove', { number: 1 }))).toBeVisible();
  }

  /** Chooses from the first ellipsis menu, which is the header's if it has one. */
  async chooseAction(label: string): Promise<void> {
    await this.tap(t('common.moreActions', { title: '' }).trim());
    await this.chooseInSheet(label);
  }

  async chooseFromSideMenu(label: string): Promise<void> {
    await this.tap(t('common.menu'));
    await this.chooseInSheet(label);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).last().click();
  }

  async openTile(menu: MenuName, tileTitle: string): Promise<void> {
    await this.openTab(t('shell.modulesTitle'));
    // A tap on the active tab returns to its first screen.
    await this.openTab(t('shell.modulesTitle'));
    await this.tap(t(`shell.modules.${menu}.title`));
    await expect(this.getControl(t('common.back'))).toBeVisible();
    await this.tap(tileTitle);
  }

  async goBack(): Promise<void> {
    await this.tap(new RegExp(`^(${t('common.back')}|${t('common.close')})$`));
  }

  async signIn(email: string, password = DEMO_PASSWORD): Promise<void> {
    await this.fillField(t('auth.email'), email);
    await this.fillField(t('auth.password'), password);
    await this.tap(t('auth.signIn.submit'));
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}
