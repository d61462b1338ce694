import {calculateFinances, calculateTurnout} from './statsTotals';

function getFinances(ticketPrice: string, cost: string, payingCount: number) {
  return calculateFinances({
    details: {
      event: {ticket_price: ticketPrice, cost},
      // The names are reversed, because profit must not depend on them.
      tiers: [
        {id: 'paying', name: 'Artist', is_paying: true},
        {id: 'exempt', name: 'Standard', is_paying: false},
      ],
    },
    counts: {
      byTier: {
        paying: {listedCount: payingCount + 5, arrivedCount: payingCount},
        exempt: {listedCount: 2, arrivedCount: 2},
      },
    },
  });
}

test('profit is the price times the checked-in people of paying tiers, minus the cost', () => {
  expect(getFinances('10', '50', 8).profit.toFixed()).toBe('30');
});

test('a loss is a negative profit', () => {
  expect(getFinances('12.50', '50', 1).profit.toFixed()).toBe('-37.5');
});

test('amounts are exact where floating point is not', () => {
  expect(getFinances('0.10', '0.30', 3).profit.toFixed()).toBe('0');
  expect(getFinances('999999999999.99', '0', 99_999).revenue.toFixed()).toBe(
    '99998999999999000.01',
  );
});

test.each([
  ['10', '50', 5],
  ['10', '50.01', 6],
  ['0.70', '2.10', 3],
  ['10', '0', 0],
  ['0', '50', null],
])(
  'at price %s and cost %s the break-even count is %p',
  (ticketPrice, cost, expected) => {
    expect(getFinances(ticketPrice, cost, 0).breakEvenCount).toBe(expected);
  },
);

test.each([
  [186, 280, 66],
  [0, 280, 0],
  [1, 1000, 1],
  [999, 1000, 99],
  [280, 280, 100],
  [3, 2, 100],
  [0, 0, null],
])(
  '%i arrived of %i listed is a turnout of %p',
  (arrivedCount, listedCount, expected) => {
    expect(calculateTurnout({arrivedCount, listedCount})).toBe(expected);
  },
);
