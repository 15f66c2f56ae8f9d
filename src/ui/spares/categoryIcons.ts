import type { Category } from '@/core/spare';
import type { IconName } from '@/ui/components/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  hvac_filter: 'air-filter',
  water_filter: 'water-outline',
  fridge_filter: 'fridge-outline',
  hood_filter: 'stove',
  bulb: 'lightbulb-outline',
  battery: 'battery-high',
  appliance_part: 'cog-outline',
  other: 'package-variant-closed',
};
