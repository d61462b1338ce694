import type {Alert} from '../../src/types/entities';
import type {Phone} from './phone';
import {expect} from './test';

export async function listNotifications(phone: Phone, kind?: Alert['kind']) {
  const {notifications} = await phone.getDeviceState();
  return notifications.filter(({alert}) => !kind || alert.kind === kind);
}

export async function waitForNotification(phone: Phone, title: string) {
  const findNotification = async () =>
    (await listNotifications(phone)).find(
      notification => notification.title === title,
    );
  await expect.poll(findNotification).toBeDefined();
  return (await findNotification())!;
}

/** Starts on Events or Event Home. */
export function openAlerts(phone: Phone) {
  return phone.tapButton(/^Alerts/);
}
