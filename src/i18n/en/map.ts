/** The map, in English. */
export const mapStrings = {
  map: {
    title: 'Map',
    hint: 'Press and hold to add a place.',
    you: 'Your position',
    plain: 'Pins only, north up',
    cluster: (name: string, more: number): string => `${name} and ${more} more`,
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showAll: 'Show all',
    showMe: 'Show my position',
    scale: (length: string): string => `Scale: ${length}`,
    emptyTitle: 'Nothing to show yet',
    emptyHint: 'Your places and your position appear here.',
  },
};
