/** The two surfaces that list places, and the fields that belong to each. */

export const SURFACES = {
  main: { sort: 'mainSort', rank: 'manualOrder', flag: 'showOnMain' },
  widget: { sort: 'widgetSort', rank: 'widgetManualOrder', flag: 'showOnWidget' },
} as const;

export type Surface = keyof typeof SURFACES;
