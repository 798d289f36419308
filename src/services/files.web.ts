/** The browser's file chooser, and a download in place of the share sheet. */
import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/types/gpx';

/** Safari reads a download's address only once the user has agreed to it. */
const DOWNLOAD_TIME_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri } = assets?.[0] ?? {};
  if (!file || !uri) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

/** A download leaves no file of the app's own. */
export function removeStaleExport(): void {}

export async function shareFile(name: string, text: string, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
}
