import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

interface UnsavedNoticeProps {
  onDiscard: () => void;
}

/** Edits outlive their screen, so they must be told apart from what is stored. */
export function UnsavedNotice({ onDiscard }: UnsavedNoticeProps): ReactElement {
  return (
    <Notice message="These changes are not saved yet.">
      <Button label="Discard changes" variant="danger" onPress={onDiscard} />
    </Notice>
  );
}
