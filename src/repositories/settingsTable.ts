import type { SqlConnection } from '@/db/connection';

export async function selectSettings(connection: SqlConnection): Promise<Record<string, string>> {
  const sql = 'SELECT key, value FROM settings';
  const rows = await connection.getAllAsync<{ key: string; value: string }>(sql, []);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export async function upsertSettings(
  connection: SqlConnection,
  settings: Record<string, string>,
): Promise<void> {
  for (const [key, value] of Object.entries(settings)) {
    await connection.runAsync('REPLACE INTO settings (key, value) VALUES (?, ?)', [key, value]);
  }
}
