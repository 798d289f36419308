/** The map, in English. */
export const mapStrings = {
  map: {
    title: 'Map',
    hint: 'Press and hold to add a place.',
    you: 'Your position',
    plain: 'Pins only, north up',
    cluster: (name: string, more: number): string => `${name} and ${more} more`,
    zoomIn: 'Zoom in',
    zoomOut: 'Show all',
  },
};
