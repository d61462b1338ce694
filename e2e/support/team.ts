import {inviteMember} from '../../src/api/team';
import type {TestEvent} from '../../test/support/testEvent';
import {generateEmail} from '../../test/support/testUser';
import type {Phone} from './phone';

export function inviteAddress(event: TestEvent, email = generateEmail()) {
  return inviteMember(event.owner.api, event.id, {email, role: 'door'});
}

/** Starts on Event Home. `name` is a display name or an invited address. */
export async function openMember(phone: Phone, name: string) {
  await phone.tapButton('Team');
  await phone.page.getByRole('button', {name}).click();
}
