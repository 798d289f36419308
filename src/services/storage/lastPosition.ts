/** The last position, for the widget and the next start. The next fix replaces it, so it needs no journal. */
import type { Fix } from '@/types/position';
import { serialize, deserialize } from '@/utils/stored/envelope';
import { fromSnapshot, toSnapshot } from '@/utils/stored/snapshot';

import { createStorageClient } from './client';
import { POSITION_KEY } from './keys';

const client = createStorageClient();

export async function loadLastPosition(): Promise<Fix | null> {
  return fromSnapshot(deserialize((await client.read(POSITION_KEY)) ?? '').data);
}

/** Null erases it. A newer version's record is left alone. */
export async function saveLastPosition(fix: Fix | null): Promise<void> {
  if (deserialize((await client.read(POSITION_KEY)) ?? '').isNewer) return;
  await client.write(POSITION_KEY, fix && serialize(toSnapshot(fix)));
}
