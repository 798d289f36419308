/** A value that is set by tapping alone. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from './ActionButton';
import { GROW, WrapRow } from './Panel';
import { Quantity } from './Quantity';

interface StepperProps {
  value: string;
  /** Each button's amount. A negative one lowers the value. */
  steps: readonly number[];
  /** The size of a step as text, such as `5 min`. */
  formatStep: (size: number) => string;
  describeDown: (step: string) => string;
  describeUp: (step: string) => string;
  onStep: (step: number) => void;
  /** Stands beside the value. */
  action?: ReactElement;
  testID?: string;
}

export function Stepper(props: StepperProps): ReactElement {
  const { value, steps, formatStep, describeDown, describeUp, onStep, action, testID } = props;
  return (
    <>
      <WrapRow style={action ? styles.spread : styles.centred}>
        <View accessible aria-live="polite" style={styles.value}>
          <Quantity text={value} size="big" testID={testID} />
        </View>
        {action}
      </WrapRow>
      <WrapRow>
        {steps.map((step) => {
          const size = formatStep(Math.abs(step));
          return (
            <ActionButton
              key={step}
              label={`${step < 0 ? '−' : '+'}${size}`}
              aria-label={step < 0 ? describeDown(size) : describeUp(size)}
              emphasis="tinted"
              isRepeatable
              onPress={() => onStep(step)}
              style={[GROW, styles.step]}
            />
          );
        })}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  spread: { alignItems: 'center', justifyContent: 'space-between' },
  centred: { justifyContent: 'center' },
  value: { flexShrink: 1 },
  step: { paddingHorizontal: 0 },
});
