import {test} from '../support/fixtures';
import {captureThemes} from './capture';

for (const user of ['reviewer', 'dispatcher', 'finance'] as const) {
  test(`the console of the ${user} login`, async ({openConsole}) => {
    const {page} = await openConsole(user);
    const paths = await page
      .locator('#nav-sidebar a[href^="/console/"]')
      .evaluateAll((links: HTMLAnchorElement[]) =>
        links.map(link => link.pathname),
      );

    for (const path of new Set(paths)) {
      await page.goto(path);
      await captureThemes(page, 'console', `${user}-${path.split('/').at(-2)}`);
    }
  });
}
