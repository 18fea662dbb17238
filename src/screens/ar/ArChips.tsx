import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { openObject } from '@/components/navigation';
import { resetAlignment, useArStore } from '@/stores/ar.store';
import { useSkyObject } from '@/stores/catalog.store';
import { useViewStore } from '@/stores/view.store';

import { alignmentText } from './ar-messages';

export function AlignmentChip(): ReactElement | null {
  const text = useArStore((state) => alignmentText(state.alignment));
  if (text === null) return null;
  return (
    <Chip
      testID="ar-alignment"
      icon="axis-arrow"
      label={text}
      clear={{ label: 'Reset alignment', onPress: resetAlignment }}
    />
  );
}

/** Names what the phone points at. */
export function IdentifyPill(): ReactElement | null {
  const object = useSkyObject(useViewStore((state) => state.identifiedId));
  if (!object) return null;
  return (
    <Chip
      testID="ar-identify"
      icon="star-four-points"
      tone="ink"
      label={`${object.name} · ${object.typeLabel}`}
      accessibilityLabel={`${object.name}, ${object.typeLabel}. Show details`}
      onPress={() => openObject(object.id)}
    />
  );
}
