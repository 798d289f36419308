/** A page with nothing to show, and the way back to the list. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';

import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { ScrollColumn } from '../ui/ScrollColumn';

export function NotFoundMessage({ title, hint }: { title: string; hint: string }): ReactElement {
  const { common } = useStrings();
  return (
    <ScrollColumn>
      <EmptyState icon="trail-sign-outline" title={title} hint={hint}>
        <ActionButton label={common.toList} emphasis="filled" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollColumn>
  );
}
