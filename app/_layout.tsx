import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StoresProvider } from '@/providers/StoresProvider';
import { DialogHost } from '@/ui/shell/DialogHost';
import { NavigationTheme } from '@/ui/shell/NavigationTheme';
import { RootStack } from '@/ui/shell/RootStack';
import { OpenFailureScreen, OpeningScreen } from '@/ui/shell/StatusScreens';

export { RenderFailureScreen as ErrorBoundary } from '@/ui/shell/StatusScreens';

// Puts the tabs under any deep link, so that Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <NavigationTheme>
        <StoresProvider LoadingComponent={OpeningScreen} FailureComponent={OpenFailureScreen}>
          <RootStack />
          <DialogHost />
        </StoresProvider>
      </NavigationTheme>
    </GestureHandlerRootView>
  );
}
