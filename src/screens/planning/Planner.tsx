import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useCallback, useEffect, useMemo } from 'react';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { useSkyObject } from '@/stores/catalog.store';
import { usePlanningStore } from '@/stores/planning.store';
import { useSettingsStore } from '@/stores/settings.store';

import type { DraftProps } from './FrameControls';
import { NoEquipment } from './NoEquipment';
import { leaveDraft, newDraft, type PlanDraft, useDraftChanges, VIEW_SUBJECT } from './plan-draft';

interface PlannerProps {
  title: string;
  sheet: ComponentType<DraftProps>;
}

/** Finds what a route frames: its `plan`, its `object`, the target, or else the view. */
export function Planner({ title, sheet: DraftSheet }: PlannerProps): ReactElement {
  const params = useLocalSearchParams<{ object?: string; plan?: string }>();
  const targetId = useSettingsStore((settings) => settings.targetId);
  const activeId = useSettingsStore((settings) => settings.activeEquipmentId);
  const equipment = usePlanningStore((state) => state.equipment);
  const plan = usePlanningStore((state) => state.plans.find(({ id }) => id === params.plan));
  const object = useSkyObject(params.plan ? null : (params.object ?? targetId));

  const subject = plan?.id ?? object?.id ?? VIEW_SUBJECT;
  const start = useMemo<PlanDraft>(() => plan ?? newDraft(object ?? null), [plan, object]);
  const changes = useDraftChanges((all) => all[subject]);
  const onChange = useCallback(
    (change: Partial<PlanDraft>) =>
      useDraftChanges.setState((all) => ({ [subject]: { ...all[subject], ...change } })),
    [subject],
  );
  useEffect(() => () => leaveDraft(subject), [subject]);

  const draft = { ...start, ...changes };
  const withId = (id: string | null) => equipment.find((one) => one.id === id);
  const setup = withId(draft.equipment_id) ?? withId(activeId) ?? equipment[0];

  function obstacle(): ReactElement | null {
    if (params.plan && !plan) {
      return (
        <>
          <Label tone="muted">That plan is no longer saved.</Label>
          <Button label="Saved plans" onPress={() => router.replace('/plans')} />
        </>
      );
    }
    if (object === undefined) return <Label tone="muted">Reading the star catalog…</Label>;
    if (params.object && !plan && !object) {
      return (
        <Label tone="muted">No object has the id “{params.object}”. Tap one in the sky.</Label>
      );
    }
    return null;
  }

  const notice = obstacle();
  if (notice || !setup) return <Sheet title={title}>{notice ?? <NoEquipment />}</Sheet>;
  return (
    <DraftSheet draft={{ ...draft, equipment_id: setup.id }} setup={setup} onChange={onChange} />
  );
}
