/** Sets the speed warning by tapping alone. */
import { type ReactElement, useState } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { changeSettings, useSettingsStore } from '@/stores/settings';
import type { TravelMode, Unit } from '@/types/settings';
import { SPEED_LABEL, unitToKmh } from '@/utils/format/speed';
import { shownLimit } from '@/utils/speed/warning';

import { ActionButton } from '../ui/ActionButton';
import { CheckRow } from '../ui/CheckRow';
import { Label } from '../ui/Label';
import { Dialog } from '../ui/Overlay';
import { GROW } from '../ui/Panel';
import { Stepper } from '../ui/Stepper';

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
  const [speakWarning, setSpeakWarning] = useState(settings.speakWarning);

  function finish(kmh: number | null): void {
    changeSettings({ warnAboveKmh: kmh, speakWarning });
    onClose();
  }

  const buttons = (
    <>
      <ActionButton label={common.cancel} testID="dialog-cancel" onPress={onClose} style={GROW} />
      {warnAboveKmh !== null && (
        <ActionButton label={speed.warnOff} onPress={() => finish(null)} style={GROW} />
      )}
      <ActionButton
        label={common.set}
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
      <Stepper
        value={`${limit} ${SPEED_LABEL[unit]}`}
        steps={STEPS}
        formatStep={String}
        describeDown={speed.lower}
        describeUp={speed.higher}
        onStep={(step) => setLimit((current) => Math.min(HIGHEST, Math.max(1, current + step)))}
      />
      <CheckRow label={speed.speak} isChecked={speakWarning} onPress={() => setSpeakWarning(!speakWarning)} />
    </Dialog>
  );
}
