import { EMPTY_DRAFT, readDraft } from './location-draft';

const DRAFT = { ...EMPTY_DRAFT, lat: '0', lon: '0' };
const FIRST = { id: 'a', name: 'Location 1', lat: 1, lon: 1, elev_m: 0, is_gps: false };

test('a typed 0, 0 is accepted, and the name and elevation are optional', () => {
  expect(readDraft(DRAFT, 'm', [FIRST])).toEqual({
    place: { name: 'Location 2', lat: 0, lon: 0, elev_m: 0, is_gps: false },
  });
});

test('an empty form is not 0, 0', () => {
  expect(readDraft(EMPTY_DRAFT, 'm', [])).toEqual({
    errors: { lat: expect.any(String), lon: expect.any(String) },
  });
});

test.each([
  ['1,200', 'm', 1200],
  ['519,5', 'm', 519.5],
  ['-430', 'm', -430],
  ['10,000', 'ft', 3048],
] as const)('an elevation of %s %s is stored in metres', (elevation, unit, meters) => {
  expect(readDraft({ ...DRAFT, elevation }, unit, [])).toMatchObject({ place: { elev_m: meters } });
});

test('every wrong field names its cause', () => {
  const draft = { lat: '91', lon: '11 N', elevation: '40000', name: ' location 1' };
  expect(readDraft(draft, 'ft', [FIRST])).toEqual({
    errors: {
      lat: 'Must be between -90° and 90°.',
      lon: 'Use E or W here, not N.',
      elevation: 'Must be between -1640 ft and 29527 ft.',
      name: 'A saved location already has this name.',
    },
  });
});
