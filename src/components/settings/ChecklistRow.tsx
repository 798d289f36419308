/** Whether one place is shown on a surface. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRefusal } from '@/hooks/useRefusal';
import { editPlace } from '@/stores/places';
import type { Place } from '@/types/place';

import { Panel } from '../ui/Panel';
import { TickRow } from '../ui/TickRow';
import { type Surface, SURFACES } from './surfaces';

interface ChecklistRowProps {
  place: Place;
  surface: Surface;
  children?: ReactNode;
}

export function ChecklistRow({ place, surface, children }: ChecklistRowProps): ReactElement {
  const { flag } = SURFACES[surface];
  const refuse = useRefusal();
  return (
    <Panel testID="checklist-row" style={styles.row}>
      <TickRow
        label={place.name}
        isTicked={place[flag]}
        onPress={() => editPlace(place.id, { [flag]: !place[flag] }) || refuse()}
        style={styles.tick}
      />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2, paddingRight: 0 },
  tick: { flex: 1 },
});
