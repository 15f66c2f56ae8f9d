import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/components/Icon';
import { usePalette, type Tone } from '@/ui/theme';

export const ICON_TILE_SIZE = 40;

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  name,
  tone = 'accent',
  size = ICON_TILE_SIZE,
}: IconTileProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} color={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
