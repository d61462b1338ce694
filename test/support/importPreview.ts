import {detectLayout} from '../../src/domain/import/layout';
import type {Table} from '../../src/domain/import/layout';
import {reviewTable} from '../../src/domain/import/review';
import {buildNewGuest, selectRows} from '../../src/domain/import/selection';
import type {ImportChoices} from '../../src/domain/import/selection';
import type {EventDetails, Guest} from '../../src/types/entities';

/** Each id equals its name, which keeps expected values readable. */
const EVENT_OPTIONS = {
  tiers: ['Standard', 'VIP', 'Super VIP', 'Artist'].map(name => ({
    id: name,
    name,
  })),
  lists: ['Main list', 'Press'].map(name => ({id: name, name})),
} as EventDetails;

/** Runs every step of the preview on `table`, as the Import screen does. */
export function previewTable(
  table: Table,
  {
    listedGuests = [],
    ...userChoices
  }: Partial<ImportChoices> & {listedGuests?: Partial<Guest>[]} = {},
) {
  const layout = detectLayout(table, EVENT_OPTIONS);
  const steps = reviewTable(
    table,
    layout,
    EVENT_OPTIONS,
    listedGuests as Guest[],
  );
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  const choices = {
    defaults: {tier: 'Standard', list: 'Main list', rsvp: 'pending'},
    answers: new Map(),
    overrides: new Map(),
    ...userChoices,
  };
  const selection = selectRows(step.value, choices);
  const guests = selection.rows.map(row => buildNewGuest(row, choices));
  return {layout, guests, ...step.value, ...selection};
}
