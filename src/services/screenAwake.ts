/** Keeps the screen on. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '@/types/position';

let holds = 0;

/** A refusal (a browser in power saving, an activity that is gone) leaves the screen to dim as usual. */
export function holdScreenAwake(): Unsubscribe {
  holds += 1;
  const tag = `ddf-${holds}`;
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
