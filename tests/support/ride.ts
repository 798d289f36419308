/** Feeds the speed reducer a journey due north. By default each fix comes a second after the last. */
import { formatSpeed } from '@/utils/format/speed';
import { signalOf } from '@/utils/speed/signal';
import { enterBackground, enterForeground, interrupt, NEW_TRIP, receiveFix } from '@/utils/speed/trip';
import { readTrip } from '@/utils/speed/tripStats';

import { LOUVRE, offset } from './samples';

export function startRide() {
  const ride = {
    trip: NEW_TRIP,
    now: 1_800_000_000_000,
    northM: 0,
    /** `ground` is the true speed since the last fix. */
    fix(speed, { after = 1, ground = Math.max(0, speed ?? 0), accuracy = 5, late = 0, eastM = 0 } = {}) {
      ride.now += after * 1000;
      ride.northM += ground * after;
      const { lat, lon } = offset(LOUVRE, ride.northM, eastM);
      const coords = { latitude: lat, longitude: lon, accuracy, speed, heading: 0 };
      ride.trip = receiveFix(ride.trip, { coords, timestamp: ride.now - late * 1000 }, ride.now);
      return ride.shown();
    },
    fixes: (speeds, options) => speeds.map((speed) => ride.fix(speed, options)).join(' '),
    hold: (speed, count, options) => ride.fixes(Array(count).fill(speed), options),
    away(seconds, ground) {
      ride.trip = interrupt(enterBackground(ride.trip, ride.now));
      ride.now += seconds * 1000;
      ride.northM += ground * seconds;
      ride.trip = enterForeground(ride.trip, ride.now);
    },
    read: (laterS = 0) => readTrip(ride.trip, ride.now + laterS * 1000),
    shown: (laterS = 0) => formatSpeed(ride.read(laterS).speedMps, 'km', 'car'),
    max: (laterS = 0) => formatSpeed(ride.read(laterS).maxMps, 'km', 'car'),
    signal: (laterS = 0) => signalOf(ride.trip, ride.now + laterS * 1000),
  };
  return ride;
}
