import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { planFiles } from '@/services/plan-files';
import { sharing } from '@/services/sharing.service';
import { showToast } from '@/stores/notice.store';

import type { DraftProps } from './FrameControls';

const SINGLE_FILES = [
  { format: 'json', label: 'JSON' },
  { format: 'nina', label: 'for N.I.N.A.' },
] as const;

export function ExportButtons({ draft, setup }: Omit<DraftProps, 'onChange'>): ReactElement {
  // Android refuses a second share sheet while one is open.
  const [busy, setBusy] = useState(false);

  async function send(deliver: (files: ReturnType<typeof planFiles>) => Promise<void>) {
    setBusy(true);
    try {
      await deliver(planFiles(setup, draft));
    } catch {
      showToast("Could not export the plan. Check the device's storage and try again.", 'error');
    }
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
