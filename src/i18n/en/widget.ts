/** The widget, in English. */
export const widgetStrings = {
  widget: {
    empty: 'Add a place in the app to see it here.',
    noneChosen: 'Choose places for the widget in Display settings.',
    asOf: (when: string): string => `As of ${when}`,
    noPosition: 'No position',
  },
};
