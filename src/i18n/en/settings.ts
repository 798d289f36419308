/** Settings and Display settings, in English. */
export const settingsStrings = {
  settings: {
    title: 'Settings',
    unit: 'Unit',
    speeds: 'Speeds for travel time',
    speedRange: (min: string, max: string, unit: string): string =>
      `Enter a speed from ${min} to ${max} ${unit}.`,
    appearance: 'Theme',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'System', en: 'English', ja: '日本語' },
  },
  display: {
    title: 'Display settings',
    surfaces: { main: 'Main screen', widget: 'Widget' },
    order: 'Order',
    shown: 'Places to show',
    widgetHint: 'The widget shows the first 4 ticked places.',
    move: (name: string): string => `Move ${name}`,
    up: 'Move up',
    down: 'Move down',
    top: (name: string): string => `Move ${name} to the top`,
    page: (first: number, last: number, count: number): string => `${first}–${last} of ${count}`,
    earlier: 'Earlier places',
    later: 'Later places',
    more: (count: number): string => `${count.toLocaleString('en')} more ${count === 1 ? 'place' : 'places'}`,
    matches: (count: number): string => `${count.toLocaleString('en')} ${count === 1 ? 'match' : 'matches'}`,
    showMatches: 'Show these',
    hideMatches: 'Hide these',
    deleteMatches: 'Delete these',
    deleteTitle: (count: number): string =>
      `Delete ${count.toLocaleString('en')} ${count === 1 ? 'place' : 'places'}?`,
    deleteBody: (names: string): string => `${names}\n\nThis cannot be undone.`,
    delete: 'Delete',
  },
};
