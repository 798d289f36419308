/** A judgement of the time or the range, with a symbol as well as a colour. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from '../ui/Icon';
import { Label } from '../ui/Label';

const GOOD = ['checkmark-circle-outline', 'good'] as const;
const DOUBTFUL = ['warning-outline', 'caution'] as const;
const BAD = ['close-circle-outline', 'danger'] as const;
const UNKNOWN = ['help-circle-outline', 'faint'] as const;
const LOOKS = {
  early: GOOD,
  in: GOOD,
  close: DOUBTFUL,
  tight: DOUBTFUL,
  late: BAD,
  out: BAD,
  unknown: UNKNOWN,
  unconfirmed: UNKNOWN,
} satisfies Record<string, readonly [IconName, Tone]>;

interface VerdictProps {
  kind: keyof typeof LOOKS;
  text: string;
  isSmall?: boolean;
  testID: string;
}

export function Verdict({ kind, text, isSmall, testID }: VerdictProps): ReactElement {
  const [icon, tone] = LOOKS[kind];
  return (
    <View style={styles.verdict}>
      <Icon name={icon} tone={tone} size={isSmall ? 14 : 18} />
      <Label
        testID={testID}
        size={isSmall ? 'sm' : 'md'}
        weight={isSmall ? '400' : '700'}
        tone={tone}
        style={styles.text}
      >
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
