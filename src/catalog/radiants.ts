import { SHOWERS } from '@/astro/events/showers';

import type { SkyObject } from './sky-object';

export const RADIANTS: readonly SkyObject[] = SHOWERS.map(({ id, name, radiant }) => ({
  id,
  kind: 'radiant',
  name,
  otherName: null,
  typeLabel: 'meteor shower radiant',
  locus: radiant,
  vmag: null,
  sizeArcmin: null,
}));
