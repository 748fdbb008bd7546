import { getPostcodeTerritory } from '../../src/domain/territories';

test.each([
  ['44000', 'FR'],
  ['20000', 'FR'],
  ['97110', 'GP'],
  ['97133', 'BL'],
  ['97150', 'MF'],
  ['97434', 'RE'],
])('postcode %s is in %s', (postcode, expectedRegion) => {
  expect(getPostcodeTerritory(postcode).phoneRegion).toBe(expectedRegion);
});
