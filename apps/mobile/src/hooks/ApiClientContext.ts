import type { ApiClient } from '../api/createApiClient';
import { createRequiredContext } from '../services/createRequiredContext';

export const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');
