import { create } from 'zustand';

import type { Equipment, MosaicPlan, UnsavedPlan } from '@/services/planning-records';
import { newRecordId } from '@/services/record-id';
import { storage } from '@/services/storage.service';

import { reportedWrite } from './notice.store';

interface PlanningState {
  equipment: readonly Equipment[];
  plans: readonly MosaicPlan[];
}

export const usePlanningStore = create<PlanningState>(() => ({ equipment: [], plans: [] }));

export async function loadPlanning(): Promise<void> {
  const [equipment, plans] = await Promise.all([storage.equipment.list(), storage.plans.list()]);
  usePlanningStore.setState({ equipment, plans });
}

const apply = (action: string, write: Promise<void>): Promise<boolean> =>
  reportedWrite(action, write.then(loadPlanning));

/** Adds a setup, or changes the one given. */
export function saveEquipment(
  values: Omit<Equipment, 'id' | 'created_at'>,
  previous?: Equipment,
): Promise<boolean> {
  const setup = { id: newRecordId(), created_at: new Date().toISOString(), ...previous, ...values };
  return apply('save the setup', storage.equipment.save(setup));
}

/** Its plans go with it. */
export const deleteEquipment = (id: string): Promise<boolean> =>
  apply('delete the setup', storage.equipment.remove(id));

/** Gives the plan's id, or null if it could not be written. */
export async function savePlan(plan: UnsavedPlan, id = newRecordId()): Promise<string | null> {
  const write = storage.plans.save({ ...plan, id, updated_at: new Date().toISOString() });
  return (await apply('save the plan', write)) ? id : null;
}

export const deletePlan = (id: string): Promise<boolean> =>
  apply('delete the plan', storage.plans.remove(id));
