/** A labelled value. Two stand side by side in a `WrapRow`, or one with large text. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme/metrics';

import { Label, SectionLabel } from './Label';
import { Panel } from './Panel';
import { Quantity } from './Quantity';

interface StatTileProps {
  title: string;
  value: string;
  unit?: string;
  isDimmed?: boolean;
  /** Large digits, with any words among them small. */
  digits?: 'big' | 'huge';
  testID?: string;
}

export function StatTile({ title, value, unit, isDimmed, digits, testID }: StatTileProps): ReactElement {
  const flexBasis = useLayout().column < 220 ? '100%' : '40%';
  const tone = isDimmed ? 'faint' : 'ink';
  return (
    <Panel accessible style={[styles.tile, digits === 'huge' && styles.roomy, { flexBasis }]}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.line}>
        {digits ? (
          <Quantity text={value} size={digits} tone={tone} testID={testID} />
        ) : (
          <Label size="xl" weight="700" tone={tone} testID={testID} style={styles.value}>
            {value}
          </Label>
        )}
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
  tile: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.sm },
  roomy: { paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  value: { flexShrink: 1 },
});
