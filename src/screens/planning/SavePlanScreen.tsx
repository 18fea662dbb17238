import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { checked, nameSchema } from '@/services/records';
import { showToast } from '@/stores/notice.store';
import { savePlan, usePlanningStore } from '@/stores/planning.store';

import type { DraftProps } from './plan-draft';

interface SavePlanScreenProps extends DraftProps {
  onDone: () => void;
}

/** A page of its own, since the keyboard would cover the sheet. */
export function SavePlanScreen({
  draft,
  onChange,
  onDiscard,
  onDone,
}: SavePlanScreenProps): ReactElement {
  const saved = usePlanningStore((state) => state.plans.find(({ id }) => id === draft.id));
  const [saving, setSaving] = useState(false);
  const name = checked({ value: draft.name }, nameSchema);

  async function save(replacedId?: string): Promise<void> {
    if (saving || 'cause' in name) return;
    setSaving(true);
    const id = await savePlan(draft, replacedId);
    setSaving(false);
    if (!id) return;
    // From here on the sheet shows the saved plan, also after Back or a reload.
    router.setParams({ plan: id, object: undefined });
    onDiscard();
    showToast(`Saved ${name.value}.`);
    onDone();
  }

  return (
    <Screen title="Save plan" onBack={onDone}>
      <Field
        label="Name"
        value={draft.name}
        error={'cause' in name ? name.cause : null}
        onChangeText={(text) => onChange({ name: text })}
        onSubmitEditing={() => save(saved?.id)}
      />
      <Button
        label={saved ? `Replace ${saved.name}` : 'Save'}
        disabled={saving}
        onPress={() => save(saved?.id)}
      />
      {saved && (
        <Button
          label="Save as a new plan"
          variant="secondary"
          disabled={saving}
          onPress={() => save()}
        />
      )}
    </Screen>
  );
}
