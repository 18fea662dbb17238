import { altAzFromEnu } from '@/astro/vector';

import { SimulatedPhone } from '../../test/simulated-phone';
import { geomagneticFieldAt } from './geomagnetic';
import { viewFromEnuOf } from './pose';

const SEATTLE = { latDeg: 47.6, lonDeg: -122.3, elevM: 0 };
const CAPE_TOWN = { latDeg: -33.9, lonDeg: 18.4, elevM: 0 };

test.each([
  [SEATTLE, 350, 5.0],
  [CAPE_TOWN, 10, 343.4],
])('at %j a magnetic heading of %d° is %d° true', (site, magneticDeg, trueDeg) => {
  const field = geomagneticFieldAt(site, Date.UTC(2026, 0, 1));
  const phone = new SimulatedPhone({ azDeg: magneticDeg + field.declinationDeg, altDeg: 0 }, field);
  const view = viewFromEnuOf(phone.after(1).shown, 0, { azDeg: 0, altDeg: 0 });
  expect(altAzFromEnu(view[2]).azDeg).toBeCloseTo(trueDeg, 1);
});

test("the drift carries on quietly past the model's end", () => {
  const consoleError = jest.spyOn(console, 'error');
  const declinationIn = (year: number) =>
    geomagneticFieldAt(SEATTLE, Date.UTC(year, 0, 1)).declinationDeg;
  expect(declinationIn(2031)).toBeCloseTo(2 * declinationIn(2029) - declinationIn(2027), 2);
  expect(declinationIn(1970)).toBeCloseTo(declinationIn(2025), 1);
  expect(declinationIn(3000)).toBe(declinationIn(2040));
  expect(consoleError).not.toHaveBeenCalled();
});

test.each([90, -90])('latitude %d has a field', (latDeg) => {
  const field = geomagneticFieldAt({ latDeg, lonDeg: 0, elevM: 0 }, Date.UTC(2026, 0, 1));
  expect(Object.values(field).every(Number.isFinite)).toBe(true);
});
