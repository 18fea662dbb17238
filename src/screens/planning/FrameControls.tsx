import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDec, formatRa } from '@/astro/format-angle';
import { wrapDeg } from '@/astro/vector';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Segmented } from '@/components/Segmented';
import type { Equipment } from '@/services/planning-records';
import { usePlanningStore } from '@/stores/planning.store';
import { changeSettings } from '@/stores/settings.store';

import type { PlanDraft } from './plan-draft';

const TURNS = [
  { label: '−15°', deg: -15 },
  { label: '−1°', deg: -1 },
  { label: '+1°', deg: 1 },
  { label: '+15°', deg: 15 },
];

export interface DraftProps {
  draft: PlanDraft;
  setup: Equipment;
  onChange: (change: Partial<PlanDraft>) => void;
}

/** What a single frame and a mosaic have in common: rotation, setup and centre. */
export function FrameControls({ draft, setup, onChange }: DraftProps): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);

  function choose(id: string): void {
    onChange({ equipment_id: id });
    void changeSettings({ activeEquipmentId: id });
  }

  return (
    <>
      <Label aria-live="polite">Rotation {draft.rotation_deg}° east of north</Label>
      <View className="flex-row flex-wrap gap-2">
        {TURNS.map(({ label, deg }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            className="grow"
            onPress={() => onChange({ rotation_deg: wrapDeg(draft.rotation_deg + deg) })}
          />
        ))}
      </View>
      {equipment.length > 1 && (
        <Segmented
          label="Setup"
          options={equipment.map(({ id, name }) => ({ value: id, label: name }))}
          value={setup.id}
          onChange={choose}
        />
      )}
      <Label testID="frame-center" variant="caption" tone="muted">
        Centre {formatRa(draft.center_ra)}, {formatDec(draft.center_dec)} (J2000). Tap the sky to
        move it.
      </Label>
    </>
  );
}
