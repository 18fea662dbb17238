import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { hideKeys } from '@/components/keypad-state';
import { Section } from '@/components/Section';
import { useLargeText } from '@/components/typography';
import { useGpsStore } from '@/stores/gps.store';
import { saveLocation, useLocationStore } from '@/stores/location.store';
import { showToast } from '@/stores/notice.store';
import { useSettingsStore } from '@/stores/settings.store';

import {
  type DraftErrors,
  EMPTY_DRAFT,
  type LocationDraft,
  readLocationDraft,
} from './location-draft';

const COORDINATES = [
  { field: 'lat', label: 'Latitude', placeholder: 'e.g. 48.14 N' },
  { field: 'lon', label: 'Longitude', placeholder: 'e.g. 70.7 W' },
] as const;

// Outlives the screen, so that going back loses nothing that was typed.
const useDraft = create<LocationDraft>(() => EMPTY_DRAFT);

export function LocationForm(): ReactElement {
  const draft = useDraft();
  const unit = useSettingsStore((settings) => settings.elevationUnit);
  const largeText = useLargeText();
  const [errors, setErrors] = useState<DraftErrors>({});
  const [saving, setSaving] = useState(false);

  async function save(): Promise<void> {
    if (saving) return;
    const result = readLocationDraft(draft, useLocationStore.getState().locations, unit);
    if ('errors' in result) return setErrors(result.errors);
    setErrors({});
    setSaving(true);
    if (await saveLocation(result.place)) {
      useDraft.setState(EMPTY_DRAFT);
      useGpsStore.setState({ refusal: null });
      hideKeys();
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
    <Section title="Enter a location" note="It sets your horizon, and stays on this device.">
      <View className={largeText ? 'gap-2' : 'flex-row gap-3'}>
        {COORDINATES.map(({ field, ...text }) => (
          <View key={field} className={largeText ? '' : 'flex-1'}>
            <Field kind="coordinate" {...text} {...bind(field)} />
          </View>
        ))}
      </View>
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
