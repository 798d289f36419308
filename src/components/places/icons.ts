/** The icon of each category and travel mode. */
import type { Category } from '@/types/place';
import type { TravelMode } from '@/types/settings';

import type { IconName } from '../ui/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  car: 'car-outline',
  fishing: 'fish-outline',
  hunting: 'paw-outline',
  golf: 'golf-outline',
  cache: 'cube-outline',
  other: 'star-outline',
};

export const MODE_ICONS: Record<TravelMode, IconName> = {
  car: 'car-outline',
  bike: 'bicycle-outline',
  hike: 'trail-sign-outline',
  walk: 'walk-outline',
};
