import type { Category } from '@contract/catalog';

import type { IconName } from '@/components/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  coffee: 'cafe-outline',
  food: 'restaurant-outline',
  drinks: 'wine-outline',
  outdoors: 'trail-sign-outline',
  sport: 'tennisball-outline',
  culture: 'color-palette-outline',
  music: 'musical-notes-outline',
  games: 'dice-outline',
  learning: 'school-outline',
  wellness: 'leaf-outline',
  volunteering: 'hand-left-outline',
  date: 'heart-outline',
  other: 'shapes-outline',
};
