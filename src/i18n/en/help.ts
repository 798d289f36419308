/** Help and About, in English. */
export const helpStrings = {
  help: {
    title: 'Help & Contact',
    topics: [
      [
        'Distance and time',
        'Distances are straight lines. Travel time adds an allowance for detours and uses the speed set for the travel mode, so it ignores traffic.',
      ],
      [
        'Arrows',
        'The letters give the direction from true north. The arrow is relative to the way you face: your course when you move, the phone’s compass when you stand still.',
      ],
      [
        'Why does it show --?',
        'The app shows -- rather than a number it cannot trust: in a tunnel, before the first fix, or when the phone does not know its speed. Dimmed figures come from an old position.',
      ],
      [
        'Finding your car',
        'Tap Park here as you leave the car, and Find car on the way back. In a garage the app offers your last position and says how old it is.',
      ],
      [
        'The widget',
        'Press and hold your home screen to add it. It uses the position from when the app was last open, and shows that time.',
      ],
      ['Your data', 'Places stay on this device and are not backed up. Removing the app deletes them.'],
      [
        'While driving',
        'Set the app up before you leave. Your vehicle’s speedometer and the road signs come first.',
      ],
    ],
    online: 'Help on the web',
    contact: 'Contact',
    noContact: 'For questions, contact whoever gave you this app.',
  },
  about: {
    title: 'About',
    version: (version: string): string => `Version ${version}`,
    privacy: 'Privacy',
    privacyText:
      'There is no account, and no server of ours. Places, settings and your last position stay on this device. An address that you search for goes to the phone’s geocoder (Apple or Google), the map asks its provider for tiles, and Navigate passes the place to your navigation app.',
    licences: 'Third-party licences',
  },
};
