import axios from 'axios';
import { z } from 'zod';

import type { UploadPart } from '../services/types';
import { ApiError, classifyRequestError } from './ApiError';
import type { components, paths } from './generated/schema';

type Schemas = components['schemas'];

/** React Native's FormData accepts an `UploadPart`, but the DOM's type, which tests use, does not. */
interface UploadForm {
  append(name: string, value: string | UploadPart): void;
}

const JSON_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 60_000;

const transcribeSchema = z.object({ text: z.string() }) satisfies z.ZodType<
  Schemas['TranscribeResponse']
>;
// Only the outline is checked here. An invalid field is dropped by the domain, not refused.
const structureSchema = z.looseObject({ dishes: z.array(z.unknown()) });
const summarySchema = z.object({ summary: z.string().min(1) }) satisfies z.ZodType<
  Schemas['SummaryResponse']
>;
const advisorSchema = z.object({
  answer: z.string().min(1),
  citedRestaurantIds: z.array(z.string()),
}) satisfies z.ZodType<Schemas['AdvisorResponse']>;

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every method rejects with an `ApiError`. Requests carry no cookie and no identifier. */
export function createApiClient(baseUrl: string) {
  // No default Content-Type is set, because a JSON default would serialize FormData as JSON.
  const http = axios.create({ baseURL: baseUrl, withCredentials: false });

  async function postRequest<Result>(
    path: keyof paths,
    body: unknown,
    responseSchema: z.ZodType<Result>,
    signal: AbortSignal | undefined,
  ): Promise<Result> {
    // axios's own `timeout` limits only idle time on iOS, so a timer limits the whole call.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutMs = body instanceof FormData ? UPLOAD_TIMEOUT_MS : JSON_TIMEOUT_MS;
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }

    let responseBody: unknown;
    try {
      responseBody = (await http.post(path, body, { signal: controller.signal })).data;
    } catch (error) {
      const hasTimedOut = controller.signal.aborted && !signal?.aborted;
      throw new ApiError(hasTimedOut ? { kind: 'timeout' } : classifyRequestError(error));
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }

    const result = responseSchema.safeParse(responseBody);
    if (!result.success) {
      throw new ApiError({ kind: 'invalidResponse' });
    }
    return result.data;
  }

  return {
    transcribeAudio(audio: UploadPart, vocabulary: readonly string[], signal?: AbortSignal) {
      const form: UploadForm = new FormData();
      vocabulary.forEach((name) => form.append('vocabulary', name));
      form.append('audio', audio);
      return postRequest('/transcribe', form, transcribeSchema, signal);
    },
    structureTranscript(request: Schemas['StructureRequest'], signal?: AbortSignal) {
      return postRequest('/structure', request, structureSchema, signal);
    },
    generateSummary(request: Schemas['SummaryRequest'], signal?: AbortSignal) {
      return postRequest('/summary', request, summarySchema, signal);
    },
    askAdvisor(request: Schemas['AdvisorRequest'], signal?: AbortSignal) {
      return postRequest('/advisor', request, advisorSchema, signal);
    },
  };
}
