import * as fc from 'fast-check';

import { PLAN, SETUP } from '../../test/planning';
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

test('valid records stay in use beside a damaged one, whose text is kept', async () => {
  const store = new MemoryStore();
  const broken = { ...SETUP, id: 'broken', name: 'Broken', focal_mm: 0 };
  const documents = {
    settings: { nightMode: true, limitMag: 'deep', lensTrim: 1e300 },
    locations: [null, HOME],
    planning: {
      equipment: [broken, SETUP, { ...SETUP, id: 'same name' }],
      plans: [PLAN, { ...PLAN, id: 'orphan', equipment_id: broken.id }],
    },
  };
  for (const [name, data] of Object.entries(documents)) {
    store.texts.set(`star-chart/${name}`, JSON.stringify({ version: 1, data }));
  }
  const damaged = [...store.texts];
  const storage = createStorage(store);
  expect(await storage.plans.fault()).toBe('damaged');
  await storage.settings.save({ lines: false });
  await storage.locations.save({ ...HOME, id: 'b' });
  await storage.plans.save({ ...PLAN, id: 'second' });

  const { settings, locations, equipment, plans } = createStorage(store);
  expect(await settings.get()).toEqual({ ...DEFAULT_SETTINGS, nightMode: true, lines: false });
  expect(await locations.list()).toEqual([HOME, { ...HOME, id: 'b' }]);
  expect(await equipment.list()).toEqual([SETUP]);
  expect(await plans.list()).toEqual([PLAN, { ...PLAN, id: 'second' }]);
  expect([...store.texts]).toEqual(expect.arrayContaining(damaged));
});

test("a write keeps another tab's records", async () => {
  const store = new MemoryStore();
  const [first, second] = [createStorage(store).locations, createStorage(store).locations];
  await Promise.all([first.list(), second.list()]);
  await first.save(HOME);
  await second.save({ ...HOME, id: 'b' });
  expect(await createStorage(store).locations.list()).toEqual([HOME, { ...HOME, id: 'b' }]);
});

test('a failed write that the device reads back, as iOS does, is not saved by the next', async () => {
  const store = new MemoryStore();
  const { locations } = createStorage(store);
  await locations.save(HOME);
  jest.spyOn(store, 'setItem').mockImplementationOnce(async (key, text) => {
    store.texts.set(key, text);
    throw new Error('The disk is full');
  });
  await expect(locations.remove(HOME.id)).rejects.toThrow();
  await locations.save({ ...HOME, id: 'b' });
  expect(await createStorage(store).locations.list()).toEqual([HOME, { ...HOME, id: 'b' }]);
});
