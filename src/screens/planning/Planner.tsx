import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useCallback, useEffect, useMemo } from 'react';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { useSkyObject } from '@/stores/catalog.store';
import { usePlanningStore } from '@/stores/planning.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { AddSetupButton } from './AddSetupButton';
import type { DraftProps, PlanDraft } from './plan-draft';
import {
  changeDraft,
  discardDraft,
  forgetViewCenter,
  newDraft,
  useDraftChanges,
  VIEW_SUBJECT,
} from './plan-draft';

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
  // A link that repeats `object` gives a list.
  const object = useSkyObject(params.plan ? null : (params.object?.toString() ?? targetId));
  const hasView = useViewStore((state) => state.restingCenter !== null);

  const subject = plan?.id ?? object?.id ?? VIEW_SUBJECT;
  const start = useMemo<PlanDraft | null>(
    () => plan ?? (object || hasView ? newDraft(object ?? null) : null),
    [plan, object, hasView],
  );
  const changes = useDraftChanges((all) => all[subject]);
  const onChange = useCallback(
    (change: Partial<PlanDraft>) => changeDraft(subject, change),
    [subject],
  );
  useEffect(() => forgetViewCenter, []);

  const notice = (message: string, action?: ReactElement): ReactElement => (
    <Sheet title={title}>
      <Label tone="muted">{message}</Label>
      {action}
    </Sheet>
  );
  if (params.plan && !plan) {
    const toPlans = <Button label="Saved plans" onPress={() => router.replace('/plans')} />;
    return notice('That plan is no longer saved.', toPlans);
  }
  if (params.object && !plan && object === null) {
    return notice(`No object has the id “${params.object}”. Tap one in the sky.`);
  }
  if (equipment.length === 0) {
    return notice('Add your first setup: a telescope or lens with its camera.', <AddSetupButton />);
  }
  if (object === undefined || !start) return notice('Reading the star catalog…');

  const draft = { ...start, ...changes };
  const withId = (id: string | null) => equipment.find((one) => one.id === id);
  const setup = withId(draft.equipment_id) ?? withId(activeId) ?? equipment[0]!;
  return (
    <DraftSheet
      draft={{ ...draft, equipment_id: setup.id }}
      start={start}
      setup={setup}
      objectId={object?.id}
      onChange={onChange}
      onDiscard={() => discardDraft(subject)}
    />
  );
}
