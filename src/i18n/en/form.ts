/** Add and Edit place, in English. */
export const formStrings = {
  form: {
    editTitle: 'Edit place',
    how: 'How to give the position',
    tabs: { address: 'Address', coords: 'Coordinates', current: 'Current position' },
    address: 'Address',
    search: 'Search',
    searching: 'Searching…',
    matches: 'Matches',
    noMatches: 'No matches; try a fuller address',
    failures: {
      offline: 'Address search needs a connection',
      permission: 'Android only searches addresses for apps that have location permission.',
      unsupported: 'Address search works in the phone app. Use coordinates or your current position here.',
    },
    allow: 'Allow',
    typeAddress: 'Type an address to search for.',
    pickAddress: 'Search for the address, then pick a match.',
    takeFix: 'Use my position',
    needFix: 'Take your position first.',
    axes: { lat: 'Latitude', lon: 'Longitude' },
    coordinatesHint:
      'Decimal degrees, or degrees, minutes and seconds. A whole pair, a map link or a plus code can be pasted into either field.',
    problems: {
      missing: (axis: string): string => `${axis} is missing.`,
      unreadable: (): string => 'This is not a coordinate. Try 48.8584 or 48°51\'30"N.',
      range: (axis: string, limit: number): string => `${axis} must be between −${limit} and ${limit}.`,
      sixty: (): string => 'Minutes and seconds must be under 60.',
      signClash: (): string => 'The sign and the letter disagree. Keep just one of them.',
      wrongAxis: (): string => 'Latitude takes N or S, and longitude takes E or W.',
      ambiguous: (): string => 'This can be read in more than one way. Put each half in its own field.',
      tooLong: (): string => 'This text is too long. Paste just the coordinates or the link.',
      swapped: (): string =>
        'Latitude must be between −90 and 90. The two may be swapped: latitude goes first.',
      lonFirst: (): string => 'This format may put the longitude first. Put each half in its own field.',
      dash: (): string =>
        'A dash here may be a minus or a separator. Remove it, or join it to its number: 48.85, -2.29.',
      secondsOrDecimals: (): string =>
        'The last digits may be decimals that lost their point. Write 51.030 for decimal minutes, or 51\'30" for seconds.',
      secondsOrSouth: (): string => 'The last S may be a unit or south. Use symbols, as in 33°55\'12"S.',
      pairOrMinutes: (): string =>
        "This may be a whole pair, or degrees and minutes. Put a comma between a pair, or write minutes as 52°13.4'.",
      foreignLetter: (): string =>
        'This names a direction in another way, such as O or V, whose meaning depends on the language. Use N, S, E and W.',
      several: (): string => 'This holds more than one position. Keep just one.',
      link: (): string => 'No position can be read from this link. Open it and copy the coordinates.',
      shortLink: (): string => 'A short link does not show its position. Open it and copy the coordinates.',
      shortPlusCode: (): string =>
        'A short plus code needs its first four characters. Use the full code, such as 8FW4V75V+9R.',
      badPlusCode: (): string => 'This is not a valid plus code. Check it for a wrong character.',
      grid: (): string => 'UTM and other grid references are not read. Use latitude and longitude.',
      twoPositions: (): string =>
        'This field holds a whole pair. Clear the other field, or keep one half here.',
    },
    remarks: {
      centre: 'This is only the centre of a map view or an area, not a pin.',
      minutes: 'Two numbers in one field were read as degrees and minutes.',
      decimalComma: 'The comma was read as a decimal point.',
    },
    name: 'Name',
    nameMissing: 'Give the place a name.',
    tooLong: (count: number, limit: number): string => `This has ${count} characters; the limit is ${limit}.`,
    note: 'Note (optional)',
    category: 'Icon',
    showOnMain: 'Show on main',
    showOnWidget: 'Show on widget',
    delete: 'Delete',
    deleteTitle: (name: string): string => `Delete “${name}”?`,
    deleteBody: 'This cannot be undone.',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
};
