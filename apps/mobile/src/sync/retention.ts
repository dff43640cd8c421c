import { milliseconds } from 'date-fns/milliseconds';

/** How long a tombstone row, or another installation's unchanged file, is kept. */
export const RETENTION_MS = milliseconds({ days: 30 });
