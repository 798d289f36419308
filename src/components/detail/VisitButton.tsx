/** Mark visited, with its undo. */
import { type ReactElement, useState } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { countVisit } from '@/stores/places';
import type { Place } from '@/types/place';

import { ActionButton } from '../ui/ActionButton';
import { GROW } from '../ui/Panel';

export function VisitButton({ place }: { place: Place }): ReactElement {
  const { detail } = useStrings();
  const { visitCount } = place;
  const [marked, setMarked] = useState<{ visitCount: number; undo: () => void } | null>(null);

  function undo(): void {
    marked?.undo();
    setMarked(null);
  }

  return (
    <>
      <ActionButton
        label={visitCount > 0 ? `${detail.markVisited} (${visitCount})` : detail.markVisited}
        icon="checkmark-circle-outline"
        onPress={() => setMarked({ visitCount: visitCount + 1, undo: countVisit(place) })}
        style={GROW}
      />
      {/* Once Navigate has counted another visit, the undo would take that one too. */}
      {marked?.visitCount === visitCount && (
        <ActionButton
          label={detail.undoVisit}
          icon="arrow-undo-outline"
          emphasis="tinted"
          onPress={undo}
          style={GROW}
        />
      )}
    </>
  );
}
