import { EMPTY_DRAFT, readLocationDraft } from './location-draft';

const DRAFT = { ...EMPTY_DRAFT, lat: '0', lon: '0' };
const FIRST = { id: 'a', name: 'Location 1', lat: 1, lon: 1, elev_m: 0, is_gps: false };

test('a typed 0, 0 is accepted, and the name and elevation are optional', () => {
  expect(readLocationDraft(DRAFT, [FIRST])).toEqual({
    place: { name: 'Location 2', lat: 0, lon: 0, elev_m: 0, is_gps: false },
  });
});

test('an empty form is not 0, 0', () => {
  expect(readLocationDraft(EMPTY_DRAFT, [])).toEqual({
    errors: { lat: expect.any(String), lon: expect.any(String) },
  });
});

test.each([
  ['1,200', 1200],
  ['519,5', 519.5],
  ['-430', -430],
] as const)('an elevation of %s is read as %s m', (elevation, meters) => {
  expect(readLocationDraft({ ...DRAFT, elevation }, [])).toMatchObject({
    place: { elev_m: meters },
  });
});

test('every wrong field names its cause', () => {
  const draft = { lat: '91', lon: '11 N', elevation: '40000', name: ' location 1' };
  expect(readLocationDraft(draft, [FIRST])).toEqual({
    errors: {
      lat: 'Must be between −90° and 90°.',
      lon: 'Use E or W here, not N.',
      elevation: 'Must be between −500 m and 9000 m.',
      name: 'A saved location already has this name.',
    },
  });
});

test('feet are stored as metres, and refused in feet', () => {
  expect(readLocationDraft({ ...DRAFT, elevation: '10000' }, [], 'ft')).toMatchObject({
    place: { elev_m: 3048 },
  });
  expect(readLocationDraft({ ...DRAFT, elevation: '40000' }, [], 'ft')).toEqual({
    errors: { elevation: 'Must be between −1640 ft and 29527 ft.' },
  });
});
