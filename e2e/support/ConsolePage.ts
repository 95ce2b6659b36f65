import {expect, type Page} from '@playwright/test';

export type ConsoleUser = 'reviewer' | 'dispatcher' | 'finance';

export class ConsolePage {
  constructor(readonly page: Page) {}

  async signIn(user: ConsoleUser) {
    await this.page.goto('/console/');
    await this.page
      .locator('[name=username]')
      .fill(`${user}@parcelpost.example`);
    await this.page.locator('[name=password]').fill('parcel-post-dev');
    await this.page.keyboard.press('Enter');
    await this.page.waitForURL('/console/');
  }

  async openList(title: string) {
    await this.page
      .locator('#nav-sidebar')
      .getByText(title, {exact: true})
      .click();
  }

  async openRow(listTitle: string, rowText: string) {
    await this.openList(listTitle);
    await this.page
      .locator('#result_list')
      .getByRole('link', {name: rowText})
      .first()
      .click();
  }

  async runAction(label: string, valuesByLabel: Record<string, string> = {}) {
    await this.page
      .getByText(label, {exact: true})
      .filter({visible: true})
      .click();
    const dialog = this.page.locator('#dialog');
    for (const [fieldLabel, value] of Object.entries(valuesByLabel)) {
      await dialog.getByLabel(fieldLabel).fill(value);
    }
    await dialog.locator('[type=submit]').click();
    await expect(dialog).toBeHidden();
  }
}
