/** Puts a place first in a manual order. The bar over its arrow tells it from "up one". */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { rankPlaces } from '@/stores/places';
import type { Place } from '@/types/place';
import { type Surface, SURFACES } from '@/utils/places/surfaces';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface MoveToTopButtonProps {
  place: Place;
  surface: Surface;
  disabled: boolean;
}

export function MoveToTopButton({ place, surface, disabled }: MoveToTopButtonProps): ReactElement {
  const { display } = useStrings();
  const borderColor = usePalette().second;
  return (
    <Touchable
      aria-label={display.top(place.name)}
      disabled={disabled}
      onPress={() => rankPlaces(SURFACES[surface].rank, [place])}
      style={styles.button}
    >
      <View style={[styles.bar, { borderColor }]}>
        <Icon name="arrow-up-outline" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  bar: { borderTopWidth: 2 },
});
