import {unavailableBilling} from './billing';

test('a purchase is reported as unavailable', async () => {
  expect(await unavailableBilling.purchaseFullPlan('event-1')).toEqual({
    status: 'unavailable',
  });
});

test('a restore is reported as unavailable', async () => {
  expect(await unavailableBilling.restore()).toEqual({status: 'unavailable'});
});
