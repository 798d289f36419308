/** The state of the position: its accuracy, or why it cannot be trusted. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { usePalette, useSetting, useStrings } from '@/hooks/usePreferences';
import type { Strings } from '@/i18n';
import { type PositionState, usePositionStore } from '@/stores/position';
import { corner, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import type { Unit } from '@/types/settings';
import { formatShort } from '@/utils/format/distance';
import { formatAge } from '@/utils/format/time';
import { isBlocked } from '@/utils/access';

import { Label } from '../ui/Label';

function describe(
  { access, origin, signal, now, trip }: PositionState,
  unit: Unit,
  { gps, time }: Strings,
): [string, Tone] {
  if (!origin) return isBlocked(access) ? [gps.none, 'danger'] : [gps.waiting, 'second'];
  if (signal === 'waiting') return [gps.waiting, 'second'];
  if (signal === 'lost') return [gps.lost, 'danger'];
  if (signal === 'old') return [gps.old(formatAge(now - origin.timeMs, time)), 'caution'];
  const accuracyM = trip.live?.accuracyM;
  const accuracy = accuracyM ? ` ±${formatShort(Math.max(1, accuracyM), unit)}` : '';
  return [gps[signal] + accuracy, signal === 'good' ? 'good' : 'caution'];
}

export function GpsBadge(): ReactElement {
  const palette = usePalette();
  const strings = useStrings();
  const unit = useSetting('unit');
  const [text, tone] = usePositionStore(useShallow((state) => describe(state, unit, strings)));
  return (
    <View style={styles.badge}>
      <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
      <Label size="xs" weight="600" tone={tone} testID="gps-badge" style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%', alignItems: 'center', gap: space.xs },
  dot: { width: 6, height: 6, borderRadius: corner.pill },
  text: { flexShrink: 1 },
});
