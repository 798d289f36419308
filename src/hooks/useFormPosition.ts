/** The form's one position. The coordinate fields always spell it, whichever tab it came from. */
import { useMemo, useState } from 'react';

import type { Axis, CoordinateRemark } from '@/types/coordinates';
import type { Place, PlaceLocation } from '@/types/place';
import type { Point } from '@/types/position';
import { formatDegreesBriefly, isSamePoint } from '@/utils/format/coordinates';
import { type ParsedCoordinates, parseCoordinates, parsePosition } from '@/utils/geo/parseCoordinates';

type Texts = Record<Axis, string>;

/** The place being edited, or the coordinates of a link or of a long press on the map. */
export interface FormStart {
  place?: Place;
  linked?: Texts;
}

export interface FormPosition {
  location: PlaceLocation;
  remark?: CoordinateRemark;
  /** The label of the link that gave it. */
  name?: string;
  /** How good the fix was, and what was wrong with it. */
  accuracy?: string;
  warning?: string;
}

export interface FormPositionState {
  texts: Texts;
  issues: ParsedCoordinates['issues'];
  /** Null while the fields give none. */
  position: FormPosition | null;
  /** The user has changed the fields or given another position. */
  isMoved: boolean;
  setText: (axis: Axis, text: string) => void;
  setPosition: (position: FormPosition) => void;
  /** Takes a text that holds a whole position, and says whether it did. */
  fillBothFields: (text: string) => boolean;
}

function textsOf({ lat, lon }: Point): Texts {
  return { lat: formatDegreesBriefly(lat), lon: formatDegreesBriefly(lon) };
}

function startOf({ place, linked = { lat: '', lon: '' } }: FormStart): {
  texts: Texts;
  given: FormPosition | null;
} {
  if (place) {
    const { lat, lon, source, address } = place;
    return { texts: textsOf(place), given: { location: { lat, lon, source, address } } };
  }
  const { point, remark } = parseCoordinates(linked.lat, linked.lon);
  return { texts: linked, given: point && { location: { ...point, source: 'map', address: null }, remark } };
}

/** The fields round to six decimals. While they spell a position that was given, that one stays, exact. */
function matching(given: (FormPosition | null)[], point: Point): FormPosition | null {
  return given.find((each) => each && isSamePoint(each.location, point)) ?? null;
}

export function useFormPosition(start: FormStart): FormPositionState {
  const [first] = useState(() => startOf(start));
  const [{ texts, given }, setState] = useState(first);
  const { point, issues, remark, name } = useMemo(() => parseCoordinates(texts.lat, texts.lon), [texts]);

  const position: FormPosition | null =
    point &&
    (matching([given, first.given], point) ?? {
      location: { ...point, source: 'coords', address: null },
      remark,
      name,
    });

  function setPosition(next: FormPosition): void {
    setState({ texts: textsOf(next.location), given: next });
  }

  function fillBothFields(text: string): boolean {
    const found = parsePosition(text);
    if (!found) return false;
    const { point: pasted, ...about } = found;
    setPosition(
      matching([first.given], pasted) ?? {
        location: { ...pasted, source: 'coords', address: null },
        ...about,
      },
    );
    return true;
  }

  return {
    texts,
    issues,
    position,
    isMoved: position
      ? position !== first.given
      : texts.lat !== first.texts.lat || texts.lon !== first.texts.lon,
    setText: (axis, text) =>
      setState((current) => ({ ...current, texts: { ...current.texts, [axis]: text } })),
    setPosition,
    fillBothFields,
  };
}
