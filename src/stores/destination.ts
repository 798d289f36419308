/** The destination's forecast and deadline, kept in step with the position. */
import { create } from 'zustand';

import type { Place } from '@/types/place';
import type { Unsubscribe } from '@/types/position';
import { isAtRest } from '@/utils/arrival/approach';
import { advanceDeadline } from '@/utils/arrival/deadline';
import { advanceForecast, type Forecast, type Forecaster, roadForecast } from '@/utils/arrival/forecast';
import { distanceM } from '@/utils/geo/sphere';
import { freshRoad, isOnFoot, modeFor } from '@/utils/places/eta';

import { arrivalsJournal, journeyJournal, pruneArrivals, useArrivalsStore, useJourneyStore } from './journey';
import { findPlace, usePlacesStore } from './places';
import { usePositionStore } from './position';
import { useRoadsStore } from './roads';
import { useSettingsStore } from './settings';

export interface DestinationState {
  place: Place | undefined;
  forecaster: Forecaster | null;
  /** Null with no destination or no position. */
  forecast: Forecast | null;
  isResting: boolean;
}

/** On foot, standing this long is a rest. A vehicle may be at a red light, so there it takes a break. */
const STANDING_MS = 10_000;
const NO_FORECAST = { forecaster: null, forecast: null, isResting: false };

export const useDestinationStore = create<DestinationState>(() => ({ place: undefined, ...NO_FORECAST }));

/** The distance to a place, if the position is live and precise enough to tell an arrival. */
function trustedDistanceM(place: Place): number | null {
  const { origin, signal } = usePositionStore.getState();
  return origin && (signal === 'good' || signal === 'weak') ? distanceM(origin, place) : null;
}

/** Null turns it off. */
export function setDeadline(place: Place, timeMs: number | null): void {
  journeyJournal.commit({ deadline: timeMs === null ? null : { placeId: place.id, timeMs, hasLeft: false } });
  updateDeadline(place);
}

function updateDeadline(place: Place | undefined): void {
  const { deadline } = useJourneyStore.getState().value;
  if (!deadline || !usePlacesStore.getState().isLoaded || !useSettingsStore.getState().isLoaded) return;
  const { now } = usePositionStore.getState();
  const next =
    place?.id === deadline.placeId ? advanceDeadline(deadline, trustedDistanceM(place), now) : null;
  if (next !== deadline) journeyJournal.commit({ deadline: next });
}

function updateForecast(): void {
  const { place, forecaster, forecast } = useDestinationStore.getState();
  const { origin, now, movedAtMs } = usePositionStore.getState();
  updateDeadline(place);
  if (!place || !origin) return forecast ? useDestinationStore.setState(NO_FORECAST) : undefined;

  const settings = useSettingsStore.getState().value;
  const { id, lat, lon } = place;
  const goal = { id, lat, lon, mode: modeFor(place, settings), modeSpeedsKmh: settings.modeSpeedsKmh };
  const { arrivals } = useArrivalsStore.getState().value;
  const { state, arrival } = advanceForecast(forecaster, goal, origin, arrivals, now);
  const road =
    goal.mode === 'car' ? freshRoad(useRoadsStore.getState().roads.get(id)?.estimate, origin, now) : null;
  useDestinationStore.setState({
    forecaster: state,
    forecast: road ? roadForecast(road.durationSec) : state.forecast,
    isResting: now - movedAtMs > STANDING_MS && (isOnFoot(goal.mode) || isAtRest(state.approach, now)),
  });
  if (arrival) arrivalsJournal.commit({ kind: 'add', arrival });
}

function updatePlace(): void {
  useDestinationStore.setState({ place: findPlace(useSettingsStore.getState().value.destinationId) });
  pruneArrivals();
  updateForecast();
}

export function startDestination(): Unsubscribe {
  const stops = [
    ...[usePlacesStore, useSettingsStore, useArrivalsStore].map((store) => store.subscribe(updatePlace)),
    ...[usePositionStore, useRoadsStore].map((store) => store.subscribe(updateForecast)),
  ];
  return () => stops.forEach((stop) => stop());
}
