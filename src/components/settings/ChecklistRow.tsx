/** Whether one place is shown on a surface. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { setVisibility } from '@/stores/places';
import type { Place } from '@/types/place';
import { type Surface, SURFACES } from '@/utils/places/surfaces';

import { Panel } from '../ui/Panel';
import { CheckRow } from '../ui/CheckRow';

interface ChecklistRowProps {
  place: Place;
  surface: Surface;
  children?: ReactNode;
}

export function ChecklistRow({ place, surface, children }: ChecklistRowProps): ReactElement {
  const { flag } = SURFACES[surface];
  return (
    <Panel testID="checklist-row" style={styles.row}>
      <CheckRow
        label={place.name}
        isChecked={place[flag]}
        onPress={() => setVisibility([place.id], { [flag]: !place[flag] })}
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
