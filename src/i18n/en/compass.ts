/** The compass, in English. */
export const compassStrings = {
  compass: {
    title: 'Compass',
    missing: 'Compass not available on this device',
    missingHint: 'North is up. Once you move, the needle follows your course.',
    calibrate: 'Calibrate the compass: move the phone in a figure of eight.',
    flat: 'Hold the phone flat.',
    magnetic: 'Hold the phone flat. This is magnetic north.',
    course: 'Following your course.',
    north: 'North',
  },
};
