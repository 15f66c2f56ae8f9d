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
const ALIASED_COLUMNS = FIELDS.map((field) => `${COLUMN_BY_FIELD[field]} AS ${field}`).join(', ');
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
  const sql = `SELECT id, ${ALIASED_COLUMNS} FROM spares`;
  const rows = await connection.getAllAsync<SpareRow>(sql, []);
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
