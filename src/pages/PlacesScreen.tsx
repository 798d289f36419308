/** The main list. */
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { ParkBar } from '@/components/places/ParkBar';
import { PlaceList } from '@/components/places/PlaceList';
import { SpeedPanel } from '@/components/places/SpeedPanel';
import { AccessNotice } from '@/components/position/AccessNotice';
import { IconOnlyButton } from '@/components/ui/ActionButton';
import { CENTRED, ScrollColumn } from '@/components/ui/ScrollColumn';
import type { IconName } from '@/components/ui/Icon';
import { useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { usePositionStore } from '@/stores/position';
import { space } from '@/theme/metrics';

/** A red light or a tunnel must not let the screen lock. */
const STILL_TRAVELLING_MS = 180_000;

function AwakeWhileMoving(): null {
  useScreenAwake(usePositionStore(({ movedAt, now }) => now - movedAt < STILL_TRAVELLING_MS));
  return null;
}

export function PlacesScreen(): ReactElement {
  const strings = useStrings();
  const { isWide, textScale } = useLayout();
  const tools: [Href, IconName, string][] = [
    ['/map', 'map-outline', strings.map.title],
    ['/compass', 'compass-outline', strings.compass.title],
    ['/speedometer', 'speedometer-outline', strings.speed.title],
    ['/settings', 'settings-outline', strings.settings.title],
  ];
  const toolbar = tools.map(([href, icon, label]) => (
    <IconOnlyButton key={icon} icon={icon} label={label} onPress={() => router.navigate(href)} />
  ));
  // With large text a fixed panel would leave no room for rows, so it scrolls with them.
  const isPanelInList = !isWide && textScale > 1.3;

  return (
    <Screen title={strings.list.title} toolbar={toolbar}>
      <AwakeWhileMoving />
      <View style={[styles.fill, isWide && styles.columns]}>
        {isWide && (
          <View style={styles.fill}>
            <ScrollColumn>
              <SpeedPanel />
            </ScrollColumn>
            <ParkBar />
          </View>
        )}
        {!isWide && !isPanelInList && (
          <View style={[CENTRED, styles.panel]}>
            <SpeedPanel />
          </View>
        )}
        <View style={styles.fill}>
          <PlaceList
            above={
              <>
                {isPanelInList && <SpeedPanel />}
                <AccessNotice />
              </>
            }
          />
        </View>
        {!isWide && <ParkBar />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  panel: { paddingHorizontal: space.md, paddingTop: space.inset, paddingBottom: space.xs },
});
