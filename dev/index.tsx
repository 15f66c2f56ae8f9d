import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { Services } from '@/providers/ServicesContext';
import { appVersion, generateId, playHaptic } from '@/services/device';
import { referenceFiles } from '@/services/referenceFiles';

import { interceptEditorBackButton } from './browserBackButton';
import { BrowserDateInput } from './BrowserDateInput';
import { browserSharing, SharedTextDialog } from './browserSharing';
import { openBrowserStorage } from './browserStorage';

const services: Services = {
  openStorage: openBrowserStorage,
  sharing: browserSharing,
  DateInput: BrowserDateInput,
  referenceFiles,
  appVersion,
  generateId,
  playHaptic,
};

interceptEditorBackButton();
registerRootComponent(() => (
  <>
    <App services={services} />
    <SharedTextDialog />
  </>
));
