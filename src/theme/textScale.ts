/** A phone scales text by itself, and reports the factor as `fontScale`. */
export const BROWSER_TEXT_SCALE: number = 1;
