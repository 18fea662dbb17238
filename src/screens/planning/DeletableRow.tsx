import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { confirmDelete } from '@/stores/notice.store';

interface DeletableRowProps {
  name: string;
  detail: string;
  /** What the confirmation says will be lost. */
  warning?: string;
  onPress: () => void;
  onDelete: () => void;
}

export function DeletableRow({
  name,
  warning = 'This cannot be undone.',
  onDelete,
  ...row
}: DeletableRowProps): ReactElement {
  async function ask(): Promise<void> {
    if (await confirmDelete({ title: `Delete ${name}?`, message: warning })) onDelete();
  }
  const button = (
    <IconButton icon="trash-can-outline" label={`Delete ${name}`} tone="muted" onPress={ask} />
  );
  return <ListRow title={name} trailing={button} {...row} />;
}
