import type { MessierRow, MessierType } from '@/catalog/table-rows';

import { readInput } from '../read-input';

interface MessierInput {
  m: number;
  id: string | null;
  type: MessierType;
  subtype: string;
  ra: number;
  dec: number;
  vmag: number;
  major: number;
  minor: number;
  pa: number | null;
  con: string;
  names: string[];
}

const SUBTYPE_LABELS: Record<string, string> = {
  s: 'spiral galaxy',
  e: 'elliptical galaxy',
  i: 'irregular galaxy',
  gc: 'globular cluster',
  oc: 'open cluster',
  sfr: 'emission nebula',
  rn: 'reflection nebula',
  snr: 'supernova remnant',
  pn: 'planetary nebula',
};

/** The objects that the source's subtypes do not describe. */
const OWN_LABELS: Record<number, string> = {
  24: 'star cloud',
  40: 'double star',
  73: 'asterism',
  85: 'lenticular galaxy',
  102: 'lenticular galaxy',
};

/** Where the source's first name is cut short or spelt unusually. */
const COMMON_NAMES: Record<number, string> = {
  24: 'Small Sagittarius Star Cloud',
  44: 'Beehive Cluster',
  64: 'Black Eye Galaxy',
  101: 'Pinwheel Galaxy',
  102: 'Spindle Galaxy',
};

export const messierRows = (): MessierRow[] =>
  (JSON.parse(readInput('messier.json')) as MessierInput[]).map((object) => {
    const label = OWN_LABELS[object.m] ?? SUBTYPE_LABELS[object.subtype];
    if (!label) throw new Error(`M${object.m} has the unknown subtype "${object.subtype}".`);
    return [
      object.m,
      object.id,
      COMMON_NAMES[object.m] ?? object.names[0] ?? null,
      object.type,
      label,
      object.ra,
      object.dec,
      object.vmag,
      object.major,
      object.minor,
      object.pa,
      object.con,
    ];
  });
