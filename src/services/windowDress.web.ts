/** Tells the browser the page's colours, for its scroll bars, and its language, for fonts and screen readers. */

export function dressWindow(colour: string, look: 'light' | 'dark', language: string): void {
  Object.assign(document.documentElement.style, { backgroundColor: colour, colorScheme: look });
  document.documentElement.lang = language;
}
