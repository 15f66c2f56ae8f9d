// Importing from the package root would bundle every icon font.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { usePalette, type ForegroundColor } from '@/ui/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ForegroundColor;
  size?: number;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ name, color = 'muted', size = 22 }: IconProps): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
