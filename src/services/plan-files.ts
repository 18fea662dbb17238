import { formatDec, formatRa } from '@/astro/format-angle';
import { rounded } from '@/astro/format-number';
import { layOutMosaic } from '@/astro/mosaic';
import { arcsecPerPixel, fieldOfView } from '@/astro/optics';

import type { Equipment, UnsavedPlan } from './planning-records';
import type { TextFile } from './sharing';

const PLACE_DIGITS = 6;
const ANGLE_DIGITS = 3;

/** Letters of any script, digits and hyphens: safe in a path, and in a CSV cell without quotes. */
const safeWords = (name: string): string =>
  (name.normalize().match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['plan']).join('-');

/** "−05° 23′ 28″" becomes "-05:23:28". */
const withColons = (sexagesimal: string): string =>
  sexagesimal.replace('−', '-').replace(/\D /g, ':').slice(0, -1);

const csvFile = (name: string, header: string, rows: (string | number)[][]): TextFile => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  text: [header, ...rows.map((cells) => cells.join(',')), ''].join('\r\n'),
});

/** The formats are described in docs/formats.md. */
export function planFiles(
  equipment: Equipment,
  plan: UnsavedPlan,
): Record<'csv' | 'json' | 'nina', TextFile> {
  const field = fieldOfView(equipment);
  const panels = layOutMosaic(field, plan).panels.map((panel) => ({
    panel: panel.number,
    row: panel.row,
    col: panel.col,
    ra: rounded(panel.raDeg, PLACE_DIGITS) % 360,
    dec: rounded(panel.decDeg, PLACE_DIGITS),
    rotation: rounded(panel.rotationDeg, ANGLE_DIGITS) % 360,
  }));
  const words = safeWords(plan.name);
  // The suffix also keeps clear of the names that Windows reserves, such as CON.
  const stem = `${words}-panels`;
  const document = {
    version: 1,
    frame: 'J2000',
    equipment: {
      ...equipment,
      fov_w_deg: rounded(field.widthDeg, PLACE_DIGITS),
      fov_h_deg: rounded(field.heightDeg, PLACE_DIGITS),
      arcsec_per_px: rounded(arcsecPerPixel(equipment), 4),
    },
    plan,
    panels,
  };
  return {
    csv: csvFile(
      stem,
      'panel,ra,dec,rotation',
      panels.map(({ panel, ra, dec, rotation }) => [
        panel,
        ra.toFixed(PLACE_DIGITS),
        dec.toFixed(PLACE_DIGITS),
        rotation.toFixed(ANGLE_DIGITS),
      ]),
    ),
    json: {
      name: `${stem}.json`,
      mimeType: 'application/json',
      text: `${JSON.stringify(document, null, 2)}\n`,
    },
    nina: csvFile(
      `${stem}-nina`,
      'Pane,RA,DEC,Position Angle (East)',
      panels.map(({ panel, ra, dec, rotation }) => [
        `${words} ${panel}`,
        withColons(formatRa(ra)),
        withColons(formatDec(dec)),
        rotation.toFixed(ANGLE_DIGITS),
      ]),
    ),
  };
}
