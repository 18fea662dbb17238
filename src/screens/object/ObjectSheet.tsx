import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { backToSky } from '@/components/navigation';
import { Sheet } from '@/components/Sheet';
import { useSkyObject } from '@/stores/catalog.store';

import { subtitleOf } from './object-facts';
import { ObjectDetails } from './ObjectDetails';

interface ObjectSheetProps {
  id: string;
}

export function ObjectSheet({ id }: ObjectSheetProps): ReactElement {
  const object = useSkyObject(id);
  if (object) {
    return (
      <Sheet title={object.name} subtitle={subtitleOf(object)}>
        <ObjectDetails object={object} />
      </Sheet>
    );
  }
  if (object === undefined) {
    return (
      <Sheet title={id}>
        <Label tone="muted">Reading the star catalog…</Label>
      </Sheet>
    );
  }
  return (
    <Sheet title="Object not found">
      <Label tone="muted">
        Nothing in the catalog has the id “{id}”. Tap an object in the sky, or use an id such as
        M31, HIP32349, TYC5949-2777-1, jupiter or Ori.
      </Label>
      <Button label="Back to the sky" variant="secondary" onPress={backToSky} />
    </Sheet>
  );
}
