import { create } from 'zustand';

import { clamp } from '@/astro/vector';
import { device } from '@/services/device.service';
import { ELEVATION_RANGE_M } from '@/services/records';

import { saveLocation, useLocationStore } from './location.store';

const REFUSALS = {
  denied: 'Location access was denied.',
  disabled: 'Location services are switched off.',
  unavailable: 'This device could not find its position.',
  timeout: 'No GPS fix arrived in time.',
};

interface GpsState {
  locating: boolean;
  /** Why the last attempt gave no fix, as a sentence. */
  refusal: string | null;
}

export const useGpsStore = create<GpsState>(() => ({ locating: false, refusal: null }));

/** Takes one fix, saves it over the previous one and observes from it. */
export async function locateByGps(): Promise<void> {
  if (useGpsStore.getState().locating) return;
  useGpsStore.setState({ locating: true, refusal: null });
  // A cold fix can take a minute, and must not undo a place that the user chooses meanwhile.
  const search = new AbortController();
  const unsubscribe = useLocationStore.subscribe(({ site }, previous) => {
    if (site && site !== previous.site) search.abort();
  });
  const answer = await device.location(search.signal);
  unsubscribe();
  if (search.signal.aborted) return useGpsStore.setState({ locating: false });

  if ('site' in answer) {
    const { latDeg: lat, lonDeg: lon, elevM } = answer.site;
    // A fix from an aircraft, or with a wild height, still gives the right sky.
    const elev_m = clamp(elevM, ELEVATION_RANGE_M.min, ELEVATION_RANGE_M.max);
    const lastFix = useLocationStore.getState().locations.find(({ is_gps }) => is_gps);
    await saveLocation({ name: 'GPS position', lat, lon, elev_m, is_gps: true }, lastFix?.id);
  }
  useGpsStore.setState({
    locating: false,
    refusal: 'refusal' in answer ? REFUSALS[answer.refusal] : null,
  });
}
