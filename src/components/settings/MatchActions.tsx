/** Shows, hides or deletes all the places that a search found. */
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { removePlaces, setVisibility } from '@/stores/places';
import { ask } from '@/stores/question';
import type { Place } from '@/types/place';
import { type Surface, SURFACES } from '@/utils/places/surfaces';

import { ActionButton } from '../ui/ActionButton';
import { GROW, Section, WrapRow } from '../ui/Panel';

const NAMES_SHOWN = 5;

interface MatchActionsProps {
  matches: readonly Place[];
  surface: Surface;
}

export function MatchActions({ matches, surface }: MatchActionsProps): ReactElement {
  const { display, transfer, common } = useStrings();
  const { flag } = SURFACES[surface];

  function setShown(isShown: boolean): void {
    const ids = matches.filter((place) => place[flag] !== isShown).map(({ id }) => id);
    if (ids.length > 0) setVisibility(ids, { [flag]: isShown });
  }

  async function confirmDelete(): Promise<void> {
    const names = matches.slice(0, NAMES_SHOWN).map(({ name }) => name);
    const isConfirmed = await ask({
      title: display.deleteTitle(matches.length),
      body: display.deleteBody(transfer.names(names, matches.length > names.length)),
      confirm: display.delete,
      cancel: common.cancel,
      isDestructive: true,
    });
    if (isConfirmed) removePlaces(matches.map(({ id }) => id));
  }

  return (
    <Section title={display.matches(matches.length)}>
      <WrapRow>
        <ActionButton label={display.showMatches} onPress={() => setShown(true)} style={GROW} />
        <ActionButton label={display.hideMatches} onPress={() => setShown(false)} style={GROW} />
        <ActionButton
          label={display.deleteMatches}
          icon="trash-outline"
          onPress={confirmDelete}
          style={GROW}
        />
      </WrapRow>
    </Section>
  );
}
