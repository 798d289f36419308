/** The main list. */
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DestinationCard } from '@/components/destination/DestinationCard';
import { useDestinationDialogs } from '@/components/destination/useDestinationDialogs';
import { Screen } from '@/components/frame/Screen';
import { ParkBar } from '@/components/places/ParkBar';
import { PlaceList } from '@/components/places/PlaceList';
import { SpeedStrip } from '@/components/places/SpeedStrip';
import { AccessNotice } from '@/components/position/AccessNotice';
import { SignalHint } from '@/components/position/SignalHint';
import { IconOnlyButton } from '@/components/ui/ActionButton';
import { CENTRED } from '@/components/ui/ScrollColumn';
import type { IconName } from '@/components/ui/Icon';
import { useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { usePositionStore } from '@/stores/position';
import { space } from '@/theme/metrics';
import { useDestination } from '@/hooks/useDestination';

/** A red light or a tunnel must not let the screen lock. */
const STILL_TRAVELLING_MS = 180_000;

const FIXED_CARD_FROM = 620;

function AwakeWhileMoving(): null {
  useScreenAwake(usePositionStore(({ movedAtMs, now }) => now - movedAtMs < STILL_TRAVELLING_MS));
  return null;
}

export function PlacesScreen(): ReactElement {
  const strings = useStrings();
  const { isWide, textScale, height } = useLayout();
  const tools: [Href, IconName, string][] = [
    ['/map', 'map-outline', strings.map.title],
    ['/compass', 'compass-outline', strings.compass.title],
    ['/speedometer', 'speedometer-outline', strings.speed.title],
    ['/settings', 'settings-outline', strings.settings.title],
  ];
  const toolbar = tools.map(([href, icon, label]) => (
    <IconOnlyButton key={icon} icon={icon} label={label} onPress={() => router.navigate(href)} />
  ));
  const destination = useDestination();
  const [dialog, openDialog] = useDestinationDialogs(destination);
  // With large text or a short screen, what is fixed would leave no room for rows, so it scrolls with them.
  const isStripInList = !isWide && textScale > 1.3;
  const isCardInList = isStripInList || (!isWide && height < FIXED_CARD_FROM);
  const card = destination && (
    <DestinationCard place={destination} onOpen={openDialog} isFilling={isWide && height < FIXED_CARD_FROM} />
  );

  return (
    <Screen title={strings.list.title} toolbar={toolbar}>
      <AwakeWhileMoving />
      {dialog}
      <View style={[styles.fill, isWide && styles.columns]}>
        {isWide && (
          <View style={styles.fill}>
            <ScrollView tabIndex={0} contentContainerStyle={[styles.panel, styles.side]}>
              <SpeedStrip>{card}</SpeedStrip>
            </ScrollView>
            <SignalHint />
            {!destination && <ParkBar />}
          </View>
        )}
        {!isWide && !isStripInList && (
          <View style={[CENTRED, styles.panel]}>
            <SpeedStrip>{!isCardInList && card}</SpeedStrip>
          </View>
        )}
        <View style={styles.fill}>
          <PlaceList
            above={
              <>
                {isStripInList ? <SpeedStrip>{card}</SpeedStrip> : isCardInList && card}
                <AccessNotice />
              </>
            }
          />
          {!isWide && <SignalHint />}
          {(!isWide || destination) && <ParkBar />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  side: { flexGrow: 1, paddingBottom: space.inset },
  panel: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
});
