import type { ReactElement } from 'react';

import { formatElevation } from '@/astro/elevation';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { SavedLocation } from '@/services/records';
import { chooseLocation, deleteLocation, useLocationStore } from '@/stores/location.store';
import { confirmDelete } from '@/stores/notice.store';
import { useSettingsStore } from '@/stores/settings.store';

import { formatLatLon } from './format-site';

interface LocationRowProps {
  location: SavedLocation;
}

function LocationRow({ location: { id, name, lat, lon, elev_m } }: LocationRowProps): ReactElement {
  const inUse = useLocationStore((state) => state.active?.id === id);
  const unit = useSettingsStore((settings) => settings.elevationUnit);

  async function askToDelete(): Promise<void> {
    const message = inUse
      ? 'The sky will have no horizon until you choose another location.'
      : 'This cannot be undone.';
    if (await confirmDelete({ title: `Delete ${name}?`, message })) await deleteLocation(id);
  }

  return (
    <ListRow
      testID="saved-location"
      title={name}
      detail={`${inUse ? 'In use · ' : ''}${formatLatLon(lat, lon)}, ${formatElevation(elev_m, unit)}`}
      icon={inUse ? 'radiobox-marked' : 'radiobox-blank'}
      selected={inUse}
      onPress={() => chooseLocation(id)}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${name}`}
          tone="muted"
          onPress={askToDelete}
        />
      }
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
