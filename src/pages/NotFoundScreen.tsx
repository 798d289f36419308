/** A link that matches no route. */
import type { ReactElement } from 'react';

import { NotFoundMessage } from '@/components/frame/NotFoundMessage';
import { Screen } from '@/components/frame/Screen';
import { useStrings } from '@/hooks/usePreferences';

export function NotFoundScreen(): ReactElement {
  const { trouble, appName } = useStrings();
  return (
    <Screen title={appName}>
      <NotFoundMessage title={trouble.missingTitle} hint={trouble.missingHint} />
    </Screen>
  );
}
