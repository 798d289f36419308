/** What the destination card says of the time and the range. */
import { useShallow } from 'zustand/react/shallow';

import { useDestinationStore } from '@/stores/destination';
import { useJourneyStore } from '@/stores/journey';
import { useLocaleStore } from '@/stores/locale';
import { usePositionStore } from '@/stores/position';
import { useRangeStore } from '@/stores/range';
import type { Place } from '@/types/place';
import { judgeDeadline, type Punctuality } from '@/utils/arrival/deadline';
import { hasRange } from '@/utils/arrival/range';
import { formatRange } from '@/utils/format/distance';
import { UNKNOWN } from '@/utils/format/speed';
import { arrivalMs, formatClock, formatDuration } from '@/utils/format/time';

import { useSetting, useStrings } from './usePreferences';

export function useDestination(): Place | undefined {
  return useDestinationStore((state) => state.place);
}

interface ForecastText {
  /** Null with no position, or an old one. */
  arrival: string | null;
  /** The time left, with its basis. */
  left: string;
  /** Null with no deadline; `unknown` when there is nothing to judge it by. */
  verdict: Punctuality['verdict'] | 'unknown' | null;
  deadline: string | null;
  /** When to set off, while at rest. */
  leave: string | null;
}

export function useForecastText(place: Place): ForecastText {
  const { destination: words, time, list } = useStrings();
  const is24Hour = useLocaleStore((locale) => locale.is24Hour);
  const deadline = useJourneyStore((state) => state.value.deadline);

  // The destination's store changes after each update of the position's, so the two are read together.
  return useDestinationStore(
    useShallow(({ forecast, isResting }): ForecastText => {
      const { now, signal } = usePositionStore.getState();
      const clock = (timeMs: number): string => formatClock(timeMs, now, is24Hour, time);
      const duration = forecast && formatDuration(forecast.leftS, time);
      const onFoot = place.isCar && forecast?.basis === 'formula';
      const times = {
        arrival: forecast && signal !== 'old' ? clock(arrivalMs(now, forecast.leftS)) : null,
        left: duration
          ? onFoot
            ? `${duration} ${list.onFoot}`
            : words.bases[forecast.basis](duration)
          : UNKNOWN,
      };
      if (!deadline) return { ...times, verdict: null, deadline: null, leave: null };

      // A line must not break between a time and its AM or PM.
      const unbroken = (timeMs: number): string => clock(timeMs).replace(/ (?=[AP]M)/, '\u00a0');
      const by = unbroken(deadline.timeMs);
      if (!forecast || signal === 'old' || signal === 'approximate') {
        return { ...times, verdict: 'unknown', deadline: words.arriveBy(by), leave: null };
      }
      const { verdict, gapS, leaveByMs } = judgeDeadline(deadline, forecast, now);
      const leave = leaveByMs > now ? words.leaveBy(unbroken(leaveByMs)) : words.leaveNow;
      const text = words.verdicts[verdict](by, formatDuration(gapS, time));
      return { ...times, verdict, deadline: text, leave: isResting ? leave : null };
    }),
  );
}

/** The range that is left, with `≤` while it is only an upper bound. Null when none applies. */
export function useRangeText(): { amount: string; text: string; isUnconfirmed: boolean } | null {
  const unit = useSetting('unit');
  const applies = hasRange(useSetting('travelMode'));
  return useRangeStore(
    useShallow(({ range }) => {
      if (!range || !applies) return null;
      const amount = formatRange(range.leftM, unit);
      return {
        text: range.isUnconfirmed ? `≤ ${amount}` : amount,
        amount,
        isUnconfirmed: range.isUnconfirmed,
      };
    }),
  );
}
