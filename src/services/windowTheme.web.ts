/** Tells the browser the page's colours, for its scroll bars, and its language, for fonts and screen readers. */

export function applyWindowTheme(colour: string, colorMode: 'light' | 'dark', language: string): void {
  Object.assign(document.documentElement.style, { backgroundColor: colour, colorScheme: colorMode });
  document.documentElement.lang = language;
}
