import type { Place } from '@/types/place';
import type { Point } from '@/types/position';

/** What both kinds of map take. Without `actions` a map is a still picture. */
export interface MapProps {
  places: readonly Place[];
  actions?: {
    onOpen: (place: Place) => void;
    onLongPress: (point: Point) => void;
  };
}
