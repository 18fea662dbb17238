import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { planFiles } from '@/services/plan-files';
import { sharing } from '@/services/sharing.service';
import { reportedWrite } from '@/stores/notice.store';

import type { DraftProps } from './plan-draft';

const SINGLE_FILES = [
  { format: 'json', label: 'JSON' },
  { format: 'nina', label: 'for N.I.N.A.' },
] as const;

export function ExportButtons({ draft, setup }: Pick<DraftProps, 'draft' | 'setup'>): ReactElement {
  // Android refuses a second share sheet while one is open.
  const [busy, setBusy] = useState(false);

  async function send(deliver: (files: ReturnType<typeof planFiles>) => Promise<void>) {
    setBusy(true);
    await reportedWrite('export the plan', deliver(planFiles(setup, draft)));
    setBusy(false);
  }

  const look = { className: 'grow', disabled: busy };
  return (
    <>
      <Button
        label="Export"
        icon="export-variant"
        onPress={() => send(({ csv, json }) => sharing.exportFiles([csv, json]))}
        {...look}
      />
      {SINGLE_FILES.map(({ format, label }) => (
        <Button
          key={format}
          label={`${sharing.verb} ${label}`}
          variant="secondary"
          onPress={() => send((files) => sharing.offer(files[format]))}
          {...look}
        />
      ))}
    </>
  );
}
