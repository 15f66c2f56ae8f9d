import { randomUUID } from 'node:crypto';

import { openSqlStorage } from '@/repositories/sqlStorage';
import { loadStores } from '@/state/stores';

import { openNodeConnection } from './nodeConnection';
import { buildFields } from './spares';

/** Passing the connection of earlier stores simulates a restart. */
export async function openTestStores(connection = openNodeConnection()) {
  const storage = await openSqlStorage(connection);
  const stores = await loadStores(storage, randomUUID);
  return { ...stores, connection, storage, listSpares: () => stores.spareStore.getState().spares };
}

export async function openStoresWithSpare(fieldOverrides = {}) {
  const stores = await openTestStores();
  const { id } = await stores.commands.addSpare(buildFields(fieldOverrides), null);
  return { ...stores, id, getSpare: () => stores.listSpares().find((spare) => spare.id === id) };
}
