/** Which way the user faces. In a moving car the course beats the compass, which the car's steel bends. */
import type { Heading } from '@/types/position';

/** Under jogging pace a GPS course wanders. The gap between the two keeps slow traffic from flipping the source. */
const COURSE_FROM_MPS = 3;
const COURSE_UNTIL_MPS = 1.5;

export type FacingSource = 'course' | 'heading' | 'north';

export interface Facing {
  source: FacingSource;
  degrees: number;
}

export function chooseFacing(
  previous: FacingSource,
  speedMps: number | null,
  courseDeg: number | null,
  heading: Heading | null,
): Facing {
  const needed = previous === 'course' ? COURSE_UNTIL_MPS : COURSE_FROM_MPS;
  if (courseDeg !== null && speedMps !== null && speedMps >= needed)
    return { source: 'course', degrees: courseDeg };
  return heading ? { source: 'heading', degrees: heading.degrees } : { source: 'north', degrees: 0 };
}
