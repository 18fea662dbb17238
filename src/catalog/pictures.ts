import table from '@assets/tables/pictures.json';

import type { RaDec } from '@/astro/vector';

/** Black at its border and free of sky glow, so it can be added to the sky as it is. */
export interface DeepSkyPicture {
  /** Under assets/. */
  path: string;
  messierNumbers: number[];
  kind: 'photograph' | 'illustration';
  widthPx: number;
  heightPx: number;
  /** J2000, of the image as stored. */
  corners: [topLeft: RaDec, topRight: RaDec, bottomRight: RaDec, bottomLeft: RaDec];
  /** Photographs only. The address is empty where the author gave none. */
  source?: { credit: string; licence: string; url: string };
}

// A JSON import cannot express that there are exactly four corners.
export const DEEP_SKY_PICTURES = table as unknown as readonly DeepSkyPicture[];
