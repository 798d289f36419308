/** Sets the deadline and the range by tapping alone. With no place, it sets the range. */
import { type ReactElement, useState } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { setDeadline, useDestinationStore } from '@/stores/destination';
import { useJourneyStore } from '@/stores/journey';
import { useLocaleStore } from '@/stores/locale';
import { usePositionStore } from '@/stores/position';
import { setRange, useRangeStore } from '@/stores/range';
import type { Place } from '@/types/place';
import { firstDeadlineMs, stepDeadlineMs } from '@/utils/arrival/deadline';
import { hasRange } from '@/utils/arrival/range';
import { METRES_PER, wholeUnits } from '@/utils/format/distance';
import { formatClock } from '@/utils/format/time';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { Dialog } from '../ui/Overlay';
import { GROW, Section } from '../ui/Panel';
import { Stepper } from '../ui/Stepper';

const DEADLINE_STEPS_MIN = [-60, -5, 5, 60];
const RANGE_STEPS = [-50, -5, 5, 50];
const FIRST_RANGE = 100;
const LONGEST_RANGE = 2000;

interface FieldProps {
  /** Null is off. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function DeadlineField({ value, onChange }: FieldProps): ReactElement {
  const { destination: words, time } = useStrings();
  const is24Hour = useLocaleStore((locale) => locale.is24Hour);
  const clock = usePositionStore(({ now }) => value && formatClock(value, now, is24Hour, time));
  const start = (): void => onChange(firstDeadlineMs(useDestinationStore.getState().forecast, Date.now()));
  return (
    <Section title={words.deadline}>
      {value && clock ? (
        <Stepper
          testID="deadline-value"
          value={clock}
          steps={DEADLINE_STEPS_MIN}
          formatStep={(minutes) => (minutes < 60 ? time.minutes(minutes) : time.hours(minutes / 60))}
          describeDown={words.earlier}
          describeUp={words.later}
          onStep={(minutes) => onChange(stepDeadlineMs(value, minutes, Date.now()))}
          action={<ActionButton label={words.deadlineOff} onPress={() => onChange(null)} />}
        />
      ) : (
        <ActionButton label={words.setDeadline} icon="time-outline" emphasis="tinted" onPress={start} />
      )}
    </Section>
  );
}

/** Its value is in whole kilometres or miles. */
function RangeField({ value, onChange }: FieldProps): ReactElement {
  const { range: words } = useStrings();
  const unit = useSetting('unit');
  return (
    <Section title={words.title}>
      {value === null ? (
        <>
          <Label size="sm" tone="second">
            {words.hint}
          </Label>
          <ActionButton
            label={words.set}
            icon="battery-half-outline"
            emphasis="tinted"
            onPress={() => onChange(FIRST_RANGE)}
          />
        </>
      ) : (
        <Stepper
          testID="range-value"
          value={`${value} ${unit}`}
          steps={RANGE_STEPS}
          formatStep={String}
          describeDown={words.less}
          describeUp={words.more}
          onStep={(step) => onChange(Math.min(LONGEST_RANGE, Math.max(0, value + step)))}
          action={<ActionButton label={words.off} onPress={() => onChange(null)} />}
        />
      )}
    </Section>
  );
}

export function PlanDialog({ place, onClose }: { place?: Place; onClose: () => void }): ReactElement {
  const { range, common } = useStrings();
  const unit = useSetting('unit');
  const isDriving = hasRange(useSetting('travelMode'));
  const deadlineMs = useJourneyStore((state) => state.value.deadline?.timeMs ?? null);
  const rangeLeft = useRangeStore((state) => state.range && wholeUnits(state.range.leftM, unit));
  // Only what was touched is set, so that a new deadline does not confirm a doubtful range.
  const [edits, setEdits] = useState<{ deadlineMs?: number | null; rangeLeft?: number | null }>({});
  const shown = { deadlineMs, rangeLeft, ...edits };

  function save(): void {
    if (place && edits.deadlineMs !== undefined) setDeadline(place, edits.deadlineMs);
    if (edits.rangeLeft !== undefined) setRange(edits.rangeLeft && edits.rangeLeft * METRES_PER[unit]);
    onClose();
  }

  const buttons = (
    <>
      <ActionButton label={common.cancel} testID="dialog-cancel" onPress={onClose} style={GROW} />
      <ActionButton
        label={common.set}
        emphasis="filled"
        testID="dialog-confirm"
        onPress={save}
        style={GROW}
      />
    </>
  );
  return (
    <Dialog title={place?.name ?? range.title} onClose={onClose} buttons={buttons}>
      {place && (
        <DeadlineField
          value={shown.deadlineMs}
          onChange={(value) => setEdits({ ...edits, deadlineMs: value })}
        />
      )}
      {isDriving && (
        <RangeField value={shown.rangeLeft} onChange={(value) => setEdits({ ...edits, rangeLeft: value })} />
      )}
    </Dialog>
  );
}
