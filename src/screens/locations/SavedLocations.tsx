import type { ReactElement } from 'react';

import { formatElevation } from '@/astro/elevation';
import { DeletableRow } from '@/components/DeletableRow';
import { Section } from '@/components/Section';
import type { SavedLocation } from '@/services/records';
import { chooseLocation, deleteLocation, useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

import { formatLatLon } from './format-site';

interface LocationRowProps {
  location: SavedLocation;
}

function LocationRow({ location: { id, name, lat, lon, elev_m } }: LocationRowProps): ReactElement {
  const inUse = useLocationStore((state) => state.active?.id === id);
  const unit = useSettingsStore((settings) => settings.elevationUnit);

  return (
    <DeletableRow
      testID="saved-location"
      name={name}
      detail={`${inUse ? 'In use · ' : ''}${formatLatLon(lat, lon)}, ${formatElevation(elev_m, unit)}`}
      icon={inUse ? 'radiobox-marked' : 'radiobox-blank'}
      selected={inUse}
      onPress={() => chooseLocation(id)}
      warning={
        inUse ? 'The sky will have no horizon until you choose another location.' : undefined
      }
      onDelete={() => deleteLocation(id)}
    />
  );
}

export function SavedLocations(): ReactElement | null {
  const locations = useLocationStore((state) => state.locations);
  if (locations.length === 0) return null;
  return (
    <Section title="Saved locations">
      {locations.map((location) => (
        <LocationRow key={location.id} location={location} />
      ))}
    </Section>
  );
}
