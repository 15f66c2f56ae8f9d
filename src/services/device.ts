import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/connection';

/** app.json has no `version`, so Expo takes it from package.json. */
export const appVersion: string = Constants.expoConfig?.version ?? '';

export function openConnection(): Promise<SqlConnection> {
  // Android otherwise returns a cached handle, which garbage collection can close.
  return openDatabaseAsync('sparekeep.db', { useNewConnection: true });
}

export function generateId(): string {
  return randomUUID();
}

export function playHaptic(): void {
  // Rejects on a device with no vibration motor, which must not affect the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
