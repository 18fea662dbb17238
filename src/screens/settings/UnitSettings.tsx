import type { ReactElement } from 'react';

import { Label } from '@/components/Label';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import type { Settings } from '@/services/records';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';

type UnitName = 'coordinateUnit' | 'elevationUnit' | 'timeZone';

interface UnitChoiceProps<Name extends UnitName> {
  name: Name;
  label: string;
  options: { value: Settings[Name]; label: string }[];
}

function UnitChoice<Name extends UnitName>({
  name,
  label,
  options,
}: UnitChoiceProps<Name>): ReactElement {
  const value = useSettingsStore((settings) => settings[name]);
  return (
    <>
      <Label variant="caption" tone="muted">
        {label}
      </Label>
      <Segmented
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => changeSettings({ [name]: chosen })}
      />
    </>
  );
}

export function UnitSettings(): ReactElement {
  return (
    <Section title="Units">
      <UnitChoice
        name="coordinateUnit"
        label="Right ascension and declination"
        options={[
          { value: 'sexagesimal', label: 'Sexagesimal' },
          { value: 'decimal', label: 'Decimal degrees' },
        ]}
      />
      <UnitChoice
        name="elevationUnit"
        label="Elevation"
        options={[
          { value: 'm', label: 'Metres' },
          { value: 'ft', label: 'Feet' },
        ]}
      />
      <UnitChoice
        name="timeZone"
        label="Times"
        options={[
          { value: 'local', label: 'Device time' },
          { value: 'utc', label: 'UTC' },
        ]}
      />
    </Section>
  );
}
