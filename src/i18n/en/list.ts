/** The list and the car, in English. */
export const listStrings = {
  list: {
    title: 'Places',
    add: 'Add place',
    mode: 'Travel mode',
    emptyTitle: 'No places yet',
    emptyHint: 'Add a place, or park here, to see how far it is and which way it lies.',
    hiddenTitle: 'All places are hidden',
    hiddenHint: 'Choose which places appear on this screen.',
    northUp: 'Arrows: north is up',
    road: 'road',
    onFoot: 'on foot',
    arriving: (clock: string): string => `arriving ${clock}`,
    oldPosition: 'from an old position',
    noDistance: 'distance unknown',
  },
  car: {
    name: 'Parked car',
    earlierPrefix: 'Earlier: ',
    park: 'Park here',
    parkAgain: 'Park here',
    find: 'Find car',
    parked: (age: string | null): string => (age ? `Parked ${age} ago` : 'Just parked'),
    replaceTitle: 'Replace saved parking spot?',
    replace: 'Replace',
    doubtTitle: 'Save this parking spot?',
  },
};
