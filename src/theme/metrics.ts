/** Sizes, in density-independent pixels. */

export const space = { xs: 4, sm: 8, inset: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const corner = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const typeScale = { xs: 12, sm: 14, md: 16, lg: 18, xl: 22, xxl: 26, big: 36, huge: 48 } as const;
export type TypeSize = keyof typeof typeScale;

/** Text in the header and the list's bar grows no more than this, so that they leave room for the page. */
export const BAR_TEXT_GROWTH = 1.3;

export const TOUCH = 48;

/** Forms and reading matter grow no wider than this. */
export const COLUMN = 640;
