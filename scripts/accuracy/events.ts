import { type Eclipse, eclipsesBetween } from '@/astro/events/eclipses';
import { type LocalEclipse, localEclipse } from '@/astro/events/local-eclipse';
import { phasesBetween } from '@/astro/events/phases';
import { astroTimeAt, J2000_MS, MS_PER_DAY } from '@/astro/time';

import type { Checker, Row } from './checker';
import { expectText, timeMeasure, valueMeasure } from './measures';
import { siteIn, utcMsIn } from './row-values';

/** For an id such as solar-2027-08-02, whose date may be a day from UTC's. */
function eclipseIn(row: Row, column: string): Eclipse {
  const id = row[column] ?? '';
  const dayMs = utcMsIn({ [column]: id.replace(/^(solar|lunar)-/, '') }, column);
  const eclipse = eclipsesBetween(dayMs - MS_PER_DAY, dayMs + 2 * MS_PER_DAY).find(
    ({ body }) => (body === 'sun') === id.startsWith('solar'),
  );
  if (!eclipse) throw new Error(`${id} is not in the bundled table`);
  return eclipse;
}

function viewOf(local: LocalEclipse | null): string {
  if (!local) return 'outside_shadow';
  if (!local.best) return 'below_horizon';
  if (local.upAtBegin) return local.upAtEnd ? 'whole' : 'sets';
  return local.upAtEnd ? 'rises' : 'rises_then_sets';
}

export const phasesChecker: Checker = {
  columns: ['phase', 'utc', 'dist_km'],
  measure(row) {
    const utcMs = utcMsIn(row, 'utc');
    const [phase] = phasesBetween(utcMs - MS_PER_DAY, utcMs + MS_PER_DAY);
    if (!phase) throw new Error(`the app has no phase within a day of ${row.utc}`);
    expectText(row, 'phase', phase.name);
    return [
      timeMeasure(row, 'utc', phase.utcMs, 120),
      valueMeasure(row, 'dist_km', phase.distanceKm, 30, ' km'),
    ];
  },
};

export const eclipsesChecker: Checker = {
  columns: ['id', 'kind', 'greatest_tt', 'magnitude'],
  measure(row) {
    const { body, depth, utcMs, magnitude } = eclipseIn(row, 'id');
    const kind = `${body === 'sun' ? 'solar' : 'lunar'}_${depth}`;
    const hybrid = kind === 'solar_total' && row.kind === 'solar_hybrid';
    if (!hybrid) expectText(row, 'kind', kind);
    // Compared in TT, since the catalog's forecast of ΔT is two minutes from the app's by 2100.
    const ttMs = J2000_MS + astroTimeAt(utcMs).tt * MS_PER_DAY;
    return [
      timeMeasure(row, 'greatest_tt', ttMs, 30),
      valueMeasure(row, 'magnitude', magnitude, 0.01),
    ];
  },
};

export const localEclipsesChecker: Checker = {
  columns: ['eclipse', 'lat', 'lon', 'elev', 'local_kind', 'visible', 'view', 'max_utc'],
  measure(row) {
    const local = localEclipse(eclipseIn(row, 'eclipse'), siteIn(row));
    expectText(row, 'local_kind', local?.deepest.depth ?? 'none');
    expectText(row, 'visible', local?.best ? 'yes' : 'no');
    expectText(row, 'view', viewOf(local));
    if (!local) return [];
    const { deepest, best } = local;
    return [
      timeMeasure(row, 'begin_utc', local.beginUtcMs, 60),
      timeMeasure(row, 'max_utc', deepest.utcMs, 60),
      timeMeasure(row, 'end_utc', local.endUtcMs, 60),
      valueMeasure(row, 'magnitude', deepest.magnitude, 0.005),
      valueMeasure(row, 'obscuration', deepest.obscuration, 0.005),
      ...(row.central_s ? [valueMeasure(row, 'central_s', local.centralMs / 1000, 10, ' s')] : []),
      ...(best
        ? [
            timeMeasure(row, 'best_utc', best.utcMs, 60),
            valueMeasure(row, 'best_obscuration', best.obscuration, 0.005),
          ]
        : []),
    ];
  },
};
