import { type ElevationUnit, METERS_PER_UNIT } from '@/astro/elevation';
import type { Typed } from '@/astro/typed-number';
import { parseDecimal, parseLatitude, parseLongitude, parseWhole } from '@/astro/typed-number';
import type { SavedLocation } from '@/services/records';
import {
  checked,
  ELEVATION_RANGE_M,
  locationSchema,
  nameKey,
  nameSchema,
  numberBetween,
} from '@/services/records';

export const EMPTY_DRAFT = { lat: '', lon: '', elevation: '', name: '' };

/** The form's fields as typed. */
export type LocationDraft = typeof EMPTY_DRAFT;

export type DraftErrors = Partial<LocationDraft>;

function readElevationM(text: string, unit: ElevationUnit): Typed {
  // Whole first, since "1,200" is a mountain and not 1.2 m.
  const whole = parseWhole(text.trim() || '0');
  const factor = METERS_PER_UNIT[unit];
  const { min, max } = ELEVATION_RANGE_M;
  const range = numberBetween(Math.ceil(min / factor), Math.floor(max / factor), ` ${unit}`);
  const typed = checked('value' in whole ? whole : parseDecimal(text), range);
  return 'value' in typed ? { value: typed.value * factor } : typed;
}

function readName(text: string, saved: readonly SavedLocation[]): Typed<string> {
  const isTaken = (name: string): boolean =>
    saved.some((other) => nameKey(other.name) === nameKey(name));
  let number = 1;
  while (isTaken(`Location ${number}`)) number++;
  const name = text.trim() || `Location ${number}`;
  if (isTaken(name)) return { cause: 'A saved location already has this name.' };
  return checked({ value: name }, nameSchema);
}

const causeOf = (typed: Typed<unknown>): string | undefined =>
  'cause' in typed ? typed.cause : undefined;

/** The location that the form describes, or the cause for each field that is wrong. */
export function readLocationDraft(
  draft: LocationDraft,
  saved: readonly SavedLocation[],
  unit: ElevationUnit = 'm',
): { place: Omit<SavedLocation, 'id'> } | { errors: DraftErrors } {
  const lat = checked(parseLatitude(draft.lat), locationSchema.shape.lat);
  const lon = checked(parseLongitude(draft.lon), locationSchema.shape.lon);
  const elevation = readElevationM(draft.elevation, unit);
  const name = readName(draft.name, saved);
  if ('value' in lat && 'value' in lon && 'value' in elevation && 'value' in name) {
    return {
      place: {
        name: name.value,
        lat: lat.value,
        lon: lon.value,
        elev_m: elevation.value,
        is_gps: false,
      },
    };
  }
  return {
    errors: {
      lat: causeOf(lat),
      lon: causeOf(lon),
      elevation: causeOf(elevation),
      name: causeOf(name),
    },
  };
}
