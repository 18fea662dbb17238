import type { ReactElement } from 'react';

import { confirmDelete } from '@/stores/notice.store';

import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';

interface DeletableRowProps extends Omit<ListRowProps, 'title' | 'trailing'> {
  name: string;
  /** What the confirmation says will be lost. */
  warning?: string;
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
