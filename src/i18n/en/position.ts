/** The state of the position, in English. */
export const positionStrings = {
  gps: {
    none: 'No location',
    waiting: 'Waiting for GPS',
    good: 'GPS',
    weak: 'Weak GPS',
    approximate: 'Approximate',
    lost: 'Signal lost',
    old: (age: string): string => `Position ${age} old`,
    hints: {
      waiting: 'No GPS fix yet. Give the phone a view of the sky.',
      approximate: 'Figures are approximate. Give the phone a view of the sky.',
      lost: 'No GPS signal. Give the phone a view of the sky.',
      old: 'Figures are from an old position. Give the phone a view of the sky.',
    },
  },
  access: {
    denied: 'Location permission is denied, so there are no distances.',
    off: 'Location is switched off on this device.',
    approximate: 'Precise location is off. Distances may be far out.',
    remedies: { denied: 'Location settings', off: 'Switch it on', approximate: 'Use precise location' },
    inBrowser: 'Allow location in this site’s settings in your browser.',
  },
  fix: {
    waiting: 'Waiting for GPS…',
    noneTitle: 'No position',
    none: 'There is no GPS fix yet. Move under open sky and try again.',
    poor: (accuracy: string): string => `This position is only accurate to ±${accuracy}.`,
    old: (age: string): string => `There is no GPS fix here. The last position is ${age} old.`,
    oldTitle: 'Use the last position?',
    useLast: (age: string): string => `Use the last position, ${age} old`,
    useOld: 'Use it',
    accuracy: (accuracy: string): string => `Accuracy ±${accuracy}`,
  },
};
