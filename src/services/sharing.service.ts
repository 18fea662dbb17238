import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing, TextFile } from './sharing';

// The file is left in the cache, since the receiving app may read it after the sheet has closed.
function write({ name, text }: TextFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

async function offer(file: TextFile): Promise<void> {
  await shareAsync(write(file), { mimeType: file.mimeType, dialogTitle: file.name });
}

/** The system's sheet takes one file at a time. */
export const sharing: Sharing = {
  verb: 'Share',
  async exportFiles([first, ...others]) {
    others.forEach(write);
    await offer(first);
  },
  offer,
};
