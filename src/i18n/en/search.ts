/** Searching a list of places, in English. */
export const searchStrings = {
  search: {
    label: 'Search places',
    clear: 'Clear the search',
    noMatches: 'No matches',
    noMatchesHint: 'Try part of a name, a note or a category.',
    more: (count: number): string => `${count.toLocaleString('en')} more`,
  },
};
