import { useEffect, useMemo, useState } from 'react';

import { knownObject, starNumberIn } from '@/catalog/objects';
import type { SkyObject } from '@/catalog/sky-object';
import { StarCatalog } from '@/catalog/star-catalog';
import { bundledFiles } from '@/services/bundled-files.service';

import { showToast } from './notice.store';

let faultReported = false;

/** One notice however many files fail, since they tend to fail together. */
export function reportFileFault(path: string): void {
  if (faultReported) return;
  faultReported = true;
  showToast(
    `Part of the sky is missing: ${path} could not be read. Free some storage or reinstall the app.`,
    'error',
  );
}

export const starCatalog = new StarCatalog(bundledFiles, reportFileFault);

/** Finds any object by its id, reading the star files if need be. */
export async function findObject(id: string): Promise<SkyObject | null> {
  const known = knownObject(id);
  const number = starNumberIn(id);
  if (known || !number) return known;
  return 'hip' in number ? starCatalog.byHip(number.hip) : starCatalog.byTyc(...number.tyc);
}

/** Undefined while the star files are being read; null when there is no such object. */
export function useSkyObject(id: string | null): SkyObject | null | undefined {
  const known = useMemo(() => (id === null ? null : knownObject(id)), [id]);
  const [found, setFound] = useState<{ id: string; object: SkyObject | null }>();

  useEffect(() => {
    if (id === null || known) return;
    let wanted = true;
    void findObject(id).then((object) => wanted && setFound({ id, object }));
    return () => {
      wanted = false;
    };
  }, [id, known]);

  if (id === null || known) return known;
  return found?.id === id ? found.object : undefined;
}
