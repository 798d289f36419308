/** A banner that names a problem and, where there is one, its remedy. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePreferences';
import { space } from '@/theme/metrics';

import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { Label } from './Label';
import { Panel } from './Panel';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  action?: NoticeAction;
  otherAction?: NoticeAction;
  testID?: string;
}

export function Notice({ text, action, otherAction, testID }: NoticeProps): ReactElement {
  const borderColor = usePalette().caution;
  return (
    <Panel testID={testID} style={[styles.notice, { borderColor }]}>
      <View style={styles.message}>
        <Icon name="warning-outline" tone="caution" />
        <Label size="sm" role="alert" style={styles.text}>
          {text}
        </Label>
      </View>
      {otherAction && <ActionButton {...otherAction} />}
      {action && <ActionButton {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1 },
});
