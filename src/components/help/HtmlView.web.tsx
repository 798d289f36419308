/** react-native-webview has no web build, so a frame with no scripts shows the page. */
import type { ReactElement } from 'react';

export function HtmlView({ html, title }: { html: string; title: string }): ReactElement {
  return (
    <iframe
      data-testid="help-page"
      title={title}
      srcDoc={html.replace('<head>', '<head><base target="_blank">')}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, border: 0 }}
    />
  );
}
