import {expect, test as baseTest} from '@playwright/test';
import type {Browser, Page} from '@playwright/test';
import type {DeviceState} from '../../dev/preview/device';
import type {TestUser} from '../../test/support/testUser';
import {SERVER_URL} from './environment';
import {Phone} from './phone';

/** Chromium logs these itself for every refused or failed request. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

interface PhoneOptions {
  /** Without a user, the app starts signed out. */
  user?: TestUser;
  /** Opens this event's home screen. */
  event?: {name: string};
  deviceState?: Partial<DeviceState>;
}

async function createPage(browser: Browser) {
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 44, bottom: 26},
  });
  return page;
}

/** `openPhone` starts the app in a new browser context. A console error fails the test. */
export const test = baseTest.extend<{
  openPhone(options?: PhoneOptions): Promise<Phone>;
}>({
  async openPhone({browser}, provideFixture, testInfo) {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provideFixture(async ({user, event, deviceState} = {}) => {
      const page = await createPage(browser);
      pages.push(page);
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
          errors.push(message.text());
        }
      });
      await page.addInitScript(
        options => {
          window.previewOptions = options;
        },
        {serverUrl: SERVER_URL, session: user?.session, deviceState},
      );
      await page.goto('/');
      const phone = new Phone(page);
      if (event) {
        await phone.openEvent(event.name);
      }
      return phone;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});

export {expect};
