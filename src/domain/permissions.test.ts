import cases from '../../testdata/permissions.json';
import {hasPermission} from './permissions';

describe.each(Object.entries(cases))('%s', (permission, expectedByRole) => {
  test.each(Object.entries(expectedByRole))('%s: %s', (role, isAllowed) => {
    expect(hasPermission(role, permission)).toBe(isAllowed);
  });
});
