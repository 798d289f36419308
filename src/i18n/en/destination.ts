/** The destination card, in English. */
export const destinationStrings = {
  destination: {
    choose: 'Choose a destination',
    change: 'Changes the destination',
    none: 'No destination',
  },
};
