import fc from 'fast-check';
import {buildGuest} from '../../../test/support/eventView';
import type {Guest} from '../../types/entities';
import {NameIndex} from './nameIndex';

/** The id of each guest is the index of its name in `names`. */
function buildIndex(names: string[]) {
  const nameIndex = new NameIndex();
  names.forEach((name, index) =>
    nameIndex.setGuest(`${index}`, buildGuest({id: `${index}`, name})),
  );
  return nameIndex;
}

function getNames(guests: readonly Guest[]) {
  return guests.map(guest => guest.name);
}

test('guests are sorted by name, ignoring case and accents', () => {
  const nameIndex = buildIndex(['Zoe', 'émile', 'Łukasz', 'Ann Lee', 'Anna']);
  expect(getNames(nameIndex.getGuests())).toEqual([
    'Ann Lee',
    'Anna',
    'émile',
    'Łukasz',
    'Zoe',
  ]);
});

test('a bulk insertion is merged with the sorted guests', () => {
  const names = Array.from({length: 300}, (_, index) => `Guest ${999 - index}`);
  const nameIndex = buildIndex(['Zoe', 'Ann']);
  nameIndex.getGuests();
  names.forEach(name => nameIndex.setGuest(name, buildGuest({id: name, name})));
  expect(getNames(nameIndex.getGuests())).toEqual([
    'Ann',
    ...names.reverse(),
    'Zoe',
  ]);
});

test('any sequence of changes and reads gives the current guests in order', () => {
  const changes = fc.array(
    fc.record({
      id: fc.constantFrom('1', '2', '3', '4'),
      name: fc.constantFrom('ann', 'ben', 'zoe', undefined),
      shouldRead: fc.boolean(),
    }),
    {maxLength: 30, size: 'max'},
  );
  fc.assert(
    fc.property(changes, steps => {
      const nameIndex = new NameIndex();
      const guestsById = new Map<string, Guest | undefined>();
      for (const {id, name, shouldRead} of steps) {
        guestsById.set(id, name && buildGuest({id, name}));
        nameIndex.setGuest(id, guestsById.get(id));
        if (shouldRead) {
          nameIndex.getGuests();
        }
      }
      const expected = [...guestsById.values()]
        .filter(guest => guest !== undefined)
        .sort((first, second) =>
          (first.name + first.id).localeCompare(second.name + second.id),
        );
      expect(nameIndex.getGuests()).toEqual(expected);
    }),
    {seed: 1},
  );
});

describe('searchByName', () => {
  test('separates matches from similar names', () => {
    const {matches, similarMatches} = buildIndex([
      'Lena Joseph',
      'Josie Tan',
      'José Álvarez',
      'Sam Lee',
    ]).searchByName('jose');
    expect(getNames(matches)).toEqual(['José Álvarez', 'Lena Joseph']);
    expect(getNames(similarMatches)).toEqual(['Josie Tan']);
  });

  test('never lists a match as a similar name too', () => {
    const {matches, similarMatches} = buildIndex(['Anne M Roy']).searchByName(
      'anne-m',
    );
    expect(matches).toHaveLength(1);
    expect(similarMatches).toEqual([]);
  });

  test('finds a renamed guest by the new name only', () => {
    const nameIndex = buildIndex(['Sam Lee']);
    nameIndex.searchByName('sam');
    nameIndex.setGuest('0', buildGuest({id: '0', name: 'Grace Liu'}));
    expect(nameIndex.searchByName('sam').matches).toEqual([]);
    expect(getNames(nameIndex.searchByName('grace').matches)).toEqual([
      'Grace Liu',
    ]);
  });

  test('returns at most 20 similar names', () => {
    expect(
      buildIndex(Array(30).fill('Josie')).searchByName('jose').similarMatches,
    ).toHaveLength(20);
  });

  test('omits similar names above 50 matches', () => {
    const {matches, similarMatches} = buildIndex([
      ...Array(51).fill('Jose'),
      'Josie',
    ]).searchByName('jose');
    expect(matches).toHaveLength(51);
    expect(similarMatches).toEqual([]);
  });

  test('returns nothing for a blank query', () => {
    expect(buildIndex(['Sam Lee']).searchByName(' ')).toEqual({
      matches: [],
      similarMatches: [],
    });
  });
});

describe('findSameName', () => {
  test.each([
    ['José Álvarez', 'alvarez, JOSE'],
    ['Anne-Marie Roy', 'Anne Marie Roy'],
    ['Finn O’Brien', "finn o'brien"],
    ['Finn O’Brien', 'Finn OBrien'],
    ['🦊', '🦊'],
  ])('finds %p for %p', (listedName, name) => {
    expect(getNames(buildIndex([listedName]).findSameName(name))).toEqual([
      listedName,
    ]);
  });

  test.each(['Sam', 'Sam Leed', 'Sam Lee Jr', '🐺', ''])(
    'finds no guest for %p',
    name => {
      expect(buildIndex(['Sam Lee', '🦊']).findSameName(name)).toEqual([]);
    },
  );
});
