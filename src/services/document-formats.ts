import { z } from 'zod';

import { equipmentSchema, mosaicPlanSchema, planningSchema } from './planning-records';
import {
  locationSchema,
  nameKey,
  type SavedLocation,
  type Settings,
  settingsSchema,
} from './records';
import type { DocumentFormat } from './stored-document';

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

function validItems<T>(schema: z.ZodType<T>, list: unknown): T[] {
  return Array.isArray(list) ? list.flatMap((item) => schema.safeParse(item).data ?? []) : [];
}

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  schema: settingsSchema,
  salvage(data) {
    const valid = Object.entries(fieldsSchema.parse(data)).filter(
      ([name, value]) => settingsSchema.safeParse({ [name]: value }).success,
    );
    return settingsSchema.parse(Object.fromEntries(valid));
  },
};

export const LOCATIONS_FORMAT: DocumentFormat<SavedLocation[]> = {
  schema: locationSchema.array(),
  salvage: (data) => validItems(locationSchema, data),
};

export const PLANNING_FORMAT: DocumentFormat<z.infer<typeof planningSchema>> = {
  schema: planningSchema,
  salvage(data) {
    const fields = fieldsSchema.parse(data);
    const equipment = validItems(equipmentSchema, fields.equipment).filter(
      (setup, _, all) => setup === all.find(({ name }) => nameKey(name) === nameKey(setup.name)),
    );
    const plans = validItems(mosaicPlanSchema, fields.plans).filter((plan) =>
      equipment.some(({ id }) => id === plan.equipment_id),
    );
    return { equipment, plans };
  },
};
