import {normalizeName} from '../search/normalizeName';

/** Titles without case, accents, spaces or punctuation. */
const TITLES_BY_FIELD = {
  name: `name names fullname displayname guest guests attendee attendees invitee
    participant person gast gaste nom nombre naam nome`,
  first_name: 'firstname first givenname forename vorname prenom voornaam',
  middle_name: 'middlename additionalname tussenvoegsel',
  last_name: `lastname last surname familyname nachname nomdefamille apellido
    apellidos achternaam cognome`,
  contact: `contact contactinfo contactdetails contactnumber emailorphone
    emailphone email emails emailaddress mail emailadresse courriel correo phone
    phonenumber mobile mobilenumber mobilephone cell cellphone tel telephone
    telefon telefono whatsapp`,
  plus_ones: `plus plusone plusones companions extras extraguests
    additionalguests begleitung begleitpersonen`,
  party_size: `partysize groupsize headcount people pax totalguests numberofpeople
    tickets quantity qty ticketquantity personen anzahl`,
  tier: 'tier type tickettype ticketname ticketclass category kategorie',
  list: 'list listname liste',
  rsvp: 'rsvp rsvpstatus status response attending zusage',
  note: 'note notes comment comments remark remarks notiz bemerkung notas',
  removed_at: 'removedat',
};

export type ColumnField = keyof typeof TITLES_BY_FIELD | 'ignored';

const FIELDS_BY_TITLE = new Map(
  Object.entries(TITLES_BY_FIELD).flatMap(([field, titles]) =>
    titles.split(/\s+/).map(title => [title, field as ColumnField]),
  ),
);
const PLUS_ONES_TITLE = /^(\+|plus)\s?1(\W?s\)?)?$/i;
const CONTACT_SUFFIX = /(?<=mail|phone|address)\d(value)?$/;
/** "Buyer" and "Event" are absent on purpose: neither is the guest. */
const GUEST_PREFIX = /^(guest|attendee|invitee|participant|contact)/;

/** The field that a column with this title holds. */
export function getTitleField(title: string): ColumnField {
  if (PLUS_ONES_TITLE.test(title.trim())) {
    return 'plus_ones';
  }
  // "E-mail 1 - Value" and "Email (optional)" both give "email".
  const key = normalizeName(title.split('(')[0])
    .joined.replaceAll(' ', '')
    .replace(CONTACT_SUFFIX, '');
  return (
    FIELDS_BY_TITLE.get(key) ??
    FIELDS_BY_TITLE.get(key.replace(GUEST_PREFIX, '')) ??
    'ignored'
  );
}

export function hasNameField(fields: readonly ColumnField[]) {
  return fields.some(
    field =>
      field === 'name' || field === 'first_name' || field === 'last_name',
  );
}
