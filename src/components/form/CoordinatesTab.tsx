/** Takes a position as typed or pasted coordinates. */
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { formatDegreesBriefly } from '@/utils/format/coordinates';
import { type Axis, AXIS_LIMIT } from '@/utils/geo/parseAngle';
import { parsePair } from '@/utils/geo/parseCoordinates';

import { Field } from '../ui/Field';
import { Label } from '../ui/Label';
import type { FormPartProps } from './types';

/** iOS's number pads have no minus sign, and Android's have no N, S, E or W. */
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** A keystroke adds or removes one character; anything more is a paste. */
function isKeystroke(before: string, after: string): boolean {
  const [shorter, longer] = before.length < after.length ? [before, after] : [after, before];
  let same = 0;
  while (same < shorter.length && shorter[same] === longer[same]) same += 1;
  return shorter.slice(same) === longer.slice(same + 1);
}

export function CoordinatesTab({
  form: { draft, change, coordinates },
  hasTried,
}: FormPartProps): ReactElement {
  const { form } = useStrings();
  const [typingIn, setTypingIn] = useState<Axis | null>(null);

  function spread(text: string): boolean {
    const pair = parsePair(text);
    if (pair) change({ lat: formatDegreesBriefly(pair.lat), lon: formatDegreesBriefly(pair.lon) });
    return pair !== null;
  }

  function errorAt(field: Axis): string | null {
    const issue = coordinates.issues[field];
    const isEarly = typingIn === field || issue?.problem === 'missing';
    if (!issue || (isEarly && !hasTried)) return null;
    return form.problems[issue.problem](form.axes[issue.axis], AXIS_LIMIT[issue.axis]);
  }

  return (
    <>
      {(['lat', 'lon'] as const).map((axis) => (
        <Field
          key={axis}
          label={form.axes[axis]}
          testID={`input-${axis}`}
          value={draft[axis]}
          error={errorAt(axis)}
          // A pair that is being typed is not whole until the field is left.
          onChangeText={(text) =>
            (!isKeystroke(draft[axis], text) && spread(text)) || change({ [axis]: text })
          }
          onFocus={() => setTypingIn(axis)}
          onBlur={() => {
            setTypingIn(null);
            if (coordinates.point) spread(draft[axis]);
          }}
          keyboardType={KEYBOARD}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      ))}
      <Label size="xs" tone="second">
        {form.coordinatesHint}
      </Label>
    </>
  );
}
