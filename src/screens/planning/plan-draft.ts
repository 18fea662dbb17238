import { create } from 'zustand';

import { placeOf } from '@/astro/apparent';
import { skyFrameAt } from '@/astro/frames';
import type { SkyObject } from '@/catalog/sky-object';
import type { UnsavedPlan } from '@/services/plan-files';
import { MAX_NAME_LENGTH } from '@/services/records';
import { useLocationStore } from '@/stores/location.store';
import { usePlanningStore } from '@/stores/planning.store';
import { simUtcMs } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';

/** The frame or mosaic in hand. Its id is that of the saved plan that it edits. */
export type PlanDraft = UnsavedPlan & { id?: string };

/** What the user changed, by object or plan id. It outlives the sheet. */
export const useDraftChanges = create<Record<string, Partial<PlanDraft> | undefined>>(() => ({}));

/** Stands for the id of a draft that has neither an object nor a plan. */
export const VIEW_SUBJECT = 'view';

/** Saved changes belong to their plan, so the next visit starts afresh. Others are kept. */
export function leaveDraft(subject: string): void {
  const { id, ...edits } = useDraftChanges.getState()[subject] ?? {};
  const saved = usePlanningStore.getState().plans.find((plan) => plan.id === id);
  const keys = Object.keys(edits) as (keyof typeof edits)[];
  if (saved && keys.every((key) => edits[key] === saved[key])) {
    useDraftChanges.setState({ [subject]: undefined });
  } else if (subject === VIEW_SUBJECT) {
    // The next frame starts wherever the user looks by then.
    const { center_ra: _ra, center_dec: _dec, ...kept } = edits;
    useDraftChanges.setState({ [subject]: kept });
  }
}

/** Where the object is at the chart's time; with no object, the middle of the view. */
export function newDraft(object: SkyObject | null): PlanDraft {
  const place = object
    ? placeOf(object.locus, skyFrameAt(simUtcMs(), useLocationStore.getState().site)).j2000
    : useViewStore.getState().restingCenter;
  return {
    name: (object ? `${object.name} mosaic` : 'Mosaic').slice(0, MAX_NAME_LENGTH),
    equipment_id: '',
    // Until the sky has been drawn there is no view, so start at the celestial pole.
    center_ra: place?.raDeg ?? 0,
    center_dec: place?.decDeg ?? 90,
    rows: 2,
    cols: 2,
    overlap_pct: 20,
    rotation_deg: 0,
  };
}
