import { formatCount } from '../../components/labels';
import type { Draft } from '../../domain/types';
import { describeFailure, PENDING_MESSAGE } from '../Drafts/draftMessages';

export type StepState = 'upcoming' | 'active' | 'waiting' | 'failed' | 'done';

export interface StepDescription {
  state: StepState;
  detail: string;
}

export interface ProgressDescription {
  title: string;
  message: string;
  /** Whether the draft is waiting for a connection, a retry or the user. */
  isHalted: boolean;
  transcribing: StepDescription;
  structuring: StepDescription;
}

function describeAudio(durationSec: number): string {
  if (durationSec === 0) return 'Turning your voice into words';
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  const parts = [
    minutes && formatCount(minutes, 'minute'),
    seconds && formatCount(seconds, 'second'),
  ];
  return `${parts.filter(Boolean).join(' ')} of audio`;
}

/** Describes the step at which the draft has halted, or returns null if it has not. */
function describeHalt(draft: Draft, isOnline: boolean) {
  const failure = describeFailure(draft);
  if (draft.status === 'failed') {
    return {
      title: 'Not written up yet',
      message: 'Your voice note is still in Drafts. Retry, or type the review yourself.',
      step: { state: 'failed', detail: failure ?? '' } as const,
    };
  }
  if (draft.status !== 'pending' || (isOnline && failure === null)) {
    return null;
  }
  return {
    title: PENDING_MESSAGE,
    message: 'You can leave. We’ll carry on from here.',
    step: {
      state: 'waiting',
      detail: isOnline ? `${failure} Trying again shortly.` : 'Waiting for a connection',
    } as const,
  };
}

export function describeProgress(draft: Draft, isOnline: boolean): ProgressDescription {
  const halt = describeHalt(draft, isOnline);
  const audioDetail = describeAudio(draft.durationSec);
  const structuringDetail = 'Picking out dishes and stars';
  const steps: Pick<ProgressDescription, 'transcribing' | 'structuring'> =
    draft.transcript === null
      ? {
          transcribing: halt?.step ?? { state: 'active', detail: audioDetail },
          structuring: { state: 'upcoming', detail: structuringDetail },
        }
      : {
          transcribing: { state: 'done', detail: audioDetail },
          structuring: halt?.step ?? {
            state: draft.status === 'done' ? 'done' : 'active',
            detail: structuringDetail,
          },
        };
  return {
    title: halt?.title ?? 'Writing up your meal',
    message: halt?.message ?? 'Your recording is saved, so you can leave.',
    isHalted: halt !== null,
    ...steps,
  };
}
