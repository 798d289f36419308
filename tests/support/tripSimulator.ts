/** Makes up a trip, the fixes that a phone would give on it, and the truth about it. */
import { LOUVRE, offset, seededRandom } from './samples';

const STEP_S = 0.1;
const MODES = {
  hike: { cruise: [0.7, 1.2], acceleration: 0.7, noise: 0.15 },
  walk: { cruise: [1.1, 1.8], acceleration: 0.8, noise: 0.2 },
  bike: { cruise: [4, 9], acceleration: 1, noise: 0.2 },
  car: { cruise: [10, 36], acceleration: 2.5, noise: 0.3 },
};
export const SIMULATED_MODES = Object.keys(MODES);

/** Stages of cruising, each followed by one event. Every trip starts and ends at rest. */
function plan(random, between) {
  const events = ['none', 'none', 'stop', 'stop', 'tunnel', 'away'];
  const stages = Array.from({ length: 6 }, () => [
    { kind: 'cruise', seconds: between(180, 300) },
    { kind: events[Math.floor(random() * events.length)], seconds: between(30, 90) },
  ]);
  return [
    { kind: 'stop', seconds: 30 },
    ...stages.flat(),
    { kind: 'cruise', seconds: 120 },
    { kind: 'stop', seconds: 90 },
  ];
}

export function simulateTrip({ seed, mode, intervalS, accuracyM }) {
  const random = seededRandom(seed);
  const between = (low, high) => low + random() * (high - low);
  const gauss = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const { cruise, acceleration, noise } = MODES[mode];
  const truth = { distanceM: 0, seenM: 0, movingS: 0, awayS: 0, maxMps: 0 };
  const events = [];
  let [timeS, nextFixS, speed, target, course, north, east] = [0, 0, 0, 0, 0, 0, 0];
  // A receiver's error wanders; it does not start afresh on each fix.
  let error = [0, 0];
  const memory = Math.exp(-intervalS / 60);
  let lastGlitchS = 0;

  function report() {
    error = error.map((part) => memory * part + Math.sqrt(1 - memory ** 2) * 0.66 * accuracyM * gauss());
    const { lat, lon } = offset(LOUVRE, north + error[0], east + error[1]);
    let reported = speed === 0 && seed % 2 ? 0 : Math.abs(speed + noise * gauss() * (speed === 0 ? 0.5 : 1));
    if (speed > 0 && timeS - lastGlitchS > 30 && random() < intervalS / 100) {
      reported = [0, -1, speed + between(15, 60)][Math.floor(random() * 3)];
      lastGlitchS = timeS;
    }
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM, speed: reported, heading: null };
    events.push({ timeMs: Math.round(timeS * 1000), coords });
  }

  for (const { kind, seconds } of plan(random, between)) {
    if (kind === 'cruise') target = between(...cruise);
    if (kind === 'stop') target = 0;
    if (kind === 'away') events.push({ timeMs: timeS * 1000, app: 'background' });
    const turnPerS = between(-0.004, 0.004);
    for (const endS = timeS + seconds; timeS < endS; timeS += STEP_S) {
      speed += Math.max(-acceleration * STEP_S, Math.min(acceleration * STEP_S, target - speed));
      course += turnPerS * STEP_S;
      north += speed * STEP_S * Math.cos(course);
      east += speed * STEP_S * Math.sin(course);
      truth.distanceM += speed * STEP_S;
      truth.maxMps = Math.max(truth.maxMps, speed);
      if (kind !== 'away') truth.seenM += speed * STEP_S;
      if (kind !== 'away' && speed > 0) truth.movingS += STEP_S;
      if (timeS < nextFixS - 1e-6) continue;
      nextFixS = timeS + intervalS;
      if (kind !== 'tunnel' && kind !== 'away') report();
    }
    if (kind === 'away') events.push({ timeMs: timeS * 1000, app: 'foreground' });
    if (kind === 'away') truth.awayS += seconds;
  }
  return { events, truth, noiseMps: noise };
}
