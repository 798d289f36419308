/** The one source of facing for every arrow and needle. Arrows follow the degrees outside React. */
import { create } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { watchHeading } from '@/services/heading';
import type { HeadingListener } from '@/types/device';
import type { Heading, Unsubscribe } from '@/types/position';
import { addCourse, chooseFacing, type FacingSource } from '@/utils/geo/facing';

import { usePositionStore } from './position';

/** A phone with no sensor may say nothing. A late event takes the verdict back. */
const SENSOR_TIMEOUT_MS = 3000;
/** Android's accuracy level flickers, so the hint waits for it to stay low. */
const CALIBRATION_DELAY_MS = 2000;

interface FacingState {
  source: FacingSource;
  /** Why the sensor gives no heading. */
  sensorProblem: 'missing' | 'failed' | 'unknownRotation' | null;
  isMagnetic: boolean;
  needsCalibration: boolean;
}

export const useFacingStore = create<FacingState>(() => ({
  source: 'north',
  sensorProblem: null,
  isMagnetic: false,
  needsCalibration: false,
}));

export const facingDegStore = createStore<number>(() => 0);

interface Inputs {
  heading: Heading | null;
  recentCoursesDeg: readonly number[];
  lastFixMs: number | undefined;
}

const NO_INPUTS: Inputs = { heading: null, recentCoursesDeg: [], lastFixMs: undefined };
let inputs = NO_INPUTS;

/** Headings come many times a second, and most change none of these. */
function publish(fields: Partial<FacingState>): void {
  const state = useFacingStore.getState();
  const keys = Object.keys(fields) as (keyof FacingState)[];
  if (keys.some((key) => fields[key] !== state[key])) useFacingStore.setState(fields);
}

export function updateFacing(): void {
  const { trip, reading } = usePositionStore.getState();
  const motion = { speedMps: reading.speedMps, courseDeg: trip.shown?.courseDeg ?? null };
  const lastFixMs = motion.speedMps === null ? undefined : trip.shown?.timeMs;
  if (lastFixMs !== inputs.lastFixMs) {
    inputs = { ...inputs, lastFixMs, recentCoursesDeg: addCourse(inputs.recentCoursesDeg, motion) };
  }
  const previous = useFacingStore.getState().source;
  const { source, degrees } = chooseFacing(previous, motion, inputs.heading, inputs.recentCoursesDeg);
  facingDegStore.setState(degrees);
  publish({ source });
}

/** Android has a single heading slot, so this is the app's only subscription. Stopping forgets all it has seen. */
export function startCompass(): Unsubscribe {
  let hasAnswered = false;
  let calibrationTimer: ReturnType<typeof setTimeout> | undefined;
  const sensorTimer = setTimeout(() => publish({ sensorProblem: 'missing' }), SENSOR_TIMEOUT_MS);

  const onHeading: HeadingListener = (event) => {
    clearTimeout(sensorTimer);
    const heading = typeof event === 'string' ? null : event;
    if (!heading?.needsCalibration) {
      clearTimeout(calibrationTimer);
      publish({ needsCalibration: false });
    } else if (!inputs.heading?.needsCalibration) {
      calibrationTimer = setTimeout(() => publish({ needsCalibration: true }), CALIBRATION_DELAY_MS);
    }
    // iOS reports a missing sensor as an error before any reading.
    hasAnswered ||= event !== 'failed';
    if (typeof event === 'string') publish({ sensorProblem: hasAnswered ? event : 'missing' });
    else publish({ sensorProblem: null, isMagnetic: event.isMagnetic });
    inputs = { ...inputs, heading };
    updateFacing();
  };
  const stopHeading = watchHeading(onHeading);

  return () => {
    stopHeading();
    clearTimeout(sensorTimer);
    clearTimeout(calibrationTimer);
    inputs = NO_INPUTS;
    facingDegStore.setState(0);
    publish(useFacingStore.getInitialState());
  };
}
