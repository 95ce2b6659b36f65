import type {Page} from '@playwright/test';

import {SESSION_KEY} from '@dev/fakes/createFakeTokenStorage';
import type {NetworkMode} from '@dev/fakes/FakeNetwork';
import type {TestUser} from '@tests/support/TestServer';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** The app in the browser preview. Its locators match only what is visible on the phone. */
export class AppPage {
  constructor(readonly page: Page) {}

  get phone() {
    return this.page.locator('#phone');
  }

  async open(user?: TestUser) {
    if (user) {
      await this.page.goto('/logo.svg');
      await this.page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [SESSION_KEY, JSON.stringify(user.session)],
      );
    }
    await this.page.goto('/');
  }

  getText(text: Name) {
    // The drawer keeps its other screens mounted, inside aria-hidden containers.
    const isExposed = this.page.locator(':not([aria-hidden="true"] *)');
    return this.phone
      .getByText(text, {exact: true})
      .and(isExposed)
      .filter({visible: true});
  }

  getControl(role: Role, name: Name) {
    return this.phone.getByRole(role, {name, exact: true});
  }

  getButton(name: Name) {
    return this.getControl('button', name);
  }

  press(role: Role, name: Name) {
    return this.getControl(role, name).click();
  }

  pressButton(name: Name) {
    return this.press('button', name);
  }

  typeText(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  async openMenuItem(name: string) {
    await this.pressButton('Open menu');
    await this.press('menuitem', name);
  }

  async scanCode(text: string) {
    await this.page.getByTestId('viewfinder').waitFor();
    await this.page.evaluate(
      code => window.fakeDevice.cameraPermission.frames.emit(code),
      text,
    );
  }

  denyCamera() {
    return this.page.evaluate(() =>
      window.fakeDevice.cameraPermission.setAccess(false),
    );
  }

  setNetwork(mode: NetworkMode) {
    return this.page.evaluate(
      nextMode => window.fakeDevice.networkMonitor.setMode(nextMode),
      mode,
    );
  }

  async pickFile(buttonName: string, filePath: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles(filePath);
  }
}
