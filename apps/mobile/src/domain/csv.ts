import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern does not match a cell of several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

const CSV_COLUMNS = [
  'restaurant',
  'kind',
  'closed',
  'visit_date',
  'mode',
  'rating',
  'for_whom',
  'worked',
  'skip',
  'notes',
  'dish',
  'verdict',
  'dish_rating',
] as const;

export type CsvRow = Record<(typeof CSV_COLUMNS)[number], string | number | null>;

export function buildCsv(rows: CsvRow[]): string {
  const table = { fields: [...CSV_COLUMNS], data: rows };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_START });
}
