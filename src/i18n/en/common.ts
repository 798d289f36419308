/** Words that every screen shares, in English. */
import type { TimeWords } from '@/types/words';

const time: TimeWords = {
  underMinute: '< 1 min',
  seconds: (count) => `${count} s`,
  minutes: (count) => `${count} min`,
  hours: (count) => `${count} h`,
  days: (count) => `${count} days`,
  hoursMinutes: (hours, minutes) => `${hours} h ${minutes} min`,
  twelveHour: (clock, isAfternoon) => `${clock} ${isAfternoon ? 'PM' : 'AM'}`,
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  locale: 'en',
};

const points = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const SPOKEN: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

export const commonStrings = {
  code: 'en',
  appName: 'Distance Direction Finder',
  time,
  points,
  spokenDirection: (label: string): string =>
    points.includes(label) ? [...label].map((letter) => SPOKEN[letter]).join('-') : label,
  here: 'Here',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    ok: 'OK',
    retry: 'Retry',
    save: 'Save',
    set: 'Set',
    loading: 'Loading',
    toList: 'Back to places',
    simulated: 'Simulated drive with sample places. Nothing is saved.',
  },
  modes: { car: 'Car', bike: 'Bike', hike: 'Hike', walk: 'Walk' },
  orders: { nearest: 'Nearest first', alpha: 'Alphabetical', visits: 'Most visited', manual: 'Manual order' },
  units: { km: 'Kilometres', mi: 'Miles' },
  spokenSpeedUnits: { km: 'kilometres per hour', mi: 'miles per hour' },
  categories: {
    home: 'Home',
    work: 'Work',
    car: 'Car',
    fishing: 'Fishing',
    hunting: 'Hunting',
    golf: 'Golf',
    cache: 'Cache',
    other: 'Other',
  },
  storage: {
    slow: 'Your saved data is slow to load. Anything you add now is kept.',
    unreadable: 'Your saved data could not be read. It is untouched, and anything you add now is kept.',
    newer: 'Your data was saved by a newer version. Update the app to see it. Anything you add now is kept.',
    unwritten: 'Your latest changes could not be saved yet. Free some storage space; the app keeps trying.',
    damaged:
      'Some saved data was damaged or lost. All that could be read is here, and the rest is set aside.',
    keepDamaged: 'Keep it',
    eraseDamaged: 'Erase damaged data',
    eraseTitle: 'Erase the damaged data?',
    eraseBody: 'This is text that the app could not read. Your places and settings stay.',
    erase: 'Erase',
    fullTitle: 'No room for this',
    full: 'The app holds up to 2,000 places or 1.8 MB of text. Delete a place, then try again.',
  },
  trouble: {
    missingTitle: 'Page not found',
    missingHint: 'This link leads nowhere in the app.',
    crashTitle: 'Something went wrong',
    crashHint: 'Your saved places are not affected.',
  },
};
