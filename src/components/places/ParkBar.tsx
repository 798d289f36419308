/** The list's bottom bar: Park here, Find car and Add. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useParking } from '@/hooks/useParking';
import { useStrings } from '@/hooks/usePreferences';
import { findCar, usePlacesStore } from '@/stores/places';

import { AwaitingFix } from '../position/AwaitingFix';
import { ActionButton, GlyphButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/Column';
import { GROW } from '../ui/Panel';
import { openPlace } from './openPlace';

export function ParkBar(): ReactElement {
  const { car, list } = useStrings();
  const carId = usePlacesStore((state) => findCar(state.value)?.id);
  const isEmpty = usePlacesStore((state) => state.isLoaded && state.value.length === 0);
  const { isWaiting, park, cancel, hasJustParked } = useParking();
  const add = { label: list.add, testID: 'add-place', onPress: () => router.navigate('/place/new') };

  if (isWaiting) {
    return (
      <BottomBar>
        <AwaitingFix onCancel={cancel} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {carId && (
        <ActionButton
          label={car.find}
          icon="car"
          emphasis="filled"
          isLarge
          testID="find-car"
          onPress={() => hasJustParked() || openPlace(carId)}
          style={GROW}
        />
      )}
      <ActionButton
        label={car.park}
        testID="park-here"
        onPress={park}
        {...(carId
          ? { style: styles.beside }
          : { icon: 'car', emphasis: 'filled', isLarge: true, style: GROW })}
      />
      {isEmpty ? (
        <ActionButton {...add} icon="add" emphasis="tinted" style={[GROW, styles.beside]} />
      ) : (
        <GlyphButton {...add} icon="add" isRound />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  beside: { minHeight: 56, flexShrink: 1 },
});
