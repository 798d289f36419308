/** The search over a list of places. */
import { useMemo, useState } from 'react';

import type { Place } from '@/types/place';
import { searchPlaces } from '@/utils/places/search';

import { useStrings } from './usePreferences';

const LONGEST_LIST_WITHOUT_SEARCH = 12;

interface PlaceSearch {
  query: string;
  setQuery: (query: string) => void;
  /** In the given order, and the given array itself while the query is blank. */
  matches: readonly Place[];
  /** Whether to show the field. It stays while it holds text, so that a list is never filtered unseen. */
  isOffered: boolean;
}

export function usePlaceSearch(places: readonly Place[]): PlaceSearch {
  const { categories } = useStrings();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchPlaces(places, query, categories), [places, query, categories]);
  return { query, setQuery, matches, isOffered: places.length > LONGEST_LIST_WITHOUT_SEARCH || query !== '' };
}
