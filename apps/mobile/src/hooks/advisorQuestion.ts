import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { ApiError, type ApiFailure } from '../api/ApiError';
import { getAdvisorContext, insertAdvisorMessage } from '../database/advisor';
import { getToday } from '../domain/dates';
import { resolveCitations } from '../domain/reviewContext';
import { invalidateAdvisorMessages } from './advisorMessages';
import { useApiClient } from './ApiClientContext';
import { useDatabase } from './DatabaseContext';
import { useNotebookQuery } from './notebook';

export type QuestionFailure = ApiFailure['kind'] | 'storage';

export interface UnansweredQuestion {
  /** The id that the saved message will have. */
  id: string;
  question: string;
  /** Null while the request is pending. */
  failure: QuestionFailure | null;
}

interface QuestionRequest {
  id: string;
  question: string;
  signal: AbortSignal;
}

function classifyFailure(error: Error): QuestionFailure {
  return error instanceof ApiError ? error.failure.kind : 'storage';
}

/** The reviews that the next question would be sent with. */
export function useAdvisorContext() {
  return useNotebookQuery(['advisorContext'], getAdvisorContext);
}

/** Asks one question at a time. Unmounting cancels it, and a cancelled answer is not stored. */
export function useAdvisorQuestion() {
  const database = useDatabase();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const controllerRef = useRef<AbortController>(null);

  const { mutate, reset, variables, error, isSuccess, data } = useMutation({
    mutationFn: async ({ id, question, signal }: QuestionRequest) => {
      const context = await getAdvisorContext(database);
      const { answer, citedRestaurantIds } = await apiClient.askAdvisor(
        { question, context: context.text, currentDate: getToday() },
        signal,
      );
      if (!signal.aborted) {
        const citations = resolveCitations(context, answer, citedRestaurantIds);
        await insertAdvisorMessage(database, { id, question, answer, citations });
      }
      return answer;
    },
    onSuccess: () => invalidateAdvisorMessages(queryClient),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const unansweredQuestion: UnansweredQuestion | null =
    variables && !isSuccess
      ? { id: variables.id, question: variables.question, failure: error && classifyFailure(error) }
      : null;

  return {
    unansweredQuestion,
    latestAnswer: data,

    askQuestion(question: string) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      mutate({ id: createUuid(), question, signal: controllerRef.current.signal });
    },

    cancelQuestion() {
      controllerRef.current?.abort();
      reset();
    },
  };
}
