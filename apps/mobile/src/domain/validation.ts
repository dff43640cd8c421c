import { z } from 'zod';

import { getToday } from './dates';
import { mergeDuplicateDishes } from './dishes';
import {
  MAX_AREA_LENGTH,
  MAX_DISH_COUNT,
  MAX_DISH_NOTE_LENGTH,
  MAX_FOR_WHOM_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SKIP_LENGTH,
  MAX_WORKED_LENGTH,
} from './limits';
import { buildNameKey } from './nameKey';
import { MODES, RESTAURANT_KINDS, VERDICTS } from './types';

/** An empty string means that the field is blank. */
function buildTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters or fewer.`);
}

function buildNameSchema(missingMessage: string) {
  return buildTextSchema(MAX_NAME_LENGTH)
    .min(1, missingMessage)
    .overwrite((name) => name.replace(/\s+/g, ' '));
}

const RATING_MESSAGE = 'Choose a rating from 1 to 5 stars.';
const ratingSchema = z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE);

export const dishNameSchema = buildNameSchema('Name this dish.');

const dishSchema = z.object({
  name: dishNameSchema,
  verdict: z.enum(VERDICTS).nullable().pipe(z.enum(VERDICTS, 'Choose liked, neutral or disliked.')),
  rating: ratingSchema.nullable(),
  note: buildTextSchema(MAX_DISH_NOTE_LENGTH),
});

const dishListSchema = z
  .array(dishSchema)
  .max(MAX_DISH_COUNT, `A review can hold up to ${MAX_DISH_COUNT} dishes.`)
  .superRefine((dishes, context) => {
    for (const { nameKey, note } of mergeDuplicateDishes(dishes)) {
      if (note !== null && note.length > MAX_DISH_NOTE_LENGTH) {
        context.addIssue({
          code: 'custom',
          path: [dishes.findIndex((dish) => buildNameKey(dish.name) === nameKey), 'note'],
          message: `Keep this dish’s notes to ${MAX_DISH_NOTE_LENGTH} characters in total.`,
        });
      }
    }
  });

export const reviewSchema = z.object({
  restaurantName: buildNameSchema('Choose or name a restaurant.'),
  /** Applies only to a new restaurant. Null means the review's mode. */
  restaurantKind: z.enum(RESTAURANT_KINDS).nullable(),
  /** Applies only to a new restaurant. */
  restaurantArea: buildTextSchema(MAX_AREA_LENGTH),
  visitDate: z.iso
    .date('Choose the date of your visit.')
    .refine((date) => date <= getToday(), 'The visit date can’t be in the future.'),
  mode: z.enum(MODES),
  rating: z.number().nullable().pipe(ratingSchema),
  forWhom: buildTextSchema(MAX_FOR_WHOM_LENGTH),
  worked: buildTextSchema(MAX_WORKED_LENGTH),
  skip: buildTextSchema(MAX_SKIP_LENGTH),
  notes: buildTextSchema(MAX_NOTES_LENGTH),
  dishes: dishListSchema,
});

export const restaurantSchema = z.object({
  name: buildNameSchema('Enter the restaurant’s name.'),
  kind: z.enum(RESTAURANT_KINDS),
  area: buildTextSchema(MAX_AREA_LENGTH),
});

/** The form's state, in which the rating and the verdicts can still be null. */
export type ReviewValues = z.input<typeof reviewSchema>;
export type ValidReviewValues = z.output<typeof reviewSchema>;
export type RestaurantValues = z.input<typeof restaurantSchema>;
