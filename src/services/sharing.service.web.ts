import type { Sharing, TextFile } from './sharing';

/** A browser may ask before it starts a download, and needs the address until then. */
const URL_LIFE_MS = 60_000;

async function offer({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFE_MS);
}

export const sharing: Sharing = {
  verb: 'Download',
  async exportFiles(files) {
    for (const file of files) await offer(file);
  },
  offer,
};
