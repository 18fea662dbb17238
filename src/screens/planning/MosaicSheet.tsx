import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { formatField } from '@/astro/optics';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { OVERLAP_RANGE_PCT, PANEL_COUNT_RANGE } from '@/services/planning-records';

import { CenterRow } from './CenterRow';
import { ExportButtons } from './ExportButtons';
import type { DraftProps } from './plan-draft';
import { RotationRow } from './RotationRow';
import { SavePlanScreen } from './SavePlanScreen';
import { SetupChoice } from './SetupChoice';
import { UnsavedNotice } from './UnsavedNotice';
import { useFraming } from './use-framing';

const COUNT = { ...PANEL_COUNT_RANGE, step: 1, format: String };

export function MosaicSheet(props: DraftProps): ReactElement {
  const { draft, start, setup, onChange, onDiscard } = props;
  const { totalField } = useFraming(setup, draft, onChange);
  const [naming, setNaming] = useState(false);
  if (naming) return <SavePlanScreen {...props} onDone={() => setNaming(false)} />;

  const edited = draft.id !== undefined && !shallow(draft, start);
  return (
    <Sheet
      title={draft.name.trim() || 'Mosaic'}
      subtitle={`Total ${formatField(totalField)}${edited ? ' · not saved' : ''}`}
    >
      <View className="gap-0.5">
        <Stepper
          label="Rows"
          {...COUNT}
          value={draft.rows}
          onChange={(rows) => onChange({ rows })}
        />
        <Stepper
          label="Columns"
          {...COUNT}
          value={draft.cols}
          onChange={(cols) => onChange({ cols })}
        />
        <Stepper
          label="Overlap"
          {...OVERLAP_RANGE_PCT}
          step={5}
          value={draft.overlap_pct}
          format={(percent) => `${percent}%`}
          onChange={(overlap_pct) => onChange({ overlap_pct })}
        />
        <RotationRow {...props} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Save plan"
          icon="content-save-outline"
          className="grow"
          onPress={() => setNaming(true)}
        />
        <ExportButtons draft={draft} setup={setup} />
      </View>
      {edited && <UnsavedNotice onDiscard={onDiscard} />}
      <CenterRow {...props} />
      <SetupChoice {...props} />
      <ListRow title="Saved plans" onPress={() => router.push('/plans')} />
    </Sheet>
  );
}
