import { MemoryStore } from '@/services/memory-store';

import { SETUP } from '../../test/planning';
import type * as Gps from './gps.store';
import type * as Locations from './location.store';
import type * as Notices from './notice.store';
import type * as Planning from './planning.store';
import type * as Settings from './settings.store';
import type * as Startup from './startup';
import type * as Time from './time.store';

const HOME = { name: 'Home', lat: 48, lon: 11, elev_m: 520, is_gps: false };
const HOME_SITE = { latDeg: 48, lonDeg: 11, elevM: 520 };
const SYDNEY = { latDeg: -33.9, lonDeg: 151.2, elevM: 0 };

let mockDisk: MemoryStore;
const mockLocation = jest.fn();
jest.mock('@react-native-async-storage/async-storage', () => mockDisk);
jest.mock('@/services/device.service', () => ({ device: { location: mockLocation } }));

beforeEach(() => {
  mockDisk = new MemoryStore();
});

/** A fresh run of the app on the same disk. */
async function launch() {
  jest.resetModules();
  const stores = {
    ...jest.requireActual<typeof Gps>('./gps.store'),
    ...jest.requireActual<typeof Locations>('./location.store'),
    ...jest.requireActual<typeof Notices>('./notice.store'),
    ...jest.requireActual<typeof Planning>('./planning.store'),
    ...jest.requireActual<typeof Settings>('./settings.store'),
    ...jest.requireActual<typeof Time>('./time.store'),
  };
  await jest.requireActual<typeof Startup>('./startup').loadStoredData();
  return {
    ...stores,
    settings: stores.useSettingsStore.getState,
    places: stores.useLocationStore.getState,
    toast: () => stores.useNoticeStore.getState().toast?.message,
  };
}

test('there is no site until one is saved, and 0, 0 is a site', async () => {
  const app = await launch();
  expect(app.places().site).toBeNull();
  await app.saveLocation({ ...HOME, lat: 0, lon: 0 });
  expect((await launch()).places().site).toMatchObject({ latDeg: 0, lonDeg: 0 });
});

test('deleting the location in use does not switch to another', async () => {
  const app = await launch();
  await app.saveLocation(HOME, 'a');
  await app.saveLocation(HOME, 'b');
  await app.deleteLocation('b');
  expect(app.places()).toMatchObject({ site: null, locations: [{ id: 'a' }] });
});

test('failed writes show an error and keep the previous values', async () => {
  const app = await launch();
  await app.saveLocation(HOME, 'a');
  mockDisk.failWrites = true;

  const change = app.changeSettings({ limitMag: 4 });
  expect(app.settings().limitMag).toBe(4);
  expect(await change).toBe(false);
  expect(app.settings().limitMag).toBe(6.5);
  expect(app.toast()).toMatch(/Could not save/);

  expect(await app.saveLocation({ ...HOME, lat: 1 })).toBe(false);
  await app.deleteLocation('a');
  expect(app.places()).toMatchObject({ site: HOME_SITE, locations: [{ id: 'a' }] });
});

test('a retry that works withdraws the error', async () => {
  const app = await launch();
  mockDisk.failWrites = true;
  await app.saveLocation(HOME);
  mockDisk.failWrites = false;
  await app.saveLocation(HOME);
  expect(app.toast()).toBeUndefined();
});

test('a retry also withdraws an error that waits behind another', async () => {
  const app = await launch();
  app.showToast('An earlier fault', 'error');
  mockDisk.failWrites = true;
  await app.saveLocation(HOME);
  mockDisk.failWrites = false;
  await app.saveLocation(HOME);
  app.dismissToast();
  expect(app.toast()).toBeUndefined();
});

test("a tab keeps its own place when it saves over another tab's settings", async () => {
  const first = await launch();
  await first.saveLocation(HOME);
  await (await launch()).saveLocation({ ...HOME, lat: 1 });
  await first.changeSettings({ lines: false });
  expect(first.places().site).toEqual(HOME_SITE);
  const next = await launch();
  expect([next.settings().lines, next.places().site?.latDeg]).toEqual([false, 1]);
});

test("a save that clashes with another tab's names the clash", async () => {
  const [first, second] = [await launch(), await launch()];
  const { id: _id, ...values } = SETUP;
  await first.saveEquipment(values);
  expect(await second.saveEquipment(values)).toBe(false);
  expect(second.toast()).toBe('Could not save the setup. Two setups have the same name.');
});

test('link values last for the run and are not saved along with other changes', async () => {
  const app = await launch();
  await app.saveLocation(HOME);
  app.overrideSettings({ lines: false });
  app.setLinkSite(SYDNEY);
  await app.changeSettings({ names: false });
  expect(app.settings()).toMatchObject({ lines: false, names: false });
  expect(app.places().site).toEqual(SYDNEY);

  const next = await launch();
  expect(next.settings()).toMatchObject({ lines: true, names: false });
  expect(next.places().site).toEqual(HOME_SITE);
});

test("the user's choice ends a link value, even when it is the saved one", async () => {
  const app = await launch();
  await app.saveLocation(HOME, 'a');
  app.overrideSettings({ lines: false });
  app.setLinkSite(SYDNEY);
  await app.changeSettings({ lines: true });
  await app.chooseLocation('a');
  expect(app.settings().lines).toBe(true);
  expect(app.places().site).toEqual(HOME_SITE);
});

test('each fault found at launch gets its turn on screen', async () => {
  mockDisk.texts.set('star-chart/settings', '{"version":9}');
  mockDisk.texts.set('star-chart/locations', '{');
  const app = await launch();
  app.showToast('Plain news');
  expect(app.toast()).toMatch(/settings come from a newer version/);
  app.dismissToast();
  expect(app.toast()).toMatch(/locations are damaged/);
  app.dismissToast();
  expect(app.toast()).toBe('Plain news');
});

test('the app starts when storage cannot be read at all', async () => {
  mockDisk.failReads = true;
  expect((await launch()).toast()).toMatch(/could not be read/);
});

test('a GPS fix replaces the last one, and a refusal keeps it', async () => {
  const app = await launch();
  for (const answer of [{ site: HOME_SITE }, { site: SYDNEY }, { refusal: 'denied' }]) {
    mockLocation.mockResolvedValueOnce(answer);
    await app.locateByGps();
  }
  expect(app.places()).toMatchObject({ site: SYDNEY, locations: [{ is_gps: true }] });
  expect(app.useGpsStore.getState().refusal).toMatch(/denied/);
});

test('a place chosen during a search stays in use, even if a fix still arrives', async () => {
  const app = await launch();
  mockLocation.mockImplementationOnce(async () => {
    await app.saveLocation(HOME);
    return { site: SYDNEY };
  });
  await app.locateByGps();
  expect(app.places().site).toEqual(HOME_SITE);
});

test('setting the time pauses the clock until it goes live again', async () => {
  const app = await launch();
  app.setSimTime(1e12);
  expect(app.simUtcMs()).toBe(1e12);
  const beforeMs = Date.now();
  app.goLive();
  expect(app.simUtcMs()).toBeGreaterThanOrEqual(beforeMs);
});
