/** The layout of the speedometer and the compass: a round face, with metrics below or beside it. */
import { type ReactElement, type ReactNode, useState } from 'react';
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
  /** Stays in view while the children scroll, unless large text leaves no room for that. */
  footer?: ReactNode;
  children: ReactNode;
}

const SMALLEST_FACE = 220;
/** The gaps around the face, and the line for the note on north. */
const FACE_MARGIN = 36;

export function GaugeLayout({
  title,
  face,
  aspect,
  hasArrow,
  footer,
  children,
}: GaugeLayoutProps): ReactElement {
  const { isWide, textScale, height } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  // In portrait the face takes the height that the children leave. The first values are near enough for one frame.
  const [viewHeight, setViewHeight] = useState(height - 200);
  const [childrenHeight, setChildrenHeight] = useState(160);
  useScreenAwake();

  const fittedSize = Math.max(SMALLEST_FACE, (viewHeight - childrenHeight - FACE_MARGIN) / aspect);
  const size = isWide
    ? Math.min(width / 2 - space.lg, (height - space.xl) / aspect)
    : Math.min(Math.min(width, COLUMN) - space.xl, fittedSize);
  const bar = footer && <View style={[CENTRED, styles.footer]}>{footer}</View>;
  const isTextLarge = textScale > 1.3;
  const isBadgeInHeader = !isWide && !isTextLarge;

  return (
    <Screen title={title} isBare={isWide} status={isBadgeInHeader && <GpsBadge />}>
      <View style={styles.columns}>
        {isWide && <View style={styles.beside}>{face(size)}</View>}
        <View style={styles.fill}>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[CENTRED, styles.middle]}
            onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
          >
            <View style={[styles.body, !isWide && styles.tall]}>
              {!isBadgeInHeader && (
                <View style={styles.status}>
                  <GpsBadge />
                  {hasArrow && <NorthUpNote />}
                </View>
              )}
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
              <View
                style={[styles.children, !bar && styles.last]}
                onLayout={({ nativeEvent }) => setChildrenHeight(nativeEvent.layout.height)}
              >
                <AccessNotice />
                {children}
              </View>
            </View>
            {isTextLarge && bar}
          </ScrollView>
          <SignalHint />
          {!isTextLarge && bar}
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
  children: { gap: space.sm },
  last: { paddingBottom: space.md },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  note: { alignItems: 'center' },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.inset },
});
