/** The colours of the two looks. Each text colour keeps 4.5:1 on each surface. */

export type Hex = `#${string}`;

export interface Palette {
  page: Hex;
  card: Hex;
  bar: Hex;
  raised: Hex;
  rule: Hex;
  outline: Hex;
  ink: Hex;
  second: Hex;
  faint: Hex;
  accent: Hex;
  tint: Hex;
  danger: Hex;
  caution: Hex;
  good: Hex;
}

export type Tone = 'page' | 'ink' | 'second' | 'faint' | 'accent' | 'danger' | 'caution' | 'good';

export const PALETTES: Record<'light' | 'dark', Palette> = {
  dark: {
    page: '#0a0b14',
    card: '#0d0e18',
    bar: '#111320',
    raised: '#1a1d2e',
    rule: '#1e2038',
    outline: '#666d8f',
    ink: '#e2e8f0',
    second: '#94a3b8',
    faint: '#8493a9',
    accent: '#818cf8',
    tint: '#6366f126',
    danger: '#f87171',
    caution: '#fbbf24',
    good: '#10b981',
  },
  light: {
    page: '#ffffff',
    card: '#ffffff',
    bar: '#f8f8fd',
    raised: '#f0f0f8',
    rule: '#e5e7eb',
    outline: '#82889a',
    ink: '#1a1b2e',
    second: '#4b5563',
    faint: '#5b6270',
    accent: '#4f46e5',
    tint: '#6366f11f',
    danger: '#b91c1c',
    caution: '#a14a08',
    good: '#046c4e',
  },
};

export const SCRIM = '#00000080';

/** The windscreen view: anything but pure black would reflect as a grey slab. */
export const MIRROR = { page: '#000000', ink: '#ffffff', danger: PALETTES.dark.danger };
