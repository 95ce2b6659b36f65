import {test as base, expect} from '@playwright/test';
import axios from 'axios';

import {createFakeApiAdapter} from '@dev/fake-api/createFakeApiAdapter';
import {TestServer, type TestStation} from '@tests/support/TestServer';

import {AppPage} from './AppPage';
import {ConsolePage, type ConsoleUser} from './ConsolePage';
import {API_URL} from './stack';

interface Fixtures {
  usesFakeApi: boolean;
  server: TestServer;
  station: TestStation;
  app: AppPage;
  openConsole(user: ConsoleUser): Promise<ConsolePage>;
}

export const test = base.extend<Fixtures>({
  usesFakeApi: [false, {option: true}],

  async server({usesFakeApi}, use) {
    await use(
      new TestServer(
        axios.create(
          usesFakeApi
            ? {adapter: createFakeApiAdapter()}
            : {baseURL: API_URL, adapter: 'fetch'},
        ),
      ),
    );
  },

  async station({server}, use) {
    await use(await server.createStation());
  },

  async app({page}, use) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // Chromium itself logs each refusal from the server, such as a wrong code.
      if (
        message.type() === 'error' &&
        !/status of 4\d\d/.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await use(new AppPage(page));
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  async openConsole({browser}, use) {
    const context = await browser.newContext({
      baseURL: API_URL,
      viewport: {width: 1440, height: 900},
    });
    await use(async user => {
      await context.clearCookies();
      const consolePage = new ConsolePage(await context.newPage());
      await consolePage.signIn(user);
      return consolePage;
    });
    await context.close();
  },
});

export {expect};
