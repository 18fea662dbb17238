import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatOptics } from '@/astro/optics';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useFontScale } from '@/components/use-font-scale';
import { saveEquipment, usePlanningStore } from '@/stores/planning.store';

import type { EquipmentDraft, NumberKey } from './equipment-draft';
import {
  draftOf,
  isUnsaved,
  NUMBER_FIELDS,
  readEquipmentDraft,
  useEquipmentDrafts,
} from './equipment-draft';
import { UnsavedNotice } from './UnsavedNotice';

const PAIRS: NumberKey[][] = [
  ['focal_mm', 'reducer'],
  ['sensor_w_mm', 'sensor_h_mm'],
  ['px_w', 'px_h'],
];

/** The longest label at the default text size. A pair with less room is stacked. */
const FIELD_WIDTH_PT = 138;

interface EquipmentFormProps {
  /** A setup's id, or `new`. */
  id: string;
}

export function EquipmentForm({ id }: EquipmentFormProps): ReactElement {
  const equipment = usePlanningStore((state) => state.equipment);
  const setup = equipment.find((one) => one.id === id);
  const draftKey = setup?.id ?? 'new';
  const typed = useEquipmentDrafts((drafts) => drafts[draftKey]);
  const draft = typed ?? draftOf(setup);
  const [resumed, setResumed] = useState(() => isUnsaved(typed, setup));
  const [refused, setRefused] = useState(false);
  const [saving, setSaving] = useState(false);
  const flexBasis = FIELD_WIDTH_PT * useFontScale();
  const others = equipment.filter((one) => one !== setup);
  const { numbers, errors } = readEquipmentDraft(draft, others);

  function discard(): void {
    useEquipmentDrafts.setState({ [draftKey]: undefined });
    setResumed(false);
    setRefused(false);
  }

  async function save(): Promise<void> {
    if (saving) return;
    if (!numbers || errors.name) return setRefused(true);
    setRefused(false);
    setSaving(true);
    if (!(await saveEquipment({ ...numbers, name: draft.name }, setup))) return setSaving(false);
    discard();
    goBack();
  }

  const bind = (field: keyof EquipmentDraft) => ({
    value: draft[field],
    error: refused ? errors[field] : undefined,
    // Return in an earlier field would mark those that are still to come as wrong.
    onSubmitEditing: field === 'px_h' ? save : undefined,
    onChangeText: (text: string) =>
      useEquipmentDrafts.setState({ [draftKey]: { ...draft, [field]: text } }),
  });

  return (
    <Screen title={setup ? 'Edit setup' : 'New setup'}>
      {!setup && id !== 'new' && <Notice message="That setup is no longer saved. This adds one." />}
      {resumed && <UnsavedNotice onDiscard={discard} />}
      <Field label="Name" placeholder="My telescope" {...bind('name')} />
      {PAIRS.map((keys) => (
        <View key={keys[0]} className="flex-row flex-wrap gap-x-3 gap-y-4">
          {keys.map((key) => (
            <View key={key} className="shrink grow" style={{ flexBasis }}>
              <Field label={NUMBER_FIELDS[key].label} kind="decimal" {...bind(key)} />
            </View>
          ))}
        </View>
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
