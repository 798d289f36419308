/** react-native-web sizes text in pixels, which would ignore the browser's text size. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
