import type { Spare } from '@/core/spare';
import type { BindValue, SqlConnection } from '@/db/connection';

type SpareRow = Omit<Spare, 'archived' | 'isSample'> & { archived: number; isSample: number };
type DataField = Exclude<keyof Spare, 'id'>;

const COLUMN_BY_FIELD: Record<DataField, string> = {
  name: 'name',
  category: 'category',
  sizePart: 'size_part',
  specNotes: 'spec_notes',
  location: 'location',
  quantity: 'quantity',
  reorderLevel: 'reorder_level',
  intervalMonths: 'interval_months',
  lastReplaced: 'last_replaced',
  archived: 'archived',
  isSample: 'is_sample',
  referenceId: 'reference_id',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
};
const FIELDS = Object.keys(COLUMN_BY_FIELD) as DataField[];
const COLUMNS = Object.values(COLUMN_BY_FIELD).join(', ');
const JSON_PROPERTIES = FIELDS.map((field) => `'${field}', ${COLUMN_BY_FIELD[field]}`).join(', ');
const PLACEHOLDERS = FIELDS.map(() => '?').join(', ');

/** Returns the values of `COLUMNS`, followed by `id`. */
function listBindValues(spare: Spare): BindValue[] {
  const row: SpareRow = {
    ...spare,
    archived: Number(spare.archived),
    isSample: Number(spare.isSample),
  };
  return [...FIELDS.map((field) => row[field]), row.id];
}

export async function selectSpares(connection: SqlConnection): Promise<Spare[]> {
  // One JSON string crosses from SQLite to JavaScript faster than a value per column per row.
  const sql = `SELECT json_group_array(json_object('id', id, ${JSON_PROPERTIES})) AS json FROM spares`;
  const results = await connection.getAllAsync<{ json: string }>(sql, []);
  const rows = results.flatMap(({ json }) => JSON.parse(json) as SpareRow[]);
  return rows.map((row) => ({
    ...row,
    archived: row.archived === 1,
    isSample: row.isSample === 1,
  }));
}

export async function insertSpare(connection: SqlConnection, spare: Spare): Promise<void> {
  const sql = `INSERT INTO spares (${COLUMNS}, id) VALUES (${PLACEHOLDERS}, ?)`;
  await connection.runAsync(sql, listBindValues(spare));
}

export async function updateSpare(connection: SqlConnection, spare: Spare): Promise<void> {
  const sql = `UPDATE spares SET (${COLUMNS}) = (${PLACEHOLDERS}) WHERE id = ?`;
  await connection.runAsync(sql, listBindValues(spare));
}

export async function deleteSpare(connection: SqlConnection, spareId: string): Promise<void> {
  await connection.runAsync('DELETE FROM spares WHERE id = ?', [spareId]);
}
