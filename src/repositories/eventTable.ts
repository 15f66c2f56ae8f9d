import type { ReplacementEvent } from '@/core/replacement';
import type { SqlConnection } from '@/db/connection';

type EventRow = Omit<ReplacementEvent, 'stockDecremented'> & { stockDecremented: number };

export async function selectEvents(
  connection: SqlConnection,
  spareId: string,
): Promise<ReplacementEvent[]> {
  const rows = await connection.getAllAsync<EventRow>(
    `SELECT id, spare_id AS spareId, date, previous_date AS previousDate,
            stock_decremented AS stockDecremented, created_at AS createdAt
     FROM replacement_events WHERE spare_id = ? ORDER BY sequence DESC`,
    [spareId],
  );
  return rows.map((row) => ({ ...row, stockDecremented: row.stockDecremented === 1 }));
}

export async function insertEvent(
  connection: SqlConnection,
  event: ReplacementEvent,
): Promise<void> {
  const { id, spareId, date, previousDate, stockDecremented, createdAt } = event;
  await connection.runAsync(
    `INSERT INTO replacement_events
       (id, spare_id, date, previous_date, stock_decremented, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, spareId, date, previousDate, Number(stockDecremented), createdAt],
  );
}

export async function deleteEvent(connection: SqlConnection, eventId: string): Promise<void> {
  await connection.runAsync('DELETE FROM replacement_events WHERE id = ?', [eventId]);
}
