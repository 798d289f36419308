/** Plays recorded trips to one destination, and prints the travel time that the card shows each second. */
import type { Arrival } from '@/types/journey';
import { TRAVEL_MODES } from '@/types/settings';
import { advanceForecast, type Forecaster } from '@/utils/arrival/forecast';
import { withArrival } from '@/utils/arrival/history';
import { isOnEarth } from '@/utils/geo/sphere';
import { NEW_TRIP, receiveFix } from '@/utils/speed/trip';
import { settingsCodec } from '@/utils/stored/settingsCodec';

import { playTrace, readTrace, runCommand } from './trace';

runCommand('forecast', ([modeName, lat, lon, ...paths]) => {
  const mode = TRAVEL_MODES.find((name) => name === modeName);
  const point = { lat: Number(lat), lon: Number(lon) };
  if (!mode || !isOnEarth(point) || paths.length === 0) {
    throw new Error(`usage: npm run --silent forecast -- ${TRAVEL_MODES.join('|')} LAT LON FILE...`);
  }
  const goal = { id: 'destination', ...point, mode, modeSpeedsKmh: settingsCodec(null).empty.modeSpeedsKmh };
  const lines = ['trip,t_s,left_s'];
  let arrivals: Arrival[] = [];

  paths.forEach((path, index) => {
    let trip = NEW_TRIP;
    let forecaster: Forecaster | null = null;
    function update(nowMs: number): void {
      if (!trip.position) return;
      const { state, arrival } = advanceForecast(forecaster, goal, trip.position, arrivals, nowMs);
      forecaster = state;
      if (arrival) arrivals = withArrival(arrivals, arrival);
    }
    playTrace(
      readTrace(path),
      (fix, nowMs) => {
        trip = receiveFix(trip, fix, nowMs);
        update(nowMs);
      },
      (second) => {
        update(second * 1000);
        lines.push([index + 1, second, forecaster?.forecast.leftS].join());
      },
    );
  });
  return lines;
});
