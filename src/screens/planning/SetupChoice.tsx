import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { Segmented } from '@/components/Segmented';
import { usePlanningStore } from '@/stores/planning.store';
import { changeSettings } from '@/stores/settings.store';

import type { DraftProps } from './plan-draft';

export function SetupChoice({ setup, onChange }: DraftProps): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);

  function choose(id: string): void {
    onChange({ equipment_id: id });
    void changeSettings({ activeEquipmentId: id });
  }

  return (
    <>
      {equipment.length > 1 && (
        <Segmented
          label="Setup"
          options={equipment.map(({ id, name }) => ({ value: id, label: name }))}
          value={setup.id}
          onChange={choose}
        />
      )}
      <ListRow title="Equipment" detail={setup.name} onPress={() => router.push('/equipment')} />
    </>
  );
}
