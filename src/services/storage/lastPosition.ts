/** The last position, for the widget and the next start. The next fix replaces it, so it needs no journal. */
import type { Fix } from '@/types/position';
import { serialize, deserialize } from '@/utils/stored/envelope';
import { fromSnapshot, toSnapshot } from '@/utils/stored/snapshot';

import { POSITION_KEY } from './keys';
import { keyValue } from './keyValue';

export async function loadLastPosition(): Promise<Fix | null> {
  return fromSnapshot(deserialize((await keyValue.getItem(POSITION_KEY)) ?? '').data);
}

/** Null erases it. A newer version's record is left alone. */
export async function saveLastPosition(fix: Fix | null): Promise<void> {
  if (deserialize((await keyValue.getItem(POSITION_KEY)) ?? '').state === 'newer') return;
  await (fix
    ? keyValue.setItem(POSITION_KEY, serialize(toSnapshot(fix)))
    : keyValue.removeItem(POSITION_KEY));
}
