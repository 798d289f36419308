/** What is stored about the way to a destination: the deadline, the range and earlier arrivals. */
import * as v from 'valibot';

import { Latitude, Longitude } from './fields';
import { TRAVEL_MODES } from './settings';

const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));

/** The time and the way that were left at one straight-line distance. */
const CheckpointSchema = v.object({ distanceM: Amount, leftS: Amount, wayM: Amount });
export type Checkpoint = v.InferOutput<typeof CheckpointSchema>;

const ArrivalSchema = v.object({
  placeId: v.string(),
  /** Where the place stood, so that moving it drops this. */
  lat: Latitude,
  lon: Longitude,
  mode: v.picklist(TRAVEL_MODES),
  /** Which side of the place the trip began on, to the nearest of the 16 compass points. */
  sideDeg: Amount,
  /** Farthest first. */
  checkpoints: v.pipe(v.array(CheckpointSchema), v.minLength(2)),
});
export type Arrival = v.InferOutput<typeof ArrivalSchema>;

const DeadlineSchema = v.object({
  placeId: v.string(),
  timeMs: Amount,
  /** Whether the user has been away from the place since it was set. A parking meter is set beside the car. */
  hasLeft: v.boolean(),
});
export type Deadline = v.InferOutput<typeof DeadlineSchema>;

const RangeSchema = v.object({
  leftM: Amount,
  /** When the driver last set or confirmed it. */
  setAtMs: Amount,
  /** The time in which the app has seen no position since then. */
  unseenS: Amount,
  /** The vehicle may have gone further than was counted, so `leftM` is only an upper bound. */
  isUnconfirmed: v.optional(v.boolean(), false),
  /** The last position up to which the way is counted. */
  countedTo: v.nullable(v.object({ lat: Latitude, lon: Longitude, timeMs: Amount })),
});
export type Range = v.InferOutput<typeof RangeSchema>;

export const JourneySchema = v.object({
  deadline: v.fallback(v.nullable(DeadlineSchema), null),
  range: v.fallback(v.nullable(RangeSchema), null),
});
export type Journey = v.InferOutput<typeof JourneySchema>;

export const ArrivalsSchema = v.object({ arrivals: v.fallback(v.array(ArrivalSchema), []) });
export type Arrivals = v.InferOutput<typeof ArrivalsSchema>;

export const ArrivalChangeSchema = v.variant('kind', [
  v.object({ kind: v.literal('add'), arrival: ArrivalSchema }),
  v.object({ kind: v.literal('forget'), placeIds: v.array(v.string()) }),
]);
export type ArrivalChange = v.InferOutput<typeof ArrivalChangeSchema>;
