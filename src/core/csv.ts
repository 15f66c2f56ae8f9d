import { unparse } from 'papaparse';

import type { CalendarDate } from '@/core/calendar';
import { getSchedule } from '@/core/schedule';
import type { CsvFile } from '@/core/sharing';
import type { Spare } from '@/core/spare';
import { escapeSpreadsheetText } from '@/core/spreadsheetText';
import { getStockStatus } from '@/core/stock';

type CellReader = (spare: Spare, today: CalendarDate) => string | number | boolean | null;

/** Column names and order are a published format: see docs/using.md. */
const COLUMNS: Record<string, CellReader> = {
  name: (spare) => escapeSpreadsheetText(spare.name),
  category: (spare) => spare.category,
  size_part: (spare) => escapeSpreadsheetText(spare.sizePart),
  location: (spare) => escapeSpreadsheetText(spare.location),
  quantity: (spare) => spare.quantity,
  reorder_level: (spare) => spare.reorderLevel,
  low_flag: (spare) => (getStockStatus(spare) === 'OK' ? null : getStockStatus(spare)),
  interval_months: (spare) => spare.intervalMonths,
  last_replaced: (spare) => spare.lastReplaced,
  next_due: (spare, today) => getSchedule(spare, today).nextDue,
  archived: (spare) => spare.archived,
  notes: (spare) => escapeSpreadsheetText(spare.specNotes),
};

// Without it, Excel decodes the file in the system code page and corrupts accents.
const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';

export function buildCsvFile(sparesByName: readonly Spare[], today: CalendarDate): CsvFile {
  const cellReaders = Object.values(COLUMNS);
  const rows = sparesByName.map((spare) => cellReaders.map((readCell) => readCell(spare, today)));
  const table = unparse([Object.keys(COLUMNS), ...rows], { newline: CRLF });
  return { fileName: `spares-${today}.csv`, content: BYTE_ORDER_MARK + table + CRLF };
}
