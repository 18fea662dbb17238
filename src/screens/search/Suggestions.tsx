import { type ReactElement, useMemo } from 'react';

import type { SkyFrame } from '@/astro/frames';
import { bestToSee, nightfallAfter } from '@/catalog/best-now';
import { Label } from '@/components/Label';
import { LocationPrompt } from '@/components/LocationPrompt';
import { Section } from '@/components/Section';
import { useSettingsStore } from '@/stores/settings.store';

import { ResultRow } from './ResultRow';

interface SuggestionsProps {
  frame: SkyFrame;
}

/** What Search offers before any typing: the best now and, until dark, what else tonight brings. */
export function Suggestions({ frame }: SuggestionsProps): ReactElement {
  const limitMag = useSettingsStore((settings) => settings.limitMag);
  const { now, nightfall, tonight } = useMemo(() => {
    const now = bestToSee(frame, limitMag);
    const nightfall = nightfallAfter(frame);
    const atNightfall = nightfall ? bestToSee(nightfall, limitMag) : [];
    const tonight = atNightfall.filter(({ id }) => !now.some((object) => object.id === id));
    return { now, nightfall, tonight };
  }, [frame, limitMag]);

  if (now.length + tonight.length === 0) {
    return <Label tone="muted">The sky is too bright for stars. Search by name instead.</Label>;
  }
  return (
    <>
      {now.length > 0 && (
        <Section title={frame.site ? 'Best to see now' : 'Highlights of the sky'}>
          {!frame.site && <LocationPrompt />}
          {now.map((object) => (
            <ResultRow key={object.id} object={object} frame={frame} />
          ))}
        </Section>
      )}
      {nightfall && tonight.length > 0 && (
        <Section title="Tonight">
          {tonight.map((object) => (
            <ResultRow key={object.id} later object={object} frame={nightfall} />
          ))}
        </Section>
      )}
    </>
  );
}
