/** The list's header: speed, GPS badge and travel mode. A tap on the speed opens the speedometer. */
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useIsOverLimit, useSpeedText } from '@/hooks/useSpeedText';
import { space, type TypeSize } from '@/theme/metrics';
import { SPEED_LABEL } from '@/utils/format/speed';

import { GpsBadge } from '../position/GpsBadge';
import { speedSentence } from '../speedometer/speedSentence';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';
import { ModeOptions } from './ModeOptions';

/** The column widths from which the digits have each size beside the modes. Under the last, the modes move below. */
const DIGIT_SIZES = [
  [380, 'huge'],
  [345, 'big'],
  [315, 'xxl'],
] as const;

function LiveSpeed({ size }: { size: TypeSize }): ReactElement {
  const strings = useStrings();
  const unit = useSetting('unit');
  const speed = useSpeedText('speedMps');
  const isOver = useIsOverLimit();
  return (
    <View accessible role="img" aria-label={speedSentence(speed, unit, isOver, strings)} style={styles.speed}>
      <Label testID="header-speed" size={size} weight="700" tone={isOver ? 'danger' : 'ink'}>
        {speed}
      </Label>
      <View>
        {isOver && <Icon name="warning" tone="danger" size={16} />}
        <Label size={size === 'huge' ? 'sm' : 'xs'} tone="second">
          {SPEED_LABEL[unit]}
        </Label>
      </View>
    </View>
  );
}

/** `children` come next in importance to the speed, so they go before modes that need a line of their own. */
export function SpeedStrip({ children }: { children?: ReactNode }): ReactElement {
  const { speed } = useStrings();
  const { column } = useLayout();
  const size = DIGIT_SIZES.find(([from]) => column >= from)?.[1];
  return (
    <>
      <View style={styles.strip}>
        <Touchable
          accessibilityHint={speed.open}
          onPress={() => router.navigate('/speedometer')}
          style={styles.left}
        >
          <LiveSpeed size={size ?? 'huge'} />
          <GpsBadge />
        </Touchable>
        {size && <ModeOptions isCompact />}
      </View>
      {children}
      {!size && <ModeOptions />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as its left side ever gets, so that a longer badge moves no row.
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 72 },
  left: { flex: 1 },
  speed: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
