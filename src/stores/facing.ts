/** The one source of facing for every arrow and needle. Degrees bypass React; only the notes are state. */
import { create } from 'zustand';

import { watchHeading } from '@/services/heading';
import type { Heading, Unsubscribe } from '@/types/position';
import { chooseFacing, type FacingSource } from '@/utils/geo/facing';

import { usePositionStore } from './position';
import { createAnimatedAngle } from './animatedAngle';

/** A phone with no sensor says nothing. A late event takes the verdict back. */
const SENSOR_TIMEOUT_MS = 3000;
/** Android's accuracy level flickers, so the hint waits for it to stay low. */
const CALIBRATION_DELAY_MS = 2000;

interface FacingState {
  source: FacingSource;
  isSensorMissing: boolean;
  isMagnetic: boolean;
  needsCalibration: boolean;
}

export const useFacingStore = create<FacingState>(() => ({
  source: 'north',
  isSensorMissing: false,
  isMagnetic: false,
  needsCalibration: false,
}));

const facing = createAnimatedAngle(0);
export const facingDegrees = facing.degrees;

let heading: Heading | null = null;
let stopHeading: Unsubscribe | null = null;
let sensorTimer: ReturnType<typeof setTimeout> | undefined;
let calibrationTimer: ReturnType<typeof setTimeout> | undefined;

export function updateFacing(): void {
  const { trip, reading } = usePositionStore.getState();
  const previous = useFacingStore.getState().source;
  const { source, degrees } = chooseFacing(
    previous,
    reading.speedMps,
    trip.shown?.courseDeg ?? null,
    heading,
  );
  facing.turnTo(degrees);
  if (source !== previous) useFacingStore.setState({ source });
}

function onHeading(next: Heading | null): void {
  clearTimeout(sensorTimer);
  if (next?.needsCalibration !== heading?.needsCalibration) {
    clearTimeout(calibrationTimer);
    const show = (): void => useFacingStore.setState({ needsCalibration: next?.needsCalibration ?? false });
    if (next?.needsCalibration) calibrationTimer = setTimeout(show, CALIBRATION_DELAY_MS);
    else show();
  }
  if (next && next.isMagnetic !== heading?.isMagnetic) {
    useFacingStore.setState({ isSensorMissing: false, isMagnetic: next.isMagnetic });
  }
  heading = next;
  updateFacing();
}

/** Android has a single heading slot, so this is the app's only subscription. Calls must not overlap. */
export async function setCompassRunning(isWanted: boolean): Promise<void> {
  if (isWanted && !stopHeading) {
    clearTimeout(sensorTimer);
    sensorTimer = setTimeout(() => useFacingStore.setState({ isSensorMissing: true }), SENSOR_TIMEOUT_MS);
    stopHeading = await watchHeading(onHeading).catch(() => null);
  } else if (!isWanted && stopHeading) {
    stopHeading();
    stopHeading = null;
    onHeading(null);
  }
}
