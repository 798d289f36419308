/** Which way the user faces. In a moving car the course beats the compass, which the car's steel bends. */
import type { Heading } from '@/types/position';

import { shortestTurn } from './angles';

/** Under jogging pace a GPS course wanders. The gap between the two keeps slow traffic from flipping the source. */
const COURSE_FROM_MPS = 3;
const COURSE_UNTIL_MPS = 1.5;
const WALKING_FROM_MPS = 0.5;
/** A course is steady when two of its last three changes are this small, so one corner does not end it. */
const STEADY_WITHIN_DEG = 30;
const COURSES_KEPT = 4;

export type FacingSource = 'course' | 'heading' | 'north';

export interface Facing {
  source: FacingSource;
  degrees: number;
}

export interface Motion {
  speedMps: number | null;
  courseDeg: number | null;
}

/** The courses of the last few fixes, since the user last stood still. */
export function addCourse(coursesDeg: readonly number[], { speedMps, courseDeg }: Motion): readonly number[] {
  // Exactly 0 is also what Android reports for a course that it does not know.
  if (!courseDeg || (speedMps ?? 0) < WALKING_FROM_MPS) return [];
  return [...coursesDeg, courseDeg].slice(-COURSES_KEPT);
}

function isSteady(coursesDeg: readonly number[]): boolean {
  const changes = coursesDeg.slice(1).map((course, index) => shortestTurn(coursesDeg[index], course));
  return changes.filter((change) => Math.abs(change) <= STEADY_WITHIN_DEG).length >= 2;
}

export function chooseFacing(
  previous: FacingSource,
  { speedMps, courseDeg }: Motion,
  heading: Heading | null,
  recentCoursesDeg: readonly number[],
): Facing {
  if (courseDeg !== null && speedMps !== null) {
    const isFast = speedMps >= (previous === 'course' ? COURSE_UNTIL_MPS : COURSE_FROM_MPS);
    if (isFast || (!heading && isSteady(recentCoursesDeg))) return { source: 'course', degrees: courseDeg };
  }
  return heading ? { source: 'heading', degrees: heading.degrees } : { source: 'north', degrees: 0 };
}
