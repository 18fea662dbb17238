import * as fc from 'fast-check';

import { createStorage } from './app-storage';
import { MemoryStore } from './memory-store';
import { DEFAULT_SETTINGS, type SavedLocation } from './records';

const KEY = 'star-chart/locations';
const HOME = { id: 'a', name: 'Home', lat: 48, lon: 11, elev_m: 520, is_gps: false };

test('any run of saves, removals and failed writes leaves just the successful ones', async () => {
  const step = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    lat: fc.integer({ min: -90, max: 90 }),
    removes: fc.boolean(),
    fails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const store = new MemoryStore();
      const { locations } = createStorage(store);
      const model = new Map<string, SavedLocation>();
      for (const { id, lat, removes, fails } of steps) {
        store.failWrites = fails;
        const write = removes ? locations.remove(id) : locations.save({ ...HOME, id, lat });
        if (fails) await expect(write).rejects.toThrow();
        else if (removes) model.delete(id);
        else model.set(id, { ...HOME, id, lat });
        expect(await locations.get(id)).toEqual(model.get(id) ?? null);
      }
      expect(await createStorage(store).locations.list()).toEqual([...model.values()]);
    }),
  );
});

test('writes that overlap all land', async () => {
  const store = new MemoryStore();
  const { settings } = createStorage(store);
  await Promise.all([settings.save({ lines: false }), settings.save({ limitMag: 4 })]);
  expect(await createStorage(store).settings.get()).toEqual({
    ...DEFAULT_SETTINGS,
    lines: false,
    limitMag: 4,
  });
});

test('an invalid record is refused', async () => {
  const store = new MemoryStore();
  await expect(createStorage(store).locations.save({ ...HOME, lat: NaN })).rejects.toThrow();
  expect(store.texts.size).toBe(0);
});

test('a setting that the saved data lacks takes its default', async () => {
  const store = new MemoryStore();
  store.texts.set('star-chart/settings', '{"version":1,"data":{"lines":false}}');
  expect(await createStorage(store).settings.get()).toEqual({ ...DEFAULT_SETTINGS, lines: false });
});

test.each([
  ['', 'damaged'],
  ['{"version":1,"data":[{"id"', 'damaged'],
  ['{"version":1,"data":[{"id":"a"}]}', 'damaged'],
  ['[]', 'damaged'],
  ['{"version":2,"places":{}}', 'newer'],
])('%j is reported as %s and kept, and saving still works', async (text, fault) => {
  const store = new MemoryStore();
  store.texts.set(KEY, text);
  const { locations } = createStorage(store);
  expect(await locations.fault()).toBe(fault);
  await locations.save(HOME);

  const restarted = createStorage(store).locations;
  expect(await restarted.list()).toEqual([HOME]);
  expect(await restarted.fault()).toBeNull();
  expect(store.texts.get(KEY)).toBe(text);
});

test('nothing is written over data that the device would not read', async () => {
  const store = new MemoryStore();
  await createStorage(store).locations.save(HOME);
  const { locations } = createStorage(store);
  store.failReads = true;
  await expect(locations.save({ ...HOME, id: 'b' })).rejects.toThrow();
  store.failReads = false;
  expect(await locations.list()).toEqual([HOME]);
});
