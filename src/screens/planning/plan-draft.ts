import { create } from 'zustand';

import { placeOf } from '@/astro/apparent';
import { skyFrameAt } from '@/astro/frames';
import type { SkyObject } from '@/catalog/sky-object';
import type { Equipment, UnsavedPlan } from '@/services/planning-records';
import { MAX_NAME_LENGTH } from '@/services/records';
import { useLocationStore } from '@/stores/location.store';
import { simUtcMs } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';

/** The frame or mosaic in hand. Its id is that of the saved plan that it edits. */
export type PlanDraft = UnsavedPlan & { id?: string };

export interface DraftProps {
  draft: PlanDraft;
  /** The draft before any change. */
  start: PlanDraft;
  setup: Equipment;
  /** The object that is framed, unless the draft began from a plan or the view. */
  objectId?: string;
  onChange: (change: Partial<PlanDraft>) => void;
  onDiscard: () => void;
}

/** What the user changed, by object or plan id. It outlives the sheet. */
export const useDraftChanges = create<Record<string, Partial<PlanDraft> | undefined>>(() => ({}));

/** Stands for the id of a draft that has neither an object nor a plan. */
export const VIEW_SUBJECT = 'view';

export function changeDraft(subject: string, change: Partial<PlanDraft>): void {
  useDraftChanges.setState((all) => ({ [subject]: { ...all[subject], ...change } }));
}

export const discardDraft = (subject: string): void =>
  useDraftChanges.setState({ [subject]: undefined });

/** The next frame without a subject starts wherever the user looks by then. */
export function forgetViewCenter(): void {
  const changes = useDraftChanges.getState()[VIEW_SUBJECT] ?? {};
  const { center_ra: _ra, center_dec: _dec, ...kept } = changes;
  useDraftChanges.setState({ [VIEW_SUBJECT]: kept });
}

/** Where the object is at the chart's time; with no object, the middle of the view, once drawn. */
export function newDraft(object: SkyObject | null): PlanDraft | null {
  const place = object
    ? placeOf(object.locus, skyFrameAt(simUtcMs(), useLocationStore.getState().site)).j2000
    : useViewStore.getState().restingCenter;
  if (!place) return null;
  return {
    name: (object ? `${object.name} mosaic` : 'Mosaic').slice(0, MAX_NAME_LENGTH),
    equipment_id: '',
    center_ra: place.raDeg,
    center_dec: place.decDeg,
    rows: 2,
    cols: 2,
    overlap_pct: 20,
    rotation_deg: 0,
  };
}
