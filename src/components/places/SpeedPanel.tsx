/** The list's header: speed, GPS badge and travel mode. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useIsOverLimit, useSpeedText } from '@/hooks/useSpeedText';
import { corner, space } from '@/theme/metrics';
import { SPEED_LABEL } from '@/utils/format/speed';

import { GpsBadge } from '../position/GpsBadge';
import { speedSentence } from '../speedometer/speedSentence';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Panel } from '../ui/Panel';
import { ModeOptions } from './ModeOptions';

function LiveSpeed(): ReactElement {
  const strings = useStrings();
  const unit = useSetting('unit');
  const speed = useSpeedText('speedMps');
  const isOver = useIsOverLimit();
  return (
    <View accessible role="img" aria-label={speedSentence(speed, unit, isOver, strings)} style={styles.speed}>
      <Label testID="header-speed" size="huge" weight="700" tone={isOver ? 'danger' : 'ink'}>
        {speed}
      </Label>
      <Label tone="second">{SPEED_LABEL[unit]}</Label>
      {isOver && <Icon name="warning" tone="danger" />}
    </View>
  );
}

export function SpeedPanel(): ReactElement {
  return (
    <Panel style={styles.panel}>
      <View style={styles.top}>
        <LiveSpeed />
        <GpsBadge />
      </View>
      <ModeOptions />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingTop: space.xs, borderRadius: corner.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  speed: { flexDirection: 'row', alignItems: 'baseline', gap: 6, paddingRight: space.xs },
});
