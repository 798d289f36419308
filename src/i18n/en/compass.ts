/** The compass, in English. */
export const compassStrings = {
  compass: {
    title: 'Compass',
    missing: 'Compass not available on this device',
    failed: 'The compass has stopped. Move away from magnets and metal.',
    unknownRotation: 'Rotate the screen once, so that the compass knows which way up it is.',
    needsLocation: 'The compass cannot show direction without location.',
    northUp:
      'North is up, whichever way you face. Walk straight for a few seconds, and the needle follows your course.',
    calibrate: 'Calibrate the compass: move the phone in a figure of eight.',
    flat: 'Hold the phone flat.',
    magnetic: 'Hold the phone flat. This is magnetic north.',
    course: 'Following your course.',
    north: 'North',
  },
};
