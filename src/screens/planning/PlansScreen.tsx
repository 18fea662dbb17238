import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { deletePlan, usePlanningStore } from '@/stores/planning.store';

import { DeletableRow } from './DeletableRow';

const PAGE_SIZE = 30;

export function PlansScreen(): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);
  const plans = usePlanningStore((state) => state.plans);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const setupNames = new Map(equipment.map(({ id, name }) => [id, name]));
  const newestFirst = [...plans].sort((a, b) => (a.updated_at < b.updated_at ? 1 : -1));

  return (
    <Screen title="Mosaic plans">
      {newestFirst.slice(0, shownCount).map((plan) => (
        <DeletableRow
          key={plan.id}
          name={plan.name}
          detail={`${plan.rows} × ${plan.cols} · ${plan.overlap_pct}% · ${plan.rotation_deg}° · ${setupNames.get(plan.equipment_id)}`}
          onPress={() => router.push(`/mosaic?plan=${plan.id}`)}
          onDelete={() => deletePlan(plan.id)}
        />
      ))}
      {plans.length > shownCount && (
        <Button
          label="Show older plans"
          variant="secondary"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {plans.length === 0 && (
        <EmptyState
          icon="view-grid-outline"
          title="No plans yet"
          message="Tap an object in the sky, choose Start mosaic, and save the plan."
        />
      )}
    </Screen>
  );
}
