/** A phone scales text by itself, and reports the factor as `fontScale`. */
export const BROWSER_TEXT_SCALE: number = 1;

/** On a phone, SVG text takes the system font unasked. */
export const SVG_FONT: string | undefined = undefined;
