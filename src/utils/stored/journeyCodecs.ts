/** The stored deadline and range, and the stored earlier arrivals. */
import * as v from 'valibot';

import {
  type ArrivalChange,
  ArrivalChangeSchema,
  type Arrivals,
  ArrivalsSchema,
  type Journey,
  JourneySchema,
} from '@/types/journey';
import type { Codec } from '@/types/storage';

import { withArrival } from '../arrival/history';
import { recordCodec } from './recordCodec';

export const journeyCodec: Codec<Journey, Partial<Journey>> = {
  ...recordCodec(JourneySchema),
  changeSchema: v.partial(JourneySchema),
  apply: (journey, change) => ({ ...journey, ...change }),
};

export const arrivalsCodec: Codec<Arrivals, ArrivalChange> = {
  ...recordCodec(ArrivalsSchema),
  changeSchema: ArrivalChangeSchema,
  apply: ({ arrivals }, change) => ({
    arrivals:
      change.kind === 'add'
        ? withArrival(arrivals, change.arrival)
        : arrivals.filter(({ placeId }) => !change.placeIds.includes(placeId)),
  }),
};
