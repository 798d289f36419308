/** The system's file picker and share sheet. Each refuses a second call while it is open, so that is ignored. */
import { Mutex } from 'async-mutex';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedFile } from '@/types/gpx';

/** Android reports a share as done once an app is chosen, and that app may read the file later. */
const ANDROID_READ_TIME_MS = 2 * 60_000;

const sheet = new Mutex();
let removalTimer: ReturnType<typeof setTimeout> | undefined;

const exportFolder = (): Directory => new Directory(Paths.cache, 'export');

function remove(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The system clears its temporary folders too, and the user can do nothing about it.
  }
}

/** Null when the user cancels. Any type is offered, since neither system knows GPX. */
export async function pickFile(): Promise<PickedFile | null> {
  if (sheet.isLocked()) return null;
  const { assets } = await sheet.runExclusive(() => getDocumentAsync({ copyToCacheDirectory: false }));
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  const file = new File(uri);
  return {
    name,
    sizeBytes: size,
    read: () => file.bytes(),
    // iOS hands over a copy in the app's temporary folder. Android hands over the user's own file.
    release: () => Platform.OS === 'ios' && remove(file),
  };
}

function removeExport(): void {
  clearTimeout(removalTimer);
  removalTimer = undefined;
  remove(exportFolder());
}

/** Removes the file of an export during which the app was killed. */
export function removeStaleExport(): void {
  if (removalTimer === undefined && !sheet.isLocked()) removeExport();
}

export async function shareFile(name: string, text: string, mimeType: string): Promise<void> {
  if (sheet.isLocked()) return;
  removeExport();
  try {
    const folder = exportFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(text);
    await sheet.runExclusive(() => shareAsync(file.uri, { mimeType }));
    if (Platform.OS === 'android') removalTimer = setTimeout(removeExport, ANDROID_READ_TIME_MS);
  } finally {
    removeStaleExport();
  }
}
