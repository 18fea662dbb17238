import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { locateByGps, useGpsStore } from '@/stores/gps.store';
import { useLocationStore } from '@/stores/location.store';

import { formatLatLon } from './format-site';
import { LocationForm } from './LocationForm';
import { SavedLocations } from './SavedLocations';

export function LocationsScreen(): ReactElement {
  const locating = useGpsStore((state) => state.locating);
  const refusal = useGpsStore((state) => state.refusal);
  const linkSite = useLocationStore((state) => state.linkSite);
  return (
    <Screen title="Locations">
      {linkSite && (
        <Notice
          message={`A link set the location to ${formatLatLon(linkSite.latDeg, linkSite.lonDeg)}. It is not saved.`}
        />
      )}
      <Button
        label={locating ? 'Finding your position…' : 'Use GPS'}
        icon="crosshairs-gps"
        variant="secondary"
        disabled={locating}
        onPress={locateByGps}
      />
      {refusal && (
        <Notice tone="warning" message={`${refusal} Enter your latitude and longitude below.`} />
      )}
      <SavedLocations />
      <LocationForm />
    </Screen>
  );
}
