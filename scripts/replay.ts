/** Feeds a recorded trace through the app's speed code and prints what the screen shows each second. */
import { NEW_TRIP, receiveFix } from '@/utils/speed/trip';
import { readTrip } from '@/utils/speed/tripStats';
import { playTrace, readTrace, runCommand } from './trace';

runCommand('replay', ([path]) => {
  if (!path) throw new Error('name a trace: npm run --silent replay -- FILE');
  const lines = ['t_s,speed_ms,max_ms,distance_m,moving_s'];
  let trip = NEW_TRIP;
  playTrace(
    readTrace(path),
    (fix, nowMs) => (trip = receiveFix(trip, fix, nowMs)),
    (second) => {
      const { speedMps, maxMps, distanceM, movingS } = readTrip(trip, second * 1000);
      lines.push([second, speedMps, maxMps, distanceM, movingS].join());
    },
  );
  return lines;
});
