/** Parking: one touch when all is well, otherwise one dialog that covers every doubt. */
import { useRef } from 'react';

import { findCar, parkCar, usePlacesStore } from '@/stores/places';
import { ask } from '@/stores/question';

import { usePositionCapture } from './usePositionCapture';
import { useStrings } from './usePreferences';

/** The button becomes Find car at once, so the second half of a double tap must land on nothing. */
const DOUBLE_TAP_MS = 500;

interface Parking {
  isWaiting: boolean;
  park: () => Promise<void>;
  cancel: () => void;
  hasJustParked: () => boolean;
}

export function useParking(): Parking {
  const { car, common } = useStrings();
  const { isWaiting, take, cancel } = usePositionCapture();
  const parkedAt = useRef(0);
  const hasJustParked = (): boolean => Math.abs(Date.now() - parkedAt.current) < DOUBLE_TAP_MS;

  async function park(): Promise<void> {
    const taken = await take();
    if (!taken || hasJustParked()) return;
    const doubts = [taken.ageWarning, taken.accuracyWarning].filter(Boolean).join('\n');
    const isReplacing = findCar(usePlacesStore.getState().value) !== undefined;
    const question = {
      title: isReplacing ? car.replaceTitle : car.doubtTitle,
      body: doubts,
      confirm: isReplacing ? car.replace : common.save,
      cancel: common.cancel,
    };
    if ((isReplacing || doubts) && !(await ask(question))) return;
    parkCar(taken.fix, car);
    if (!isReplacing) parkedAt.current = Date.now();
  }

  return { isWaiting, park, cancel, hasJustParked };
}
