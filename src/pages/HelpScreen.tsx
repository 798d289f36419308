/** Help & Contact. */
import type { ReactElement } from 'react';

import { Screen } from '@/components/frame/Screen';
import { helpHtml } from '@/components/help/helpHtml';
import { HtmlView } from '@/components/help/HtmlView';
import { usePalette, useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { publisherLinks } from '@/services/appInfo';

export function HelpScreen(): ReactElement {
  const strings = useStrings();
  const html = helpHtml(strings, usePalette(), useLayout().textScale, publisherLinks);
  return (
    <Screen title={strings.help.title}>
      <HtmlView html={html} title={strings.help.title} />
    </Screen>
  );
}
