import { useEffect, useMemo } from 'react';

import { prepareSearch, searchByName } from '@/catalog/search';
import { starIdIn } from '@/catalog/search-text';
import type { SkyObject } from '@/catalog/sky-object';
import { useSkyObject } from '@/stores/catalog.store';

/** The best matches first. Undefined while the star files are being read for an id. */
export function useMatches(query: string, limit: number): SkyObject[] | undefined {
  useEffect(prepareSearch, []);
  const star = useSkyObject(starIdIn(query));
  return useMemo(() => {
    if (star !== null) return star && [star];
    return query ? searchByName(query, limit) : [];
  }, [star, query, limit]);
}
