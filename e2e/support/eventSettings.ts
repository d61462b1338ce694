import {expect} from '@playwright/test';
import type {BillingOutcome} from '../../dev/fakes/billing';
import type {Phone} from './phone';

/** Opens a screen from the "More" menu. */
export async function openMenuItem(phone: Phone, label: string) {
  await phone.tapButton('More');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: label, exact: true})
    .click();
}

/** `localTime` is in the event's zone, as in "2031-05-17T19:30". */
export async function pickDateTime(
  phone: Phone,
  label: 'Starts' | 'Ends',
  localTime: string,
) {
  await phone.tapButton(new RegExp(`^${label}:`));
  await phone.getField(label).fill(localTime);
  await phone.tapButton('OK');
}

export async function startUpgrade(phone: Phone, outcome: BillingOutcome) {
  await phone.page.evaluate(
    value => window.previewDevice.billing.setOutcome(value),
    outcome,
  );
  await phone.tapButton('Upgrade this event · €29');
}

export async function chooseCoverFile(phone: Phone, buffer: Buffer) {
  await phone.pickFile(/^(Choose a|Replace) photo$/, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

/** Uploads a generated JPEG of bright stage lights. */
export async function uploadCoverPhoto(phone: Phone) {
  const base64 = await phone.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1200,
      height: 700,
    });
    const context = canvas.getContext('2d')!;
    context.globalCompositeOperation = 'lighter';
    context.filter = 'blur(5px)';
    for (let index = 0; index < 90; index++) {
      context.fillStyle = `hsl(${170 + ((index * 47) % 220)} 90% 24%)`;
      context.beginPath();
      context.arc(
        (index * 263) % 1213,
        (index * index * 61) % 701,
        40 + ((index * 29) % 90),
        0,
        7,
      );
      context.fill();
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  await chooseCoverFile(phone, Buffer.from(base64, 'base64'));
  await expect(phone.getButton('Replace photo')).toBeEnabled();
}
