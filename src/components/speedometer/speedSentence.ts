import type { Strings } from '@/i18n';
import type { Unit } from '@/types/settings';
import { UNKNOWN } from '@/utils/format/speed';

/** What a screen reader says on focus. It is no live region, so it stays quiet in between. */
export function speedSentence(speed: string, unit: Unit, isOver: boolean, strings: Strings): string {
  if (speed === UNKNOWN) return strings.speed.spokenUnknown;
  const sentence = strings.speed.spoken(speed, strings.spokenSpeedUnits[unit]);
  return isOver ? `${sentence}, ${strings.speed.over}` : sentence;
}
