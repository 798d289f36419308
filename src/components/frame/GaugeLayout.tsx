/** The layout of the speedometer and the compass: a round face, with metrics below or beside it. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { COLUMN, space } from '@/theme/metrics';

import { AccessNotice } from '../position/AccessNotice';
import { GpsBadge } from '../position/GpsBadge';
import { NorthUpNote } from '../position/NorthUpNote';
import { SignalHint } from '../position/SignalHint';
import { CENTRED } from '../ui/ScrollColumn';
import { Screen } from './Screen';

interface GaugeLayoutProps {
  title: string;
  face: (size: number) => ReactNode;
  /** The face's height as a share of its width. */
  aspect: number;
  hasArrow: boolean;
  /** In portrait, the height that the header, the children and the controls need. */
  othersHeight?: number;
  controls?: ReactNode;
  children: ReactNode;
}

const SMALLEST_FACE = 220;

export function GaugeLayout(props: GaugeLayoutProps): ReactElement {
  const { title, face, aspect, hasArrow, othersHeight = 380, controls, children } = props;
  const { isWide, textScale, height } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  useScreenAwake();

  const size = isWide
    ? Math.min(width / 2 - space.lg, (height - space.xl) / aspect)
    : Math.min(Math.min(width, COLUMN) - space.xl, Math.max(SMALLEST_FACE, (height - othersHeight) / aspect));
  const bar = controls && <View style={[CENTRED, styles.controls]}>{controls}</View>;
  const isBarFixed = textScale <= 1.3;
  // A header has room for the badge only at a normal text size.
  const isBadgeInHeader = !isWide && isBarFixed;

  return (
    <Screen title={title} isBare={isWide} status={isBadgeInHeader && <GpsBadge />}>
      <View style={styles.columns}>
        {isWide && <View style={styles.beside}>{face(size)}</View>}
        <View style={styles.fill}>
          <ScrollView tabIndex={0} contentContainerStyle={[CENTRED, styles.middle]}>
            <View style={[styles.body, !isWide && styles.tall, !bar && styles.last]}>
              {!isBadgeInHeader && (
                <View style={styles.status}>
                  <GpsBadge />
                  {hasArrow && <NorthUpNote />}
                </View>
              )}
              <AccessNotice />
              {!isWide && (
                <View style={styles.middle}>
                  {face(size)}
                  {hasArrow && isBadgeInHeader && (
                    <View style={styles.note}>
                      <NorthUpNote />
                    </View>
                  )}
                </View>
              )}
              {children}
            </View>
            {!isBarFixed && bar}
          </ScrollView>
          <SignalHint />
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
  note: { alignItems: 'center' },
  controls: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.inset },
});
