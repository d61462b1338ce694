import type {TestEvent} from '../../test/support/testEvent';
import {freezeTime} from './door';
import type {Phone} from './phone';
import {test as baseTest} from './test';

type DoorPhone = Phone & {advanceTime(durationMs: number): Promise<void>};

/**
 * `openDoor` starts a door member's phone on Scanner or Search. Its `Date.now`
 * moves only with `advanceTime`, so no test depends on the machine's speed.
 */
export const test = baseTest.extend<{
  openDoor(
    event: TestEvent,
    screen: 'Scan' | 'Search guests',
    displayName?: string,
  ): Promise<DoorPhone>;
}>({
  async openDoor({openPhone}, provideFixture) {
    await provideFixture(async (event, screen, displayName) => {
      const user = await event.addMember('door', {displayName});
      const phone = await openPhone({user, event});
      const advanceTime = await freezeTime(phone);
      await phone.tapButton(screen);
      return Object.assign(phone, {advanceTime});
    });
  },
});

export {expect} from './test';
