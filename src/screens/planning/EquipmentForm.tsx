import { type ReactElement, useState } from 'react';
import { create } from 'zustand';

import { formatOptics } from '@/astro/optics';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { showToast } from '@/stores/notice.store';
import { saveEquipment, usePlanningStore } from '@/stores/planning.store';

import { draftOf, type EquipmentDraft, NUMBER_FIELDS, readEquipmentDraft } from './equipment-draft';

// By setup id. Outlives the screen, so that going back loses nothing that was typed.
const useDrafts = create<Record<string, EquipmentDraft | undefined>>(() => ({}));

interface EquipmentFormProps {
  /** A setup's id, or `new`. */
  id: string;
}

export function EquipmentForm({ id }: EquipmentFormProps): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);
  const setup = equipment.find((one) => one.id === id);
  const draft = useDrafts((drafts) => drafts[id]) ?? draftOf(setup);
  const [refused, setRefused] = useState(false);
  const [saving, setSaving] = useState(false);
  const others = equipment.filter((one) => one !== setup);
  const { numbers, errors } = readEquipmentDraft(draft, others);

  async function save(): Promise<void> {
    if (saving) return;
    if (!numbers || errors.name) return setRefused(true);
    setRefused(false);
    setSaving(true);
    if (!(await saveEquipment({ ...numbers, name: draft.name }, setup))) return setSaving(false);
    useDrafts.setState({ [id]: undefined });
    showToast(`Saved ${draft.name.trim()}.`);
    goBack();
  }

  const bind = (field: keyof EquipmentDraft) => ({
    value: draft[field],
    error: refused ? errors[field] : undefined,
    onSubmitEditing: save,
    onChangeText: (text: string) => useDrafts.setState({ [id]: { ...draft, [field]: text } }),
  });

  return (
    <Screen title={setup ? 'Edit setup' : 'New setup'}>
      {!setup && id !== 'new' && <Notice message="That setup is no longer saved. This adds one." />}
      <Field label="Name" placeholder="Such as 80 mm refractor" {...bind('name')} />
      {NUMBER_FIELDS.map(({ key, label }) => (
        <Field key={key} label={label} kind="decimal" {...bind(key)} />
      ))}
      <Section title="Field of view and pixel scale">
        <Label testID="optics" aria-live="polite" tone={numbers ? 'ink' : 'muted'}>
          {numbers ? formatOptics(numbers) : 'Shown once all six numbers are valid.'}
        </Label>
      </Section>
      {refused && Object.keys(errors).length > 0 && (
        <Notice tone="warning" message="Not saved. Correct the marked fields above." />
      )}
      <Button label="Save setup" disabled={saving} onPress={save} />
    </Screen>
  );
}
