import { z } from 'zod';

import { nameKey, nameSchema, numberBetween } from './records';

export const PANEL_COUNT_RANGE = { min: 1, max: 10 } as const;
export const OVERLAP_RANGE_PCT = { min: 0, max: 50 } as const;

const id = z.string().min(1);
const sensorMm = numberBetween(1, 100, ' mm');
const pixels = numberBetween(100, 20000, ' px').int();
const panelCount = numberBetween(PANEL_COUNT_RANGE.min, PANEL_COUNT_RANGE.max).int();
const turnDeg = z.number().min(0).lt(360);

export const equipmentSchema = z.object({
  id,
  name: nameSchema,
  focal_mm: numberBetween(10, 10000, ' mm'),
  reducer: numberBetween(0.3, 3),
  sensor_w_mm: sensorMm,
  sensor_h_mm: sensorMm,
  px_w: pixels,
  px_h: pixels,
  created_at: z.iso.datetime(),
});

export const mosaicPlanSchema = z.object({
  id,
  name: nameSchema,
  equipment_id: id,
  center_ra: turnDeg,
  center_dec: numberBetween(-90, 90, '°'),
  rows: panelCount,
  cols: panelCount,
  overlap_pct: numberBetween(OVERLAP_RANGE_PCT.min, OVERLAP_RANGE_PCT.max, '%'),
  rotation_deg: turnDeg,
  updated_at: z.iso.datetime(),
});

export type Equipment = z.infer<typeof equipmentSchema>;
export type MosaicPlan = z.infer<typeof mosaicPlanSchema>;

/** A plan need not be saved to be drawn or exported. */
export type UnsavedPlan = Omit<MosaicPlan, 'id' | 'updated_at'>;

/** One document, so that a setup and its plans go in a single write. */
export const planningSchema = z
  .object({ equipment: equipmentSchema.array(), plans: mosaicPlanSchema.array() })
  .refine(
    ({ equipment }) => new Set(equipment.map((one) => nameKey(one.name))).size === equipment.length,
    'Two setups have the same name.',
  )
  .refine(({ equipment, plans }) => {
    const ids = new Set(equipment.map((setup) => setup.id));
    return plans.every((plan) => ids.has(plan.equipment_id));
  }, 'A plan has no setup.');
