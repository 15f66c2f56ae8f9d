import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { Icon, type IconName } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { spacing, typography, usePalette } from '@/ui/theme';

const TAB_ICON_AREA_HEIGHT = 42;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: strings.tabs.dashboard, icon: 'view-dashboard-outline' },
  { name: 'library', title: strings.tabs.library, icon: 'package-variant-closed' },
  { name: 'reference', title: strings.tabs.reference, icon: 'book-open-page-variant-outline' },
  { name: 'export', title: strings.tabs.export, icon: 'cart-outline' },
];

export default function TabsLayout(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS does not scale tab labels. It enlarges them on a long press instead.
  const labelScale = Platform.OS === 'ios' ? 1 : fontScale;
  const tabBarHeight =
    TAB_ICON_AREA_HEIGHT + typography.tab.lineHeight * labelScale + insets.bottom;

  return (
    <Tabs
      screenOptions={{
        headerRight: () => <InfoButton />,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tab,
        tabBarStyle: { height: tabBarHeight },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? 'accent' : 'muted'} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

function InfoButton(): ReactNode {
  return (
    <IconButton
      label={strings.info.title}
      icon="information-outline"
      onPress={() => router.navigate('/info')}
      style={styles.infoButton}
    />
  );
}

const styles = StyleSheet.create({
  infoButton: { marginRight: spacing.xs },
});
