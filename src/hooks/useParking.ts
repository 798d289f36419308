/** Parking: one touch when all is well, otherwise one dialog that covers every doubt. */
import { findCar, parkCar, usePlacesStore } from '@/stores/places';
import { createCaptureStore } from '@/stores/positionCapture';
import { ask } from '@/stores/question';

import { type CapturedFix, type PositionCapture, usePositionCapture } from './usePositionCapture';
import { useStrings } from './usePreferences';

/** The wait goes on when the phone is turned or another screen is opened. */
const parkingCapture = createCaptureStore();

export function useParking(): Omit<PositionCapture, 'take'> & { park: () => Promise<void> } {
  const { car, common } = useStrings();
  const { take, ...waiting } = usePositionCapture(parkingCapture);

  function confirm({ ageWarning, accuracyWarning }: CapturedFix, isReplacing: boolean): Promise<boolean> {
    return ask({
      title: isReplacing ? car.replaceTitle : car.doubtTitle,
      body: [ageWarning, accuracyWarning].filter(Boolean).join('\n'),
      confirm: isReplacing ? car.replace : common.save,
      cancel: common.cancel,
    });
  }

  async function park(): Promise<void> {
    const first = await take();
    if (!first) return;
    const isReplacing = findCar(usePlacesStore.getState().value) !== undefined;
    if (!isReplacing && !first.accuracyWarning && (first.wasChosen || !first.ageWarning))
      return parkCar(first.fix, car);
    if (!(await confirm(first, isReplacing))) return;
    if (first.ageWarning) return parkCar(first.fix, car);

    // The car may have moved on while the question stood open.
    const latest = await take();
    const hasNewDoubt = latest && (latest.ageWarning || (latest.accuracyWarning && !first.accuracyWarning));
    if (latest && (!hasNewDoubt || (await confirm(latest, false)))) parkCar(latest.fix, car);
  }

  return { ...waiting, park };
}
