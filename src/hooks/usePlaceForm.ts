/** The Add and Edit form's state: what is typed, what is wrong with it, and the place that it makes. */
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { addPlace, editPlace, findPlace, usePlacesStore } from '@/stores/places';
import { changeSettings } from '@/stores/settings';
import type { AddressMatch, Category, Place, PlaceDetails, PlaceLocation } from '@/types/place';
import type { FormTab } from '@/types/settings';
import { cleanName, cleanNote, nameProblem, noteProblem } from '@/utils/places/details';
import { nextName } from '@/utils/places/nextName';

import { type AddressSearch, useAddressSearch } from './useAddressSearch';
import { type FormPositionState, type FormStart, useFormPosition } from './useFormPosition';
import { useSetting } from './usePreferences';

/** A name or an icon is null until the user gives one, and a suggestion stands in for it. */
interface Draft {
  query: string;
  name: string | null;
  note: string;
  category: Category | null;
  showOnMain: boolean;
  showOnWidget: boolean;
}

export interface PlaceFormState extends FormPositionState {
  tab: FormTab;
  setTab: (tab: FormTab) => void;
  draft: Draft;
  change: (fields: Partial<Draft>) => void;
  isDirty: boolean;
  addressSearch: AddressSearch;
  pickAddress: (match: AddressMatch) => void;
  /** The Address tab shows a text for which no match has been picked, so the position is not that address. */
  isAddressUnpicked: boolean;
  /** What the name field shows. */
  name: string;
  isNameSuggested: boolean;
  details: PlaceDetails;
  /** Null until everything is valid. It returns false when the list is full. */
  save: (() => boolean) | null;
}

/** A browser has no address search to open with. */
const FIRST_TAB: FormTab = Platform.OS === 'web' ? 'coords' : 'address';

function firstDraft(place?: Place): Draft {
  return {
    query: place?.address ?? '',
    name: place?.name ?? null,
    note: place?.note ?? '',
    category: place?.category ?? null,
    showOnMain: place?.showOnMain ?? true,
    showOnWidget: place?.showOnWidget ?? true,
  };
}

export function usePlaceForm(start: FormStart): PlaceFormState {
  const [first] = useState(() => firstDraft(start.place));
  const [draft, setDraft] = useState(first);
  const [pickedQuery, setPickedQuery] = useState(first.query);
  const [chosenTab, setTab] = useState<FormTab | null>(start.place || start.linked ? 'coords' : null);
  const addressSearch = useAddressSearch();
  const where = useFormPosition(start);
  const { position } = where;
  const change = (fields: Partial<Draft>): void => setDraft((current) => ({ ...current, ...fields }));

  const lastTab = useSetting('lastFormTab');
  const lastCategory = useSetting('lastCategory');
  const tab = chosenTab ?? lastTab ?? FIRST_TAB;
  const places = usePlacesStore((state) => state.value);
  const nextInSeries = useMemo(() => nextName(places), [places]);
  const isHere = position ? position.location.source === 'current' : tab === 'current';
  const name = draft.name ?? (isHere ? nextInSeries : position?.name) ?? '';

  const details: PlaceDetails = {
    name: cleanName(name),
    note: cleanNote(draft.note),
    category: draft.category ?? lastCategory,
    showOnMain: draft.showOnMain,
    showOnWidget: draft.showOnWidget,
  };
  const isAddressUnpicked = tab === 'address' && ![pickedQuery.trim(), ''].includes(draft.query.trim());
  const isValid = !isAddressUnpicked && !nameProblem(details.name) && !noteProblem(details.note);

  function pickAddress({ lat, lon, label }: AddressMatch): void {
    where.setPosition({ location: { lat, lon, source: 'address', address: label } });
    setPickedQuery(draft.query);
  }

  function store(location: PlaceLocation): boolean {
    // Another browser tab may have deleted the place meanwhile; the user's text is then saved afresh.
    const existing = findPlace(start.place?.id);
    if (existing) return editPlace(existing.id, where.isMoved ? { ...location, ...details } : details);
    // The suggestion would move on to the next name while the form slides away.
    change({ name });
    if (!addPlace({ ...location, ...details })) return false;
    const lastFormTab = location.source === 'map' ? 'coords' : location.source;
    changeSettings({ lastFormTab, lastCategory: details.category });
    return true;
  }

  return {
    ...where,
    tab,
    setTab,
    draft,
    change,
    isDirty:
      where.isMoved || JSON.stringify({ ...draft, name: draft.name || null }) !== JSON.stringify(first),
    addressSearch,
    pickAddress,
    isAddressUnpicked,
    name,
    isNameSuggested: draft.name === null,
    details,
    save: position && isValid ? () => store(position.location) : null,
  };
}
