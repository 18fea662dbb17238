import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatOptics } from '@/astro/optics';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { deleteEquipment, usePlanningStore } from '@/stores/planning.store';

import { DeletableRow } from './DeletableRow';
import { NoEquipment } from './NoEquipment';

export function EquipmentScreen(): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);
  const plans = usePlanningStore((state) => state.plans);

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
          detail={formatOptics(setup)}
          warning={warningFor(setup.id)}
          onPress={() => router.push(`/equipment/${setup.id}`)}
          onDelete={() => deleteEquipment(setup.id)}
        />
      ))}
      {equipment.length === 0 ? (
        <NoEquipment />
      ) : (
        <Button label="Add setup" icon="plus" onPress={() => router.push('/equipment/new')} />
      )}
    </Screen>
  );
}
