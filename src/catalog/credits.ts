import licences from '@assets/tables/licences.json';

import { DEEP_SKY_PICTURES, type DeepSkyPicture } from './pictures';

export interface Credit {
  section: string;
  title: string;
  credit: string;
  licence: string;
  note?: string;
  url?: string;
}

const DATA_CREDITS: Credit[] = [
  {
    section: 'Catalogs',
    title: 'Tycho-2 Catalogue',
    credit: '© 2000 E. Høg et al.',
    licence: 'BSD-2-Clause',
    note: 'Repacked, with magnitudes converted to V.',
  },
  {
    section: 'Catalogs',
    title: 'Bright stars, star names, constellations and Messier magnitudes',
    credit: 'd3-celestial, © 2015 Olaf Frohn',
    licence: 'BSD-3-Clause',
    note: 'Compiled from XHIP (Anderson & Francis 2012), the IAU, Davenhall & Leggett 1989 and SEDS.',
    url: 'https://github.com/ofrohn/d3-celestial',
  },
  {
    section: 'Catalogs',
    title: 'Proper motions missing from Tycho-2',
    credit: 'Hipparcos, ESA 1997; van Leeuwen 2007',
    licence: 'published catalog values',
  },
  {
    section: 'Catalogs',
    title: 'Messier positions, axes and angles',
    credit: 'OpenNGC v20210306, Mattia Verga',
    licence: 'CC BY-SA 4.0',
    note: 'Modified.',
    url: 'https://github.com/mattiaverga/OpenNGC',
  },
  {
    section: 'Catalogs',
    title: 'Meteor showers',
    credit: 'After the working list of the International Meteor Organization (IMO)',
    licence: 'published values',
    note: 'Rates and activity dates are approximate.',
    url: 'https://www.imo.net',
  },
  {
    section: 'Models and type',
    title: 'Sun, Moon and planets',
    credit: 'Astronomy Engine, © 2019-2023 Don Cross',
    licence: 'MIT',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  {
    section: 'Models and type',
    title: 'Magnetic declination',
    credit: 'World Magnetic Model 2025, NOAA NCEI and BGS, through the geomagnetism package',
    licence: 'US government data; Apache-2.0',
  },
  {
    section: 'Models and type',
    title: 'Inter',
    credit: '© 2020 The Inter Project Authors',
    licence: 'OFL-1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    section: 'Sky pictures',
    title: 'Milky Way panorama',
    credit: '© Axel Mellinger',
    licence: 'by permission',
    note: 'Permission given to "Modify and redistribute this image if proper credit to the original image is given." Modified: stars removed, dust deepened, recoloured.',
  },
  {
    section: 'Sky pictures',
    title: 'Moon map',
    credit: "NASA's Scientific Visualization Studio (CGI Moon Kit)",
    licence: 'public domain',
  },
];

const titleOf = (pictures: readonly DeepSkyPicture[]): string =>
  pictures.flatMap(({ messierNumbers }) => messierNumbers.map((number) => `M${number}`)).join(', ');

function photographCredits(picture: DeepSkyPicture): Credit[] {
  if (!picture.source) return [];
  const { credit, licence, url } = picture.source;
  return [
    {
      section: 'Photographs',
      title: titleOf([picture]),
      credit,
      licence,
      note: 'Levels and edges modified.',
      url: url || undefined,
    },
  ];
}

export const CREDITS: readonly Credit[] = [
  ...DATA_CREDITS,
  {
    section: 'Sky pictures',
    title: titleOf(DEEP_SKY_PICTURES.filter(({ kind }) => kind === 'illustration')),
    credit: 'Illustrations drawn in code for AR Star Chart',
    licence: 'MIT',
    note: 'Not photographs: place and size follow the catalog, and the fine detail is invented.',
  },
  ...DEEP_SKY_PICTURES.flatMap(photographCredits),
];

export const LICENCE_TEXTS: readonly { title: string; text: string }[] = licences;
