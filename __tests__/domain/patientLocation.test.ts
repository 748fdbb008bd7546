import { getLocationStatus, getPatientPosition } from '../../src/domain/patientLocation';

const address = '14 rue des Lilas, Nantes';
const unlocated = { address, lat: null, lng: null, locationSource: null, locatedAddress: null };
const located = { address, lat: 47.2, lng: -1.5, locatedAddress: address };
const geocoded = { ...located, locationSource: 'geocoded' } as const;
const manual = { ...located, locationSource: 'manual' } as const;
const notLocated = { ...unlocated, locationSource: 'notLocated', locatedAddress: address } as const;
const edit = { address: '2 rue Neuve, Rezé' };

test.each([
  ['a new address', unlocated, 'pending'],
  ['a blank address', { ...unlocated, address: ' ' }, 'noAddress'],
  ['a geocoded address', geocoded, 'geocoded'],
  ['an edit of a geocoded address', { ...geocoded, ...edit }, 'pending'],
  ['an address that was not located', notLocated, 'notLocated'],
  ['an edit of an address that was not located', { ...notLocated, ...edit }, 'pending'],
  ['a manual pin', manual, 'manual'],
  ['an edit under a manual pin', { ...manual, ...edit }, 'manualForPreviousAddress'],
])('the status of %s', (_description, patient, expectedStatus) => {
  expect(getLocationStatus(patient)).toBe(expectedStatus);
});

test('the geocoded position of a previous address is not a pin', () => {
  expect(getPatientPosition({ ...geocoded, ...edit })).toBeNull();
});

test('a manual pin survives an edit of the address', () => {
  expect(getPatientPosition({ ...manual, ...edit })).toEqual({ lat: 47.2, lng: -1.5 });
});
