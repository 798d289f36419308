/** react-native-web sizes text in pixels, which would ignore the browser's text size. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A browser would set SVG text in a serif. */
export const SVG_FONT: string | undefined = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
