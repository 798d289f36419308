/** Sets the speed warning by tapping alone. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { changeSettings, useSettingsStore } from '@/stores/settings';
import type { TravelMode, Unit } from '@/types/settings';
import { SPEED_LABEL, unitToKmh } from '@/utils/format/speed';
import { shownLimit } from '@/utils/speed/warning';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { Dialog } from '../ui/Overlay';
import { WrapRow, GROW } from '../ui/Panel';

const STEPS = [-10, -1, 1, 10];
const HIGHEST = 400;

const FIRST_OFFER: Record<Unit, Record<TravelMode, number>> = {
  km: { car: 50, bike: 25, hike: 6, walk: 6 },
  mi: { car: 30, bike: 15, hike: 4, walk: 4 },
};

export function WarningDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { speed, common } = useStrings();
  const settings = useSettingsStore((state) => state.value);
  const { unit, travelMode, warnAboveKmh } = settings;
  const [limit, setLimit] = useState(shownLimit(settings) ?? FIRST_OFFER[unit][travelMode]);

  function finish(kmh: number | null): void {
    changeSettings({ warnAboveKmh: kmh });
    onClose();
  }

  const buttons = (
    <>
      <ActionButton label={common.cancel} testID="dialog-cancel" onPress={onClose} style={GROW} />
      {warnAboveKmh !== null && (
        <ActionButton label={speed.warnOff} onPress={() => finish(null)} style={GROW} />
      )}
      <ActionButton
        label={speed.warnSet}
        emphasis="filled"
        testID="dialog-confirm"
        onPress={() => finish(unitToKmh(limit, unit))}
        style={GROW}
      />
    </>
  );
  return (
    <Dialog title={speed.warnTitle} onClose={onClose} buttons={buttons}>
      <Label size="sm" tone="second">
        {speed.warnHint}
      </Label>
      <View accessible aria-live="polite" style={styles.limit}>
        <Label size="huge" weight="700">
          {limit}
        </Label>
        <Label tone="second">{SPEED_LABEL[unit]}</Label>
      </View>
      <WrapRow>
        {STEPS.map((step) => (
          <ActionButton
            key={step}
            label={step < 0 ? `−${-step}` : `+${step}`}
            aria-label={step < 0 ? speed.lower(-step) : speed.higher(step)}
            emphasis="tinted"
            isRepeatable
            onPress={() => setLimit((current) => Math.min(HIGHEST, Math.max(1, current + step)))}
            style={GROW}
          />
        ))}
      </WrapRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  limit: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 6 },
});
