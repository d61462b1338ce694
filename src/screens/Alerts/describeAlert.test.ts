import {buildAlert} from '../../../test/support/alert';
import {describeAlert} from './describeAlert';

test.each([
  [
    'vip_arrival',
    {guest_name: 'Amara', tier_name: 'Super VIP'},
    'Amara arrived',
    'Super VIP · Ember Nights',
  ],
  [
    'event_full',
    {headcount: 1201, capacity: 1200},
    'Ember Nights is full',
    '1,201 of 1,200 checked in',
  ],
  [
    'list_full',
    {list_name: 'Press', headcount: 60, capacity: 60},
    'Press is full',
    '60 of 60 · Ember Nights',
  ],
  [
    'new_guest',
    {guest_count: 7, added_by_names: ['Noor', 'Omar']},
    '7 new guests',
    'Added by Noor and Omar · Ember Nights',
  ],
  [
    'new_guest',
    {guest_count: 1, guest_name: 'Grace Liu'},
    '1 new guest: Grace Liu',
    'Ember Nights',
  ],
])('%s with %j reads “%s”', (kind, payload, title, detail) => {
  expect(describeAlert(buildAlert({kind, payload}))).toEqual({title, detail});
});
