/** The list's bottom bar: Park here, Find car and Add. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useParking } from '@/hooks/useParking';
import { useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { findCar, usePlacesStore } from '@/stores/places';
import { space } from '@/theme/metrics';

import { AwaitingFix } from '../position/AwaitingFix';
import { ActionButton, IconOnlyButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/ScrollColumn';
import { GROW } from '../ui/Panel';
import { openPlace } from './openPlace';

export function ParkBar(): ReactElement {
  const { car, list } = useStrings();
  const carId = usePlacesStore((state) => findCar(state.value)?.id);
  const isEmpty = usePlacesStore((state) => state.isLoaded && state.value.length === 0);
  const { isWaiting, park, cancel, takeLast } = useParking();
  const hasIcons = useLayout().column >= 320;
  const add = { label: list.add, testID: 'add-place', onPress: () => router.navigate('/place/new') };

  if (isWaiting) {
    return (
      <BottomBar>
        <AwaitingFix onCancel={cancel} onUseLast={takeLast} />
      </BottomBar>
    );
  }
  const main = { emphasis: 'filled', icon: hasIcons ? 'car' : undefined, style: GROW } as const;
  return (
    <BottomBar>
      <View style={styles.line}>
        {carId && (
          <ActionButton
            {...main}
            isLarge
            label={car.find}
            testID="find-car"
            onPress={() => openPlace(carId)}
          />
        )}
        <ActionButton
          {...(carId ? { style: styles.beside } : main)}
          isLarge
          label={carId ? car.parkAgain : car.park}
          testID="park-here"
          onPress={park}
        />
        {isEmpty ? (
          <ActionButton {...add} isLarge icon="add" emphasis="tinted" style={GROW} />
        ) : (
          <IconOnlyButton {...add} icon="add" isRound />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  beside: { flexShrink: 1 },
});
