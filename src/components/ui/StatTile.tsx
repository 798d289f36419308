/** A labelled figure. Two stand side by side in a `WrapRow`, or one with large text. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme/metrics';

import { Label, SectionLabel } from './Label';
import { Panel } from './Panel';

interface StatTileProps {
  title: string;
  value: string;
  unit?: string;
  isDimmed?: boolean;
  testID?: string;
}

export function StatTile({ title, value, unit, isDimmed, testID }: StatTileProps): ReactElement {
  const flexBasis = useLayout().column < 220 ? '100%' : '40%';
  return (
    <Panel accessible style={[styles.figure, { flexBasis }]}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.line}>
        <Label size="xl" weight="700" tone={isDimmed ? 'faint' : 'ink'} testID={testID} style={styles.value}>
          {value}
        </Label>
        {unit && (
          <Label size="sm" tone="second">
            {unit}
          </Label>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 2, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  value: { flexShrink: 1 },
});
