import type { Database } from '../database/schema';
import { createRequiredContext } from '../services/createRequiredContext';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
