import type { Locus } from '@/astro/locus';

export type SkyObjectKind =
  'star' | 'messier' | 'sun' | 'moon' | 'planet' | 'constellation' | 'radiant';

/** Anything that can be tapped, opened or set as the target. */
export interface SkyObject {
  /** As written in links: M31, HIP32349, TYC5949-2777-1, moon, Ori. */
  id: string;
  kind: SkyObjectKind;
  /** The best short name: Sirius, δ Cep, M31, Orion. */
  name: string;
  /** A second name: α CMa, Andromeda Galaxy. */
  otherName: string | null;
  /** Plain words that read well inside a sentence: planet, globular cluster. */
  typeLabel: string;
  locus: Locus;
  /** Null for constellations, radiants, and the Sun, Moon and planets, whose values come from `bodyAt`. */
  vmag: number | null;
  sizeArcmin: number | null;
}
