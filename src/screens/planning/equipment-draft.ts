import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Typed } from '@/astro/typed-number';
import { parseDecimal, parseWhole } from '@/astro/typed-number';
import { type Equipment, equipmentSchema } from '@/services/planning-records';
import { checked, nameKey, nameSchema } from '@/services/records';

/** "1,200" and "12.000" group thousands, while "135.125" has decimals. */
function parseFocalMm(text: string, example: string): Typed {
  const whole = parseWhole(text);
  return 'value' in whole && whole.value < 100_000 ? whole : parseDecimal(text, example);
}

// Data sheets print their numbers with units, and those get typed or pasted along.
const MM = /mm$/i;
const TIMES = /^[x×]|[x×]$/i;
const PX = /(px|pixels)$/i;

export const NUMBER_FIELDS = {
  focal_mm: { label: 'Focal length (mm)', example: '600', unit: MM, parse: parseFocalMm },
  reducer: { label: 'Reducer factor', example: '0.8', unit: TIMES, parse: parseDecimal },
  sensor_w_mm: { label: 'Sensor width (mm)', example: '23.5', unit: MM, parse: parseDecimal },
  sensor_h_mm: { label: 'Sensor height (mm)', example: '15.6', unit: MM, parse: parseDecimal },
  px_w: { label: 'Image width (px)', example: '6000', unit: PX, parse: parseWhole },
  px_h: { label: 'Image height (px)', example: '4000', unit: PX, parse: parseWhole },
};

export type NumberKey = keyof typeof NUMBER_FIELDS;

type Numbers = Record<NumberKey, number>;

/** The form's fields as typed. */
export type EquipmentDraft = Record<NumberKey | 'name', string>;

export const draftOf = (setup?: Equipment): EquipmentDraft => ({
  name: setup?.name ?? '',
  focal_mm: String(setup?.focal_mm ?? ''),
  reducer: String(setup?.reducer ?? 1),
  sensor_w_mm: String(setup?.sensor_w_mm ?? ''),
  sensor_h_mm: String(setup?.sensor_h_mm ?? ''),
  px_w: String(setup?.px_w ?? ''),
  px_h: String(setup?.px_h ?? ''),
});

/** By setup id, or `new`. Outlives the form, so that going back loses nothing that was typed. */
export const useEquipmentDrafts = create<Record<string, EquipmentDraft | undefined>>(() => ({}));

export const isUnsaved = (draft: EquipmentDraft | undefined, setup?: Equipment): boolean =>
  draft !== undefined && !shallow(draft, draftOf(setup));

/** The numbers once all are valid, whatever the name, and the cause for each wrong field. */
export function readEquipmentDraft(
  draft: EquipmentDraft,
  others: readonly Pick<Equipment, 'name'>[],
): { numbers: Numbers | null; errors: Partial<EquipmentDraft> } {
  const numbers: Partial<Numbers> = {};
  const errors: Partial<EquipmentDraft> = {};
  for (const key of Object.keys(NUMBER_FIELDS) as NumberKey[]) {
    const { example, unit, parse } = NUMBER_FIELDS[key];
    const text = draft[key].trim().replace(unit, '');
    const typed = checked(parse(text, example), equipmentSchema.shape[key]);
    if ('value' in typed) numbers[key] = typed.value;
    else errors[key] = typed.cause;
  }
  const complete = Object.keys(errors).length === 0;

  const name = checked({ value: draft.name }, nameSchema);
  if ('cause' in name) errors.name = name.cause;
  else if (others.some((other) => nameKey(other.name) === nameKey(name.value))) {
    errors.name = 'A saved setup already has this name.';
  }
  return { numbers: complete ? (numbers as Numbers) : null, errors };
}
