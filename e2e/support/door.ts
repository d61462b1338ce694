import {expect} from '@playwright/test';
import type {Locator} from '@playwright/test';
import type {TestEvent} from '../../test/support/testEvent';
import {submitSignIn} from './account';
import type {Phone} from './phone';

export const UNKNOWN_CODE = 'Zq4mT8vKx2LwB7nRc5YhD';

export function getPopup({page}: Phone) {
  return page.getByRole('dialog', {name: 'Check-in'});
}

export function getSearchField(phone: Phone) {
  return phone.getField('Name or invite code');
}

export function expectHaptics(phone: Phone, expected: string[]) {
  return expect
    .poll(async () => (await phone.getDeviceState()).haptics)
    .toEqual(expected);
}

/** Waits until the server's copy of the guest has the `expected` fields. */
export function expectServerGuest(
  event: TestEvent,
  guestId: string,
  expected: Record<string, unknown>,
) {
  return expect.poll(() => event.fetchGuest(guestId)).toMatchObject(expected);
}

/** Stops `Date.now` on the phone. Returns a function that advances it. */
export async function freezeTime({page}: Phone) {
  let currentTime = Date.now();
  await page.clock.setFixedTime(currentTime);
  return (durationMs: number) => {
    currentTime += durationMs;
    return page.clock.setFixedTime(currentTime);
  };
}

/** Taps the centre of `control` twice, with a render but no timer in between. */
export async function doubleTap(control: Locator) {
  await control.click({trial: true});
  await control.evaluate(async element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      document
        .elementFromPoint(x + width / 2, y + height / 2)!
        .dispatchEvent(new MouseEvent('click', {bubbles: true}));
      await Promise.resolve();
    }
  });
}

export async function expectAbove(upper: Locator, lower: Locator) {
  await expect(async () => {
    const upperBox = (await upper.boundingBox())!;
    const lowerBox = (await lower.boundingBox())!;
    expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
  }).toPass({timeout: 20_000});
}

/**
 * Signs in as the owner and opens the event with only its first guest downloaded.
 * Returns a function that resumes the download.
 */
export async function openPartlyDownloadedEvent(
  phone: Phone,
  event: TestEvent,
) {
  let resumeDownload!: () => void;
  const resumed = new Promise<void>(resolve => (resumeDownload = resolve));
  await phone.page.route(/\/changes\b/, async route => {
    const url = new URL(route.request().url());
    if (Number(url.searchParams.get('since')) === 0) {
      url.searchParams.set('limit', '1');
    } else {
      await resumed;
    }
    await route.continue({url: url.href});
  });
  await submitSignIn(phone, event.owner.email);
  await phone.openEvent(event.name);
  return resumeDownload;
}
