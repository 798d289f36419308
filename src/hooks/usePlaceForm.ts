/** The Add and Edit form's state: what is typed, what is wrong with it, and the place that it makes. */
import { useState } from 'react';
import { Platform } from 'react-native';

import type { Category, Place, PlaceDetails, PlaceLocation } from '@/types/place';
import { formatDegreesBriefly } from '@/utils/format/coordinates';
import { type ParsedCoordinates, parseCoordinates } from '@/utils/geo/parseCoordinates';
import { cleanName, cleanNote, nameProblem, noteProblem } from '@/utils/places/details';
import type { FormTab } from '@/types/settings';

interface Draft {
  query: string;
  lat: string;
  lon: string;
  /** What was picked on the other two tabs. Each tab keeps its own, so that switching loses nothing. */
  address: PlaceLocation | null;
  current: PlaceLocation | null;
  name: string;
  note: string;
  category: Category;
  showOnMain: boolean;
  showOnWidget: boolean;
}

/** The place being edited, or the coordinates of a long press on the map. */
export interface FormStart {
  place?: Place;
  pressed?: { lat: string; lon: string };
}

export interface PlaceFormState {
  tab: FormTab;
  setTab: (tab: FormTab) => void;
  draft: Draft;
  change: (fields: Partial<Draft>) => void;
  isDirty: boolean;
  coordinates: ParsedCoordinates;
  /** The position that the open tab gives. */
  spot: PlaceLocation | null;
  details: PlaceDetails;
  /** Null until everything is valid. */
  result: (PlaceLocation & PlaceDetails) | null;
}

function firstDraft({ place, pressed }: FormStart): Draft {
  return {
    query: place?.address ?? '',
    lat: place ? formatDegreesBriefly(place.lat) : (pressed?.lat ?? ''),
    lon: place ? formatDegreesBriefly(place.lon) : (pressed?.lon ?? ''),
    address: place?.address ? spotOf(place) : null,
    current: null,
    name: place?.name ?? '',
    note: place?.note ?? '',
    category: place?.category ?? 'other',
    showOnMain: place?.showOnMain ?? true,
    showOnWidget: place?.showOnWidget ?? true,
  };
}

function spotOf({ lat, lon, source, address }: PlaceLocation): PlaceLocation {
  return { lat, lon, source, address };
}

export function usePlaceForm(start: FormStart): PlaceFormState {
  const [first] = useState(() => firstDraft(start));
  const [draft, setDraft] = useState(first);
  // A browser has no address search to open with.
  const [tab, setTab] = useState<FormTab>(first.lat || Platform.OS === 'web' ? 'coords' : 'address');

  const coordinates = parseCoordinates(draft.lat, draft.lon);
  const isUntouched = draft.lat === first.lat && draft.lon === first.lon;
  const typed: PlaceLocation | null =
    isUntouched && start.place
      ? spotOf(start.place)
      : coordinates.point && { ...coordinates.point, source: isUntouched ? 'map' : 'coords', address: null };
  const spot = tab === 'coords' ? typed : draft[tab];

  const { category, showOnMain, showOnWidget } = draft;
  const details = {
    name: cleanName(draft.name),
    note: cleanNote(draft.note),
    category,
    showOnMain,
    showOnWidget,
  };
  const isValid = spot && !nameProblem(details.name) && !noteProblem(details.note);

  return {
    tab,
    setTab,
    draft,
    change: (fields) => setDraft((current) => ({ ...current, ...fields })),
    isDirty: JSON.stringify(draft) !== JSON.stringify(first),
    coordinates,
    spot,
    details,
    result: isValid ? { ...spot, ...details } : null,
  };
}
