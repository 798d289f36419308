/** The widget, in English. */
export const widgetStrings = {
  widget: {
    empty: 'Add a place in the app to see it here.',
    asOf: (when: string): string => `As of ${when}`,
    noPosition: 'No position',
  },
};
