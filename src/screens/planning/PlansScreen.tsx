import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { DeletableRow } from '@/components/DeletableRow';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { deletePlan, usePlanningStore } from '@/stores/planning.store';
import { useSettingsStore } from '@/stores/settings.store';

interface PlanRowProps {
  id: string;
  name: string;
  detail: string;
}

// Every write reads all plans anew, so a row takes plain texts and is drawn again only if they differ.
const PlanRow = memo(function PlanRow({ id, ...texts }: PlanRowProps): ReactElement {
  return (
    <View className="w-full max-w-[640px] self-center px-4 py-1">
      <DeletableRow
        {...texts}
        onPress={() => router.push({ pathname: '/mosaic', params: { plan: id } })}
        onDelete={() => deletePlan(id)}
      />
    </View>
  );
});

export function PlansScreen(): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);
  const plans = usePlanningStore((state) => state.plans);
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  const setupNames = new Map(equipment.map(({ id, name }) => [id, name]));
  const newestFirst = useMemo(
    () => [...plans].sort((a, b) => (a.updated_at < b.updated_at ? 1 : -1)),
    [plans],
  );

  // FlatList waits for idle time on the web, and can stop short of the older plans.
  const list = (
    <FlashList
      data={newestFirst}
      keyExtractor={({ id }) => id}
      showsVerticalScrollIndicator={!nightMode}
      overScrollMode={nightMode ? 'never' : 'auto'}
      renderItem={({ item: plan }) => (
        <PlanRow
          id={plan.id}
          name={plan.name}
          detail={`${plan.rows} × ${plan.cols} · ${plan.overlap_pct}% · ${plan.rotation_deg}° · ${setupNames.get(plan.equipment_id)}`}
        />
      )}
    />
  );
  return (
    <Screen title="Mosaic plans" list={plans.length > 0 ? list : undefined}>
      <EmptyState
        icon="view-grid-outline"
        title="No plans yet"
        message="Tap an object in the sky, choose Start mosaic, and save the plan."
      />
    </Screen>
  );
}
