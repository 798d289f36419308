/** Says what the needle rests on, and what would make it better. */
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { useFacingStore } from '@/stores/facing';

import { Label } from '../ui/Label';
import { Notice } from '../ui/Notice';

export function CompassHint(): ReactElement | null {
  const { compass } = useStrings();
  const { source, sensorProblem, isMagnetic, needsCalibration } = useFacingStore((state) => state);
  const hints = {
    course: compass.course,
    heading: isMagnetic ? compass.magnetic : compass.flat,
    north: sensorProblem && compass.northUp,
  };
  return (
    <>
      {sensorProblem && <Notice text={compass[sensorProblem]} />}
      {source === 'heading' && needsCalibration && <Notice text={compass.calibrate} />}
      {hints[source] && (
        <Label size="sm" tone="second" isCentred>
          {hints[source]}
        </Label>
      )}
    </>
  );
}
