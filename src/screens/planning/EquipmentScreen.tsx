import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatOptics } from '@/astro/optics';
import { DeletableRow } from '@/components/DeletableRow';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { deleteEquipment, usePlanningStore } from '@/stores/planning.store';

import { AddSetupButton } from './AddSetupButton';
import { isUnsaved, useEquipmentDrafts } from './equipment-draft';

export function EquipmentScreen(): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);
  const plans = usePlanningStore((state) => state.plans);
  const drafts = useEquipmentDrafts();

  function warningFor(id: string): string | undefined {
    const count = plans.filter((plan) => plan.equipment_id === id).length;
    if (count === 0) return undefined;
    return `Its ${count} mosaic ${count === 1 ? 'plan' : 'plans'} will be deleted too.`;
  }

  return (
    <Screen title="Equipment">
      {equipment.map((setup) => (
        <DeletableRow
          key={setup.id}
          name={setup.name}
          detail={`${formatOptics(setup)}${isUnsaved(drafts[setup.id], setup) ? '\nHas unsaved changes' : ''}`}
          warning={warningFor(setup.id)}
          onPress={() => router.push(`/equipment/${setup.id}`)}
          onDelete={() => deleteEquipment(setup.id)}
        />
      ))}
      {equipment.length === 0 && (
        <EmptyState
          icon="telescope"
          title="Add your first setup"
          message="A setup is a telescope or lens with its camera. The chart draws what it will frame."
        />
      )}
      <AddSetupButton />
    </Screen>
  );
}
