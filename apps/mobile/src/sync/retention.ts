import { milliseconds } from 'date-fns';

/** How long a tombstone row, or another installation's unchanged file, is kept. */
export const RETENTION_MS = milliseconds({ days: 30 });
