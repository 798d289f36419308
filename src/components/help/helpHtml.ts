/** The help page. It is built into the app, so it can be read offline. */
import { escape } from 'html-escaper';

import type { Strings } from '@/i18n';
import type { Palette } from '@/theme/palette';

interface Links {
  help?: string;
  contact?: string;
}

export function helpHtml({ help, code }: Strings, palette: Palette, textScale: number, links: Links): string {
  const topics = help.topics.map(([title, text]) => `<h2>${escape(title)}</h2><p>${escape(text)}</p>`);
  const link = (label: string, url?: string): string =>
    url ? `<a href="${escape(url)}">${escape(label)}</a>` : '';
  return `<!doctype html><html lang="${code}"><head><meta charset="utf-8"><title>${escape(help.title)}</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><style>
html { background: ${palette.page}; color: ${palette.second}; font: ${16 * textScale}px/1.5 system-ui, sans-serif }
body { max-width: 608px; margin: 0 auto; padding: 0 16px 24px; overflow-wrap: anywhere }
h2 { margin: 24px 0 4px; font-size: 1.125rem; color: ${palette.ink} }
p { margin: 0 }
a { display: block; padding: 12px 0; color: ${palette.accent} }
</style></head><body>${topics.join('')}<h2>${escape(help.contact)}</h2>
${link(help.contact, links.contact) || `<p>${escape(help.noContact)}</p>`}${link(help.online, links.help)}</body></html>`;
}
