import * as fc from 'fast-check';

import { anyBetween } from '../../test/arbitraries';
import { PLAN, SETUP } from '../../test/planning';
import { createStorage } from './app-storage';
import { MemoryStore } from './memory-store';

async function afterRestart(store: MemoryStore) {
  const { equipment, plans } = createStorage(store);
  return [await equipment.list(), await plans.list()];
}

test('any valid setup and plan survive a restart', async () => {
  const name = fc.string({ unit: 'binary', maxLength: 19 }).map((text) => `a${text}z`);
  const pixels = fc.integer({ min: 100, max: 20000 });
  const count = fc.integer({ min: 1, max: 10 });
  const anySetup = fc.record({
    name,
    focal_mm: anyBetween(10, 10000),
    reducer: anyBetween(0.3, 3),
    sensor_w_mm: anyBetween(1, 100),
    sensor_h_mm: anyBetween(1, 100),
    px_w: pixels,
    px_h: pixels,
  });
  const anyPlan = fc.record({
    name,
    center_ra: anyBetween(0, 359.999999),
    center_dec: anyBetween(-90, 90),
    rows: count,
    cols: count,
    overlap_pct: anyBetween(0, 50),
    rotation_deg: fc.integer({ min: 0, max: 359 }),
  });
  await fc.assert(
    fc.asyncProperty(anySetup, anyPlan, async (setup, plan) => {
      const store = new MemoryStore();
      const { equipment, plans } = createStorage(store);
      await equipment.save({ ...SETUP, ...setup });
      await plans.save({ ...PLAN, ...plan });
      expect(await afterRestart(store)).toEqual([[{ ...SETUP, ...setup }], [{ ...PLAN, ...plan }]]);
    }),
  );
});

test('each step is one write, and changes nothing when it fails', async () => {
  const store = new MemoryStore();
  const { equipment, plans } = createStorage(store);
  const lens = { ...SETUP, id: 'lens', name: 'Lens' };
  const wide = { ...PLAN, id: 'wide', equipment_id: lens.id };
  const setItem = jest.spyOn(store, 'setItem');
  for (const step of [
    () => equipment.save(SETUP),
    () => equipment.save(lens),
    () => plans.save(PLAN),
    () => plans.save(wide),
    () => plans.save({ ...PLAN, id: 'spare' }),
    () => plans.remove('spare'),
    () => equipment.remove(SETUP.id),
  ]) {
    const before = await afterRestart(store);
    store.failWrites = true;
    await expect(step()).rejects.toThrow();
    expect(await afterRestart(store)).toEqual(before);
    expect([await equipment.list(), await plans.list()]).toEqual(before);
    store.failWrites = false;
    setItem.mockClear();
    await step();
    expect(setItem).toHaveBeenCalledTimes(1);
  }
  expect(await afterRestart(store)).toEqual([[lens], [wide]]);
});

test('a plan needs its setup, and a setup a name of its own', async () => {
  const { equipment, plans } = createStorage(new MemoryStore());
  await expect(plans.save(PLAN)).rejects.toThrow('no setup');
  await equipment.save(SETUP);
  await expect(equipment.save({ ...SETUP, id: 'b', name: ' REFRACTOR' })).rejects.toThrow(
    'same name',
  );
});
