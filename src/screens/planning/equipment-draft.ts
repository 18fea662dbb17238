import type { Typed } from '@/astro/typed-number';
import { parseDecimal, parseWhole } from '@/astro/typed-number';
import { type Equipment, equipmentSchema, nameKey } from '@/services/planning-records';
import { checked } from '@/services/records';

/** Whole first, since "1,200" is a telescope and not 1.2 mm. */
function parseFocalMm(text: string): Typed {
  const whole = checked(parseWhole(text), equipmentSchema.shape.focal_mm);
  return 'value' in whole ? whole : parseDecimal(text);
}

export const NUMBER_FIELDS = [
  { key: 'focal_mm', label: 'Focal length (mm)', parse: parseFocalMm },
  { key: 'reducer', label: 'Reducer factor', parse: parseDecimal },
  { key: 'sensor_w_mm', label: 'Sensor width (mm)', parse: parseDecimal },
  { key: 'sensor_h_mm', label: 'Sensor height (mm)', parse: parseDecimal },
  { key: 'px_w', label: 'Image width (px)', parse: parseWhole },
  { key: 'px_h', label: 'Image height (px)', parse: parseWhole },
] as const;

type Numbers = Record<(typeof NUMBER_FIELDS)[number]['key'], number>;

/** The form's fields as typed. */
export type EquipmentDraft = Record<keyof Numbers | 'name', string>;

export const draftOf = (setup?: Equipment): EquipmentDraft => ({
  name: setup?.name ?? '',
  focal_mm: String(setup?.focal_mm ?? ''),
  reducer: String(setup?.reducer ?? 1),
  sensor_w_mm: String(setup?.sensor_w_mm ?? ''),
  sensor_h_mm: String(setup?.sensor_h_mm ?? ''),
  px_w: String(setup?.px_w ?? ''),
  px_h: String(setup?.px_h ?? ''),
});

/** The numbers once all are valid, whatever the name, and the cause for each wrong field. */
export function readEquipmentDraft(
  draft: EquipmentDraft,
  others: readonly Pick<Equipment, 'name'>[],
): { numbers: Numbers | null; errors: Partial<EquipmentDraft> } {
  const numbers: Partial<Numbers> = {};
  const errors: Partial<EquipmentDraft> = {};
  for (const { key, parse } of NUMBER_FIELDS) {
    const typed = checked(parse(draft[key]), equipmentSchema.shape[key]);
    if ('value' in typed) numbers[key] = typed.value;
    else errors[key] = typed.cause;
  }
  const complete = Object.keys(errors).length === 0;

  const name = checked({ value: draft.name }, equipmentSchema.shape.name);
  if ('cause' in name) errors.name = name.cause;
  else if (others.some((other) => nameKey(other.name) === nameKey(name.value))) {
    errors.name = 'A saved setup already has this name.';
  }
  return { numbers: complete ? (numbers as Numbers) : null, errors };
}
