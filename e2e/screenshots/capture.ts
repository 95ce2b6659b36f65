import {expect, type Page} from '@playwright/test';

import type {AppPage} from '../support/AppPage';
import {API_URL} from '../support/stack';

const OUTPUT_DIRECTORY = 'build/screenshots';
const COLOR_SCHEMES = ['dark', 'light'] as const;
// The last size is the one that tests run at.
const PHONE_SIZES = [
  {width: 320, height: 640},
  {width: 360, height: 800},
];
const ANIMATION_DURATION_MS = 500;
const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|menuitem|radio|switch|tab|textbox)(?! ")\b.*$/gm;

/** Saves the screen at both sizes in both themes, and checks that each control has a name. */
export async function captureScreen(
  {page, phone}: Pick<AppPage, 'page' | 'phone'>,
  name: string,
) {
  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await captureThemes(page, `${size.width}`, name);
  }
  expect
    .soft(
      (await phone.ariaSnapshot()).match(UNNAMED_CONTROL_PATTERN),
      `unnamed controls on ${name}`,
    )
    .toBeNull();
}

export async function captureThemes(
  page: Page,
  groupName: string,
  name: string,
) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => setTimeout(resolve, 100)),
        ),
    );
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${groupName}-${colorScheme}/${name}.png`,
      style: '#panel { display: none }',
    });
  }
}

/** Leaves requests whose path starts with `pathPrefix` unanswered. */
export function stallRequests(page: Page, pathPrefix: string) {
  return page.route(
    url => url.href.startsWith(API_URL + pathPrefix),
    () => {},
  );
}

export function refuseRequests(page: Page, pathPrefix: string) {
  return page.route(
    url => url.href.startsWith(API_URL + pathPrefix),
    route =>
      route.fulfill({
        status: 429,
        json: {
          code: 'rate_limited',
          message: 'Too many requests. Try again later.',
        },
      }),
  );
}
