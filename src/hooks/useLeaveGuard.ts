/** Asks before typed text is dropped. Returns the way to leave for the list with no question. */
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ask } from '@/stores/question';

import { useStrings } from './usePreferences';

export function useLeaveGuard(isDirty: boolean): () => void {
  const { form } = useStrings();
  const navigation = useNavigation();
  const [isDone, setDone] = useState(false);

  usePreventRemove(isDirty && !isDone, async ({ data }) => {
    const question = {
      title: form.discardTitle,
      confirm: form.discard,
      cancel: form.keepEditing,
      isDestructive: true,
    };
    if (await ask(question)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isDone) router.dismissTo('/');
  }, [isDone]);

  return () => setDone(true);
}
