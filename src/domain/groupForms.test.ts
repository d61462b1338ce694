import * as v from 'valibot';
import {createListSchema} from './groupForms';

function parseList(capacity: string) {
  return v.safeParse(createListSchema(100), {name: 'Press', capacity});
}

test('a blank list capacity means no limit', () => {
  expect(parseList(' ')).toMatchObject({
    success: true,
    output: {capacity: undefined},
  });
});

test('a list capacity may equal the event capacity', () => {
  expect(parseList('100')).toMatchObject({
    success: true,
    output: {capacity: 100},
  });
});

test('a list capacity above the event capacity names that capacity', () => {
  expect(parseList('101').issues?.[0].message).toContain('event’s 100');
});

test.each(['0', '2.5', 'ten'])('the list capacity %j is refused', capacity => {
  expect(parseList(capacity).success).toBe(false);
});
