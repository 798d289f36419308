/** The layout of the speedometer and the compass: a round face, with figures below or beside it. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { COLUMN, space } from '@/theme/metrics';

import { AccessNotice } from '../position/AccessNotice';
import { GpsBadge } from '../position/GpsBadge';
import { NorthUpNote } from '../position/NorthUpNote';
import { CENTRED } from '../ui/ScrollColumn';
import { Screen } from './Screen';

interface GaugeLayoutProps {
  title: string;
  face: (size: number) => ReactNode;
  /** The face's height as a share of its width. */
  aspect: number;
  hasArrow: boolean;
  controls?: ReactNode;
  children: ReactNode;
}

/** In portrait, the header, badge, figures and controls take about this much height. */
const OTHERS_HEIGHT = 400;
const SMALLEST_FACE = 240;

export function GaugeLayout({
  title,
  face,
  aspect,
  hasArrow,
  controls,
  children,
}: GaugeLayoutProps): ReactElement {
  const { isWide, textScale } = useLayout();
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [width, height] = [window.width - left - right, window.height - top - bottom];
  useScreenAwake();

  const size = isWide
    ? Math.min(width / 2 - space.lg, (height - space.xl) / aspect)
    : Math.min(
        Math.min(width, COLUMN) - space.xl,
        Math.max(SMALLEST_FACE, (height - OTHERS_HEIGHT) / aspect),
      );
  const bar = controls && <View style={[CENTRED, styles.controls]}>{controls}</View>;
  const isBarFixed = textScale <= 1.3;

  return (
    <Screen title={title} isBare={isWide}>
      <View style={styles.columns}>
        {isWide && <View style={styles.beside}>{face(size)}</View>}
        <View style={styles.fill}>
          <ScrollView tabIndex={0} contentContainerStyle={[CENTRED, styles.middle]}>
            <View style={[styles.body, !isWide && styles.tall, !bar && styles.last]}>
              <View style={styles.status}>
                <GpsBadge />
                {hasArrow && <NorthUpNote />}
              </View>
              <AccessNotice />
              {!isWide && <View style={styles.middle}>{face(size)}</View>}
              {children}
            </View>
            {!isBarFixed && bar}
          </ScrollView>
          {isBarFixed && bar}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  beside: { flex: 1, justifyContent: 'center' },
  middle: { flexGrow: 1, justifyContent: 'center' },
  tall: { flexGrow: 1 },
  body: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
  last: { paddingBottom: space.md },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  controls: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.inset },
});
