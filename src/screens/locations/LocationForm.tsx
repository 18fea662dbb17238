import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { useKeypad } from '@/components/keypad-state';
import { Section } from '@/components/Section';
import { saveLocation, useLocationStore } from '@/stores/location.store';
import { showToast } from '@/stores/notice.store';
import { useSettingsStore } from '@/stores/settings.store';

import { type DraftErrors, EMPTY_DRAFT, type LocationDraft, readDraft } from './location-draft';

// Outlives the screen, so that going back loses nothing that was typed.
const useDraft = create<LocationDraft>(() => EMPTY_DRAFT);

export function LocationForm(): ReactElement {
  const draft = useDraft();
  const unit = useSettingsStore((settings) => settings.elevationUnit);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [saving, setSaving] = useState(false);

  async function save(): Promise<void> {
    if (saving) return;
    const result = readDraft(draft, useLocationStore.getState().locations, unit);
    if ('errors' in result) return setErrors(result.errors);
    setErrors({});
    setSaving(true);
    if (await saveLocation(result.place)) {
      useDraft.setState(EMPTY_DRAFT);
      Keyboard.dismiss();
      useKeypad.getState().target?.finish();
      showToast(`Saved ${result.place.name}.`);
    }
    setSaving(false);
  }

  const bind = (field: keyof LocationDraft) => ({
    value: draft[field],
    error: errors[field],
    onSubmitEditing: save,
    onChangeText(text: string) {
      useDraft.setState({ [field]: text });
      setErrors({ ...errors, [field]: undefined });
    },
  });

  return (
    <Section title="Enter a location">
      <Field
        label="Latitude"
        kind="coordinate"
        placeholder="Such as 48.14 or 33.9 S"
        {...bind('lat')}
      />
      <Field
        label="Longitude"
        kind="coordinate"
        placeholder="Such as 11.58 or 70.7 W"
        {...bind('lon')}
      />
      <Field
        label={`Elevation (${unit})`}
        kind="decimal"
        placeholder="Optional"
        {...bind('elevation')}
      />
      <Field label="Name" placeholder="Optional" {...bind('name')} />
      <Button label="Save location" className="mt-2" disabled={saving} onPress={save} />
    </Section>
  );
}
