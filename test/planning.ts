import type { Equipment, MosaicPlan } from '@/services/planning-records';

export const SETUP: Equipment = {
  id: 'scope',
  name: 'Refractor',
  focal_mm: 600,
  reducer: 1,
  sensor_w_mm: 23.5,
  sensor_h_mm: 15.6,
  px_w: 6000,
  px_h: 4000,
  created_at: '2027-01-01T00:00:00.000Z',
};

export const PLAN: MosaicPlan = {
  id: 'plan',
  name: 'Andromeda',
  equipment_id: SETUP.id,
  center_ra: 10.6847,
  center_dec: 41.269,
  rows: 2,
  cols: 3,
  overlap_pct: 20,
  rotation_deg: 0,
  updated_at: '2027-01-02T00:00:00.000Z',
};

/** "Plan 1" is the newest. */
export const manyPlans = (count: number): MosaicPlan[] =>
  Array.from({ length: count }, (_, index) => ({
    ...PLAN,
    id: `plan-${index + 1}`,
    name: `Plan ${index + 1}`,
    updated_at: new Date(Date.UTC(2027, 0, 1, 0, -index)).toISOString(),
  }));
