import { z } from 'zod';

import { newRecordId } from './record-id';

test('ids are distinct version 4 UUIDs', () => {
  const ids = z
    .uuidv4()
    .array()
    .parse(Array.from({ length: 1000 }, newRecordId));
  expect(new Set(ids).size).toBe(1000);
});
