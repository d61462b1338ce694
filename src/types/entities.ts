import type {components} from '../api/schema.gen';

/** The wire types, generated from server/openapi.yaml. */
export type Schemas = components['schemas'];

export type Alert = Schemas['Alert'];
export type CheckIn = Schemas['CheckIn'];
export type ErrorCode = Schemas['ErrorCode'];
export type Event = Schemas['Event'];
export type EventDetails = Schemas['EventDetails'];
export type EventSummary = Schemas['EventSummary'];
export type GuestFields = Schemas['GuestFields'];
export type GuestList = Schemas['GuestList'];
export type Operation = Schemas['Operation'];
export type Profile = Schemas['Profile'];
export type Role = Schemas['Role'];
export type Rsvp = Schemas['Rsvp'];
export type ServerMessage = Schemas['ServerMessage'];
export type Session = Schemas['Session'];
export type TeamInvitation = Schemas['TeamInvitation'];
export type TeamMember = Schemas['TeamMember'];
export type Tier = Schemas['Tier'];

/** A guest on this device. `qr_code` is null until the server has the guest. */
export type Guest = Omit<Schemas['Guest'], 'qr_code'> & {
  qr_code: string | null;
};

export type NewGuest = Omit<Schemas['GuestCreateRow'], 'id'>;

export type Schedule = Pick<Event, 'starts_at' | 'ends_at' | 'time_zone'>;
