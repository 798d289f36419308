/** The icon of each category and travel mode. */
import type { Category } from '@/types/place';
import type { TravelMode } from '@/types/settings';

import type { GlyphName } from '../ui/Glyph';

export const CATEGORY_ICONS: Record<Category, GlyphName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  car: 'car-outline',
  fishing: 'fish-outline',
  hunting: 'paw-outline',
  golf: 'golf-outline',
  cache: 'cube-outline',
  other: 'star-outline',
};

export const MODE_ICONS: Record<TravelMode, GlyphName> = {
  car: 'car-outline',
  bike: 'bicycle-outline',
  hike: 'trail-sign-outline',
  walk: 'walk-outline',
};
