import { z } from 'zod';

import { MAX_DISH_COUNT } from './limits';
import { MODES, RESTAURANT_KINDS, VERDICTS, type StructuredReview } from './types';
import { dishNameSchema, reviewSchema } from './validation';

/** Turns a missing, blank or invalid value into null. */
function dropInvalid<Value>(schema: z.ZodType<Value>) {
  return z
    .unknown()
    .optional()
    .transform((value) => schema.safeParse(value).data || null);
}

const fields = reviewSchema.shape;

const dishSchema = z.object({
  name: dishNameSchema,
  verdict: dropInvalid(z.enum(VERDICTS)),
  rating: dropInvalid(fields.rating),
});

const structuredReviewSchema = z.object({
  restaurantName: dropInvalid(fields.restaurantName),
  kind: dropInvalid(z.enum(RESTAURANT_KINDS)),
  mode: dropInvalid(z.enum(MODES)),
  rating: dropInvalid(fields.rating),
  forWhom: dropInvalid(fields.forWhom),
  worked: dropInvalid(fields.worked),
  skip: dropInvalid(fields.skip),
  notes: dropInvalid(fields.notes),
  visitDate: dropInvalid(fields.visitDate),
  dishes: z
    .array(z.unknown())
    .catch([])
    .transform((dishes) =>
      dishes.flatMap((dish) => dishSchema.safeParse(dish).data ?? []).slice(0, MAX_DISH_COUNT),
    ),
});

/**
 * Keeps each value of an AI response that the review form would accept, and leaves the other
 * fields blank. A dish without a valid name is dropped whole.
 */
export function parseStructuredReview(response: Record<string, unknown>): StructuredReview {
  return structuredReviewSchema.parse(response);
}
