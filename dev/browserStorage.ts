import type { SpareStorage } from '@/core/storage';
import { openSqlStorage } from '@/repositories/sqlStorage';
import { openConnection } from '@/services/device';

const LOCK_NOTICE_DELAY_MS = 1000;

/** Only one page at a time can open the browser's database, so each holds a lock until it closes. */
function acquireDatabaseLock(): Promise<void> {
  const notice = document.getElementById('waiting');
  const timer = setTimeout(() => notice?.removeAttribute('hidden'), LOCK_NOTICE_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request('sparekeep-database', () => {
      clearTimeout(timer);
      notice?.remove();
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

const databaseLock = acquireDatabaseLock();

export async function openBrowserStorage(): Promise<SpareStorage> {
  await databaseLock;
  const connection = await openConnection();
  const storage = await openSqlStorage(connection);
  // End-to-end tests and the benchmark insert their records through this.
  Object.assign(window, { preview: { connection, storage } });
  return storage;
}
