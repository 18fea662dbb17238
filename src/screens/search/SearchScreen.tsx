import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { skyFrameAt } from '@/astro/frames';
import { bestToSee } from '@/catalog/best-now';
import type { SkyObject } from '@/catalog/sky-object';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { LocationPrompt } from '@/components/LocationPrompt';
import { backToSky } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { goToTarget } from '@/stores/target.store';
import { useSimUtcMs } from '@/stores/time.store';

import { ResultRow } from './ResultRow';
import { useMatches } from './use-matches';

const REFRESH_MS = 30_000;
const PAGE_ROWS = 12;

function choose(object: SkyObject): void {
  goToTarget(object);
  backToSky();
}

export function SearchScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_ROWS);
  const site = useLocationStore((state) => state.site);
  const limitMag = useSettingsStore((settings) => settings.limitMag);
  const utcMs = useSimUtcMs(REFRESH_MS);
  const frame = useMemo(() => skyFrameAt(utcMs, site), [utcMs, site]);
  const best = useMemo(() => bestToSee(frame, limitMag), [frame, limitMag]);
  const query = typed.trim();
  const matches = useMatches(query, rowCount + 1);
  // Rows may lag behind the keys, but the return key never picks from an older list.
  const shown = useDeferredValue(useMemo(() => ({ query, matches }), [query, matches]));

  const rowsOf = (objects: SkyObject[]): ReactElement[] =>
    objects.map((object) => (
      <ResultRow key={object.id} object={object} frame={frame} onChoose={choose} />
    ));

  function results(): ReactElement {
    if (!shown.query) {
      return (
        <Section
          title={site ? 'Best to see now' : 'Highlights of the sky'}
          note={
            best.length ? undefined : 'The sky is too bright now. Search by name to plan the night.'
          }
        >
          {!site && <LocationPrompt />}
          {rowsOf(best)}
        </Section>
      );
    }
    if (!shown.matches) return <Label tone="muted">Reading the star catalog…</Label>;
    if (shown.matches.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="No objects found"
          message="Try a name such as Vega or Orion, or an id such as M31, NGC 224, HIP 32349 or TYC 5949-2777-1."
        />
      );
    }
    return (
      <Section title="Results">
        {rowsOf(shown.matches.slice(0, rowCount))}
        {shown.matches.length > rowCount && (
          <Button
            label="Show more"
            variant="secondary"
            onPress={() => setRowCount(rowCount + PAGE_ROWS)}
          />
        )}
      </Section>
    );
  }

  return (
    <Screen title="Search">
      <Field
        label="Name or catalog id"
        placeholder="Jupiter, Vega, M31, Orion"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRowCount(PAGE_ROWS);
        }}
        onSubmitEditing={() => matches?.[0] && choose(matches[0])}
      />
      {results()}
    </Screen>
  );
}
