/** The speedometer. */
import type { ReactElement } from 'react';

import { DestinationCard } from '@/components/destination/DestinationCard';
import { NoDestination } from '@/components/destination/NoDestination';
import { RangeCheck } from '@/components/destination/RangeCheck';
import { GaugeLayout } from '@/components/frame/GaugeLayout';
import { Dial, DIAL_ASPECT } from '@/components/speedometer/Dial';
import { SpeedControls } from '@/components/speedometer/SpeedControls';
import { TripStatTiles } from '@/components/speedometer/TripStatTiles';
import { useDestination } from '@/hooks/useDestination';
import { useLayout } from '@/hooks/useLayout';
import { useStrings } from '@/hooks/usePreferences';

/** The heights of the header with the controls, of the card and of what stands in for it, and of the statistics. */
const HEIGHTS = {
  frame: 140,
  card: 175,
  noCard: 56,
  stats: 135,
  largeStats: 165,
  dial: 200,
  largeDial: 260,
  hugeStatsAndDial: 540,
};

export function SpeedometerScreen(): ReactElement {
  const place = useDestination();
  const { isWide, height, column } = useLayout();
  const cardHeight = place ? HEIGHTS.card : HEIGHTS.noCard;
  const spareHeight = height - HEIGHTS.frame - cardHeight;
  const isLarge = column >= 350 && spareHeight >= HEIGHTS.largeStats + (isWide ? 0 : HEIGHTS.largeDial);
  // Where not all fits, the statistics are what scrolls out of sight.
  const isCardFirst = place && spareHeight < HEIGHTS.stats + (isWide ? 0 : HEIGHTS.dial);
  const stats = (
    <TripStatTiles
      key="stats"
      digits={isLarge ? (spareHeight >= HEIGHTS.hugeStatsAndDial ? 'huge' : 'big') : undefined}
    />
  );
  const card = place ? <DestinationCard key="card" place={place} /> : <NoDestination key="card" />;

  return (
    <GaugeLayout
      title={useStrings().speed.title}
      face={(size) => <Dial size={size} />}
      aspect={DIAL_ASPECT}
      hasArrow={place !== undefined}
      othersHeight={HEIGHTS.frame + cardHeight + (isLarge ? HEIGHTS.largeStats : HEIGHTS.stats)}
      controls={<SpeedControls />}
    >
      {isCardFirst ? [card, stats] : [stats, card]}
      <RangeCheck />
    </GaugeLayout>
  );
}
