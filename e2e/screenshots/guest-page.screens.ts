import {openMenuItem, uploadCoverPhoto} from '../support/eventSettings';
import {getInvitationUrl} from '../support/invitations';
import {createEvent, waitForMail} from '../support/server';
import {test} from '../support/test';
import {captureScreen} from './captureScreen';

const AMARA = {name: 'Amara Okafor', tierName: 'Super VIP', plus_ones: 2};

test.use({viewport: {width: 390, height: 844}});

test('the page of an invited guest', async ({page}) => {
  const event = await createEvent();
  const guest = await event.addGuest(AMARA);
  await page.goto(getInvitationUrl(guest));
  await captureScreen({page}, 'guest-page/pending');

  await page.getByRole('button', {name: 'Yes'}).click();
  await page.getByRole('status').waitFor();
  await captureScreen({page}, 'guest-page/answered');

  await event.owner.api.delete(`${event.path}/guests/${guest.id}`);
  await page.reload();
  await captureScreen({page}, 'guest-page/removed-guest');

  await event.owner.api.delete(event.path);
  await page.reload();
  await captureScreen({page}, 'guest-page/deleted-event');

  await page.goto(getInvitationUrl({link_token: 'wrong'}));
  await captureScreen({page}, 'guest-page/wrong-link');
});

test('the page of a past event', async ({page}) => {
  const event = await createEvent({
    starts_at: '2026-01-09T20:00:00Z',
    ends_at: '2026-01-10T02:00:00Z',
  });
  await page.goto(getInvitationUrl(await event.addGuest(AMARA)));
  await captureScreen({page}, 'guest-page/past-event');
});

test('the page with a photo and the longest content, on a desktop', async ({
  page,
  openPhone,
}) => {
  const event = await createEvent({
    name: 'The Midwinter Benefit Gala for the Restoration of the Old Harbour Lighthouse',
  });
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Cover photo');
  await uploadCoverPhoto(phone);
  await page.setViewportSize({width: 900, height: 1000});
  await page.goto(
    getInvitationUrl(
      await event.addGuest({
        name: '<b>Ann</b> Wolfeschlegelsteinhausen-Bergerdorff',
      }),
    ),
  );
  await captureScreen({page}, 'guest-page/photo');
});

test('the invitation mail', async ({page}) => {
  const event = await createEvent();
  const guest = await event.addGuest({
    ...AMARA,
    contact: 'amara.okafor@example.com',
  });
  await event.owner.api.post(`${event.path}/invitation-mailings`, {
    guest_id: guest.id,
  });
  await page.setViewportSize({width: 390, height: 960});
  await page.setContent((await waitForMail(guest.contact!)).html);
  await captureScreen({page}, 'mail/invitation');
});
