/** Searches for an address. Only the latest search's reply counts. */
import { useRef, useState } from 'react';

import { geocode } from '@/services/geocoding';
import type { GeocodeFailure } from '@/types/geocoding';
import type { AddressMatch } from '@/types/place';

type Search =
  | { state: 'idle' | 'blank' | 'searching' }
  | { state: 'found'; matches: AddressMatch[] }
  | { state: 'failed'; failure: GeocodeFailure };

export interface AddressSearch {
  search: Search;
  start: (text: string) => Promise<void>;
  clear: () => void;
}

export function useAddressSearch(): AddressSearch {
  const [search, setSearch] = useState<Search>({ state: 'idle' });
  const latest = useRef(0);

  function begin(state: 'idle' | 'blank' | 'searching'): number {
    setSearch({ state });
    latest.current += 1;
    return latest.current;
  }

  async function start(typed: string): Promise<void> {
    const text = typed.replace(/\s+/g, ' ').trim();
    const turn = begin(text ? 'searching' : 'blank');
    if (!text) return;
    const outcome = await geocode(text).then(
      (matches): Search => ({ state: 'found', matches }),
      (error: Error): Search => ({ state: 'failed', failure: error.message as GeocodeFailure }),
    );
    if (turn === latest.current) setSearch(outcome);
  }

  return { search, start, clear: () => void begin('idle') };
}
