import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/App';
import type { Services } from '@/providers/ServicesContext';
import { openSqlStorage } from '@/repositories/sqlStorage';
import { appVersion, generateId, openConnection, playHaptic } from '@/services/device';
import { NativeDateInput } from '@/services/NativeDateInput';
import { referenceFiles } from '@/services/referenceFiles';
import { systemSharing } from '@/services/systemSharing';

export const phoneServices: Services = {
  openStorage: async () => openSqlStorage(await openConnection()),
  sharing: systemSharing,
  DateInput: NativeDateInput,
  referenceFiles,
  appVersion,
  generateId,
  playHaptic,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={phoneServices} />);
