/** Importing and exporting places, in English. */
import type { ImportProblem, Remark } from '@/types/gpx';

const some = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

function lines(routes: number, tracks: number): string {
  const one = (count: number, noun: string): string => (count === 1 ? `a ${noun}` : some(count, noun));
  return [routes > 0 && one(routes, 'route'), tracks > 0 && one(tracks, 'track')]
    .filter(Boolean)
    .join(' and ');
}

const remarks: Record<Remark, (count: number) => string> = {
  alreadySaved: (count) => `${some(count, 'place')} skipped as already saved`,
  repeated: (count) => `${some(count, 'duplicate')} in the file skipped`,
  noPosition: (count) => `${some(count, 'waypoint')} left out for having no position (blank, or 0, 0)`,
  badPosition: (count) => `${some(count, 'waypoint')} left out for an invalid latitude or longitude`,
  nameShortened: (count) =>
    `${some(count, 'name')} shortened to 40 characters, with the full name in the note`,
  noteShortened: (count) => `${some(count, 'note')} shortened to 200 characters`,
  detailsLost: (count) => `${some(count, 'place')} with damaged details, which take their defaults`,
  secondCar: (count) => `${some(count, 'car spot')} added as an ordinary place, since you have one already`,
};

function problem(cause: ImportProblem): string {
  switch (cause.kind) {
    case 'tooLarge':
      return 'The file is over 25 MB. Export the waypoints without their tracks, or in parts.';
    case 'empty':
      return 'The file is empty.';
    case 'zip':
      return 'This is a compressed file (zip, KMZ or gzip), not GPX. Unpack it and choose the GPX file inside.';
    case 'kml':
      return 'This is a KML file, not GPX. Export the places as GPX.';
    case 'notGpx':
      return 'This is not a GPX file.';
    case 'cutShort':
      return 'The file is cut short. Download or export it again.';
    case 'malformed':
      return `The file is damaged: its tags do not match at line ${cause.line}. Export it again.`;
    case 'unknownEncoding':
      return `The file’s encoding, ${cause.encoding}, cannot be read. Save it as UTF-8.`;
    case 'wrongEncoding':
      return `The file’s text is not valid in its encoding, ${cause.encoding}. Export it again as UTF-8.`;
    case 'tooManyPlaces':
      return `The file has more new places than there is room for. The app holds 2,000, and has room for ${cause.room.toLocaleString('en')} more.`;
    case 'tooMuchText':
      return 'There is no room for these places: the app holds 1.8 MB of text. Delete some places, or import fewer.';
    case 'unreadable':
      return 'The file could not be opened. If it is in the cloud, download it first.';
  }
}

export const transferStrings = {
  transfer: {
    title: 'Places',
    import: 'Import a GPX file',
    export: 'Export as GPX',
    reading: 'Reading the file',
    previewTitle: (count: number): string => (count > 0 ? `Add ${some(count, 'place')}?` : 'Nothing to add'),
    add: 'Add',
    toAdd: (count: number): string => `${some(count, 'place')} to add`,
    remarks,
    names: (names: string[], hasMore: boolean): string => names.join(' · ') + (hasMore ? '\u00a0…' : ''),
    linesLeftOut: (routes: number, tracks: number): string =>
      `The file also holds ${lines(routes, tracks)}, which will be left out.`,
    noWaypoints: (routes: number, tracks: number): string =>
      `The file holds ${routes + tracks > 0 ? `${lines(routes, tracks)} and ` : ''}no waypoints.`,
    added: (count: number): string => `${some(count, 'place')} added`,
    undo: 'Undo',
    importFailed: 'Nothing was imported',
    problem,
    exportFailed: 'Nothing was exported',
    notLoaded: 'Your saved places have not been read yet. Try again once they are in the list.',
    noPlaces: 'There are no places to export yet.',
    notShared: 'The file could not be made or shared. Free some storage space, then try again.',
  },
};
