/** The last position, for the widget and the next start. The next fix replaces it, so it needs no ledger. */
import type { Fix } from '@/types/position';
import { seal, unseal } from '@/utils/stored/envelope';
import { fromSnapshot, toSnapshot } from '@/utils/stored/snapshot';

import { POSITION_KEY } from './keys';
import { keyValue } from './keyValue';

export async function loadLastPosition(): Promise<Fix | null> {
  return fromSnapshot(unseal((await keyValue.getItem(POSITION_KEY)) ?? '').data);
}

/** Null erases it. A newer version's record is left alone. */
export async function saveLastPosition(fix: Fix | null): Promise<void> {
  if (unseal((await keyValue.getItem(POSITION_KEY)) ?? '').state === 'newer') return;
  await (fix ? keyValue.setItem(POSITION_KEY, seal(toSnapshot(fix))) : keyValue.removeItem(POSITION_KEY));
}
