/** Help and About, in English. */
export const helpStrings = {
  help: {
    title: 'Help & Contact',
    topics: [
      [
        'Distance and time',
        'Distances are straight lines. A row’s travel time adds an allowance for detours and uses the speed set for the travel mode, so it ignores traffic.',
      ],
      [
        'Will I be on time?',
        'Choose a destination on its page or under the speedometer. Its card forecasts at your pace, or as on your earlier trips there. The button in its corner sets a time to arrive by. When it says that it will be close, it could go either way. With your car as the destination, this is a parking meter.',
      ],
      [
        'Will I get there before refuelling?',
        'Set the range from your gauge, on the card or under the speedometer. It counts down as you drive, and marks places that are tight or out of range. After a long time in another app, check it against the gauge and confirm it.',
      ],
      [
        'Arrows',
        'The letters give the direction from true north. The arrow is relative to the way you face: your course from jogging pace up, otherwise the phone’s compass. A phone with no compass follows a steady course at walking pace too, and shows north up when you stand still.',
      ],
      [
        'Why does it show --?',
        'The app shows -- rather than a number it cannot trust: in a tunnel, before the first fix, or when the phone does not know its speed. Dimmed figures come from an old or approximate position. ≥ before a distance means that the app was in the background for part of the way.',
      ],
      [
        'Adding a place from a link',
        'Paste coordinates, a Google, Apple or OpenStreetMap link, or a full plus code into either coordinate field. For a short link, open it and copy the coordinates.',
      ],
      [
        'Finding your car',
        'Tap Park here as you leave the car, and Find car on the way back. In a garage the app offers your last position and says how old it is. A note such as the level shows on the car’s row.',
      ],
      [
        'The widget',
        'Press and hold your home screen to add it. It uses the position from when the app was last open, and shows that time.',
      ],
      [
        'Your data, and a new phone',
        'Places stay on this device and are not backed up. Removing the app deletes them. To move them, export a GPX file in Settings, send it to the new phone, and import it there. Import also takes waypoints and geocaches from other programs.',
      ],
      [
        'While driving',
        'Set the app up before you leave. Your vehicle’s speedometer, its fuel gauge and the road signs come first.',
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
      'There is no account, and no server of ours. Places, settings, your last position and the timings of recent arrivals stay on this device. An address that you search for goes to the phone’s geocoder (Apple or Google), the map asks its provider for tiles, and Navigate passes the place to your navigation app. Share and Export pass places to the app that you pick.',
    licences: 'Third-party licences',
  },
};
