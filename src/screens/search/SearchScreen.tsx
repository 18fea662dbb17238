import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { skyFrameAt } from '@/astro/frames';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { goToTarget } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { useLargeText } from '@/components/typography';
import { useLocationStore } from '@/stores/location.store';
import { useSimUtcMs } from '@/stores/time.store';

import { ResultRow } from './ResultRow';
import { Suggestions } from './Suggestions';
import { useMatches } from './use-matches';

const REFRESH_MS = 30_000;
const PAGE_ROWS = 12;

export function SearchScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_ROWS);
  const largeText = useLargeText();
  const site = useLocationStore((state) => state.site);
  const utcMs = useSimUtcMs(REFRESH_MS);
  const frame = useMemo(() => skyFrameAt(utcMs, site), [utcMs, site]);
  const query = typed.trim();
  const matches = useMatches(query, rowCount + 1);
  // Rows may lag behind the keys, but the return key never picks from an older list.
  const shown = useDeferredValue(useMemo(() => ({ query, matches }), [query, matches]));

  function type(text: string): void {
    setTyped(text);
    setRowCount(PAGE_ROWS);
  }

  function results(): ReactElement {
    if (!shown.query) return <Suggestions frame={frame} />;
    if (!shown.matches) return <Label tone="muted">Reading the star catalog…</Label>;
    if (shown.matches.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="No objects found"
          message="Try the first letters of a name, or an id such as M31, NGC224, HIP32349 or TYC5949-2777-1."
        />
      );
    }
    return (
      <View className="gap-2">
        {shown.matches.slice(0, rowCount).map((object) => (
          <ResultRow key={object.id} object={object} frame={frame} />
        ))}
        {shown.matches.length > rowCount && (
          <Button
            label="Show more"
            variant="secondary"
            onPress={() => setRowCount(rowCount + PAGE_ROWS)}
          />
        )}
      </View>
    );
  }

  const field = (
    <Field
      search
      label="Name or catalog id"
      placeholder={largeText ? 'Name or id' : 'Search: Jupiter, Orion, M31'}
      value={typed}
      onChangeText={type}
      onSubmitEditing={() => matches?.[0] && goToTarget(matches[0])}
      trailing={
        typed !== '' && (
          <IconButton icon="close" label="Clear text" tone="muted" onPress={() => type('')} />
        )
      }
    />
  );

  return (
    <Screen title="Search" search={{ field, query: shown.query }}>
      {results()}
    </Screen>
  );
}
