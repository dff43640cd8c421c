import { z } from 'zod';

import { getToday, toCalendarDate } from './dates';
import {
  MODES,
  RESTAURANT_KINDS,
  REVIEW_SOURCES,
  VERDICTS,
  type Draft,
  type Mode,
  type RestaurantListing,
  type Review,
} from './types';
import type { ReviewValues } from './validation';

const editorTargetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('new'),
    restaurantId: z.string().optional(),
    /** Resumes the unsaved input of this review. */
    reviewId: z.string().optional(),
  }),
  z.object({ kind: z.literal('draft'), draftId: z.string() }),
  z.object({ kind: z.literal('saved'), reviewId: z.string() }),
]);

/** What the Review Editor opens: a typed review, a voice draft or a saved review. */
export type EditorTarget = z.infer<typeof editorTargetSchema>;

/** Checks types only, because input that is still being typed may break any rule of a review. */
const unvalidatedValuesSchema = z.object({
  restaurantName: z.string(),
  restaurantKind: z.enum(RESTAURANT_KINDS).nullable(),
  restaurantArea: z.string(),
  visitDate: z.string(),
  mode: z.enum(MODES),
  rating: z.number().nullable(),
  forWhom: z.string(),
  worked: z.string(),
  skip: z.string(),
  notes: z.string(),
  dishes: z.array(
    z.object({
      name: z.string(),
      verdict: z.enum(VERDICTS).nullable(),
      rating: z.number().nullable(),
      note: z.string(),
    }),
  ),
}) satisfies z.ZodType<ReviewValues>;

const storedInputSchema = z.object({
  target: editorTargetSchema,
  reviewId: z.string(),
  editedReview: z
    .object({
      restaurantName: z.string(),
      source: z.enum(REVIEW_SOURCES),
      transcript: z.string().nullable(),
      createdAt: z.string(),
    })
    .optional(),
  values: unvalidatedValuesSchema,
});

/** The Editor's input as it is stored between keystrokes, to survive the end of the process. */
export type StoredInput = z.infer<typeof storedInputSchema>;

export interface VoiceNote {
  audioPath: string | null;
  transcript: string | null;
  durationSec?: number;
  /** Whether the form's values came from this note. */
  hasFilledForm: boolean;
}

/** Everything that the Editor reads, once, when it opens. */
export interface EditorSession extends Omit<StoredInput, 'values'> {
  initialValues: ReviewValues;
  /** The input that an earlier session with this target left unsaved. */
  restoredValues: ReviewValues | null;
  /** False while `mode` is only a default, which then follows the chosen restaurant. */
  isModeKnown: boolean;
  voiceNote: VoiceNote | null;
}

export function parseStoredInput(input: unknown): StoredInput | null {
  return storedInputSchema.safeParse(input).data ?? null;
}

/** A restaurant has one unsaved new review. Without a restaurant there can be any number. */
export function buildInputKey(target: EditorTarget): string {
  switch (target.kind) {
    case 'new':
      return `new:${target.restaurantId ?? target.reviewId ?? ''}`;
    case 'draft':
      return `draft:${target.draftId}`;
    case 'saved':
      return `saved:${target.reviewId}`;
  }
}

/** Equal values give equal text, because parsing puts the keys in the schema's order. */
export function serializeValues(values: ReviewValues): string {
  return JSON.stringify(unvalidatedValuesSchema.parse(values));
}

export function areValuesEqual(first: ReviewValues, second: ReviewValues): boolean {
  return serializeValues(first) === serializeValues(second);
}

export function getDefaultMode(restaurant: Pick<RestaurantListing, 'kind'> | null): Mode {
  return restaurant?.kind === 'takeaway' ? 'takeaway' : 'dineIn';
}

export function buildBlankValues(restaurant: RestaurantListing | null): ReviewValues {
  return {
    restaurantName: restaurant?.name ?? '',
    restaurantKind: null,
    restaurantArea: '',
    visitDate: getToday(),
    mode: getDefaultMode(restaurant),
    rating: null,
    forWhom: '',
    worked: '',
    skip: '',
    notes: '',
    dishes: [],
  };
}

/** `restaurant` is the one that the recording was started from, or else the one that it names. */
export function buildDraftValues(draft: Draft, restaurant: RestaurantListing | null): ReviewValues {
  const structured = draft.structuredReview;
  const blankValues = buildBlankValues(restaurant);
  const visitDate = structured?.visitDate ?? toCalendarDate(draft.createdAt);
  return {
    ...blankValues,
    restaurantName: restaurant?.name ?? structured?.restaurantName ?? '',
    // A kind equal to the mode stays null, so that it follows a correction of the mode.
    restaurantKind: structured?.kind === 'both' ? 'both' : null,
    // A flight westwards can put the day of the recording after today.
    visitDate: visitDate < blankValues.visitDate ? visitDate : blankValues.visitDate,
    mode: structured?.mode ?? blankValues.mode,
    rating: structured?.rating ?? null,
    forWhom: structured?.forWhom ?? '',
    worked: structured?.worked ?? '',
    skip: structured?.skip ?? '',
    notes: structured?.notes ?? '',
    dishes: structured?.dishes.map((dish) => ({ ...dish, note: '' })) ?? [],
  };
}

export function buildReviewValues(review: Review): ReviewValues {
  return {
    ...buildBlankValues(null),
    restaurantName: review.restaurantName,
    visitDate: review.visitDate,
    mode: review.mode,
    rating: review.rating,
    forWhom: review.forWhom ?? '',
    worked: review.worked ?? '',
    skip: review.skip ?? '',
    notes: review.notes ?? '',
    dishes: review.dishes.map(({ name, verdict, rating, note }) => ({
      name,
      verdict,
      rating,
      note: note ?? '',
    })),
  };
}
