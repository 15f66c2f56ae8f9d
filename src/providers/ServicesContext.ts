import { createContext, use, type ComponentType } from 'react';

import type { CalendarDate } from '@/core/calendar';
import type { SharingService } from '@/core/sharing';
import type { SpareStorage } from '@/core/storage';

export interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  /** The latest selectable date. */
  today: CalendarDate;
  onChange: (value: CalendarDate | null) => void;
  onError: () => void;
}

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  openStorage: () => Promise<SpareStorage>;
  sharing: SharingService;
  DateInput: ComponentType<DateInputProps>;
  referenceFiles: unknown;
  appVersion: string;
  generateId: () => string;
  playHaptic: () => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
