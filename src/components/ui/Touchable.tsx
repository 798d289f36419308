/** Anything that can be pressed: large enough for a thumb, it shows the press, and it takes a double tap as one. */
import { type ReactElement, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a stepper or a zoom button, which is meant to be pressed again at once. */
  isRepeatable?: boolean;
}

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_RADIUS = TOUCH / 2;

let lastPress = { id: '', x: NaN, y: NaN, timeMs: NaN };

/**
 * The second half of a double tap lands on whatever the first put under the finger. The event's own time
 * is used, since a busy screen delivers it late. A press by keyboard or screen reader has no position.
 */
function acceptPress(event: GestureResponderEvent | undefined, id: string, isRepeatable: boolean): boolean {
  if (!event?.nativeEvent?.pageX) return true;
  const press = { id, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timeMs: event.timeStamp };
  const isSecondTap =
    Math.abs(press.timeMs - lastPress.timeMs) < DOUBLE_TAP_MS &&
    Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < DOUBLE_TAP_RADIUS;
  if (isSecondTap && !(isRepeatable && id === lastPress.id)) return false;
  lastPress = press;
  return true;
}

export function Touchable({
  style,
  disabled,
  isRepeatable = false,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => acceptPress(event, id, isRepeatable) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.faded]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  faded: { opacity: 0.6 },
});
