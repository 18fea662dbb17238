import { readFileSync } from 'node:fs';

const LICENCE_FILES = {
  'Tycho-2: BSD-2-Clause': 'scripts/data/inputs/tycho2-licence.txt',
  'd3-celestial: BSD-3-Clause': 'node_modules/d3-celestial/LICENSE',
  'geomagnetism: Apache-2.0': 'node_modules/geomagnetism/LICENSE',
  'Inter: OFL-1.1': 'assets/fonts/OFL.txt',
};

/** Joins the lines of each paragraph, so that a narrow screen can wrap them. */
const reflowed = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

/** The notices that must travel with the app. */
export function licenceTexts(): { title: string; text: string }[] {
  // This package has its licence only in the comment that opens its source.
  const engine = readFileSync('node_modules/astronomy-engine/astronomy.js', 'utf8');
  const engineLicence = engine.slice(engine.indexOf('MIT License'), engine.indexOf('*/'));
  return [
    ...Object.entries(LICENCE_FILES).map(([title, path]) => ({
      title,
      text: reflowed(readFileSync(path, 'utf8')),
    })),
    { title: 'Astronomy Engine: MIT', text: reflowed(engineLicence) },
  ];
}
