/** Shows a page of our own, with no scripts. Its links open outside the app. */
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import { usePalette } from '@/hooks/usePreferences';
import { openOutside } from '@/services/handoff';

export function HtmlView({ html, title }: { html: string; title: string }): ReactElement {
  return (
    <WebView
      testID="help-page"
      aria-label={title}
      source={{ html }}
      style={{ backgroundColor: usePalette().page }}
      javaScriptEnabled={false}
      // The page sets its own text size; Android would enlarge it a second time.
      textZoom={100}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => {
        if (url.startsWith('about:')) return true;
        void openOutside(url);
        return false;
      }}
    />
  );
}
