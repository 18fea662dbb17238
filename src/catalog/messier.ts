import table from '@assets/tables/messier.json';

import type { FixedLocus } from '@/astro/locus';

import type { SkyObject } from './sky-object';
import type { MessierRow, MessierType } from './table-rows';

export interface MessierObject extends SkyObject {
  number: number;
  /** With its catalog: NGC 224, IC 4725. M40 and M45 have none. */
  ngc: string | null;
  type: MessierType;
  locus: FixedLocus;
  vmag: number;
  majorArcmin: number;
  minorArcmin: number;
  /** Of the major axis, from north through east. Known for galaxies only. */
  positionAngleDeg: number | null;
  constellationAbbr: string;
}

/** In Messier's order. */
export const MESSIER_OBJECTS: readonly MessierObject[] = (table as MessierRow[]).map(
  ([
    number,
    ngc,
    commonName,
    type,
    typeLabel,
    raDeg,
    decDeg,
    vmag,
    majorArcmin,
    minorArcmin,
    positionAngleDeg,
    constellationAbbr,
  ]) => ({
    id: `M${number}`,
    kind: 'messier',
    name: `M${number}`,
    otherName: commonName ?? ngc,
    typeLabel,
    locus: { raDeg, decDeg },
    vmag,
    sizeArcmin: majorArcmin,
    number,
    ngc,
    type,
    majorArcmin,
    minorArcmin,
    positionAngleDeg,
    constellationAbbr,
  }),
);
