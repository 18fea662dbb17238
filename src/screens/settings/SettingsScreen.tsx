import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatFixed } from '@/astro/format-number';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { Stepper } from '@/components/Stepper';
import { Toggle } from '@/components/Toggle';
import { LENS_TRIM_RANGE, LIMIT_MAG_RANGE } from '@/services/records';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';

import { UnitSettings } from './UnitSettings';

const SKY_PRESETS = [
  { value: 4, label: 'City' },
  { value: 5.5, label: 'Suburb' },
  { value: 6.5, label: 'Dark site' },
];

interface SettingToggleProps {
  name: 'nightMode' | 'labelsFollowSystem' | 'atmosphere' | 'twinkle' | 'lines' | 'names';
  label: string;
  detail?: string;
}

function SettingToggle({ name, ...text }: SettingToggleProps): ReactElement {
  const value = useSettingsStore((settings) => settings[name]);
  return <Toggle {...text} value={value} onChange={(on) => changeSettings({ [name]: on })} />;
}

export function SettingsScreen(): ReactElement {
  const limitMag = useSettingsStore((settings) => settings.limitMag);
  const lensTrim = useSettingsStore((settings) => settings.lensTrim);
  const setLimitMag = (value: number): void => void changeSettings({ limitMag: value });

  return (
    <Screen title="Settings">
      <Section title="Display">
        <SettingToggle
          name="nightMode"
          label="Night mode"
          detail="Dim red only, with no camera picture"
        />
        <SettingToggle
          name="labelsFollowSystem"
          label="Scale sky labels"
          detail="Follow the system's text size"
        />
      </Section>
      <Section title="Sky">
        <SettingToggle name="atmosphere" label="Atmosphere" detail="Daylight, twilight and haze" />
        <SettingToggle name="twinkle" label="Twinkling" detail="Turn off to save battery" />
        <SettingToggle name="lines" label="Constellation lines" />
        <SettingToggle name="names" label="Constellation names" />
      </Section>
      <Section
        title="Light pollution"
        note="The faintest star that you can see by eye. Zooming in reveals fainter ones."
      >
        <Segmented
          label="Kind of sky"
          options={SKY_PRESETS}
          value={limitMag}
          onChange={setLimitMag}
        />
        <Stepper
          label="Limiting magnitude"
          {...LIMIT_MAG_RANGE}
          step={0.5}
          value={limitMag}
          format={(value) => formatFixed(value, 1)}
          onChange={setLimitMag}
        />
      </Section>
      <UnitSettings />
      <Section
        title="AR"
        note="Raise it if the real stars lie farther apart than the drawn ones, and lower it if they lie closer."
      >
        <Stepper
          label="Lens trim"
          {...LENS_TRIM_RANGE}
          step={0.01}
          value={lensTrim}
          format={(value) => `${Math.round(value * 100)}%`}
          onChange={(value) => changeSettings({ lensTrim: value })}
        />
      </Section>
      <Section title="Astrophotography">
        <ListRow icon="telescope" title="Equipment" onPress={() => router.push('/equipment')} />
        <ListRow
          icon="view-grid-outline"
          title="Mosaic plans"
          onPress={() => router.push('/plans')}
        />
      </Section>
      <Section title="More">
        <ListRow icon="map-marker" title="Locations" onPress={() => router.push('/locations')} />
        <ListRow
          icon="information-outline"
          title="About"
          detail="Privacy, credits and licences"
          onPress={() => router.push('/about')}
        />
      </Section>
    </Screen>
  );
}
