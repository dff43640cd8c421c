import { z } from 'zod';

import {
  MAX_AREA_LENGTH,
  MAX_DISH_COUNT,
  MAX_FOR_WHOM_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SKIP_LENGTH,
  MAX_WORKED_LENGTH,
} from '../domain/limits';
import { MODES, RESTAURANT_KINDS, REVIEW_SOURCES, VERDICTS } from '../domain/types';

const idSchema = z.string().min(1).max(64);
/** Fixed-width UTC timestamps, so that string order is time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const ratingSchema = z.int().min(1).max(5);
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const versionShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  repairCount: z.int().min(0),
  writerId: idSchema,
};

const restaurantRecordSchema = z.object({
  type: z.literal('restaurant'),
  ...versionShape,
  deleted: z.literal(false),
  createdAt: timestampSchema,
  name: nameSchema,
  kind: z.enum(RESTAURANT_KINDS),
  area: z.string().max(MAX_AREA_LENGTH).nullable(),
  closed: z.boolean(),
  closedAt: timestampSchema.nullable(),
});

const reviewRecordSchema = z.object({
  type: z.literal('review'),
  ...versionShape,
  deleted: z.literal(false),
  createdAt: timestampSchema,
  restaurantId: idSchema,
  restaurantName: nameSchema,
  visitDate: z.iso.date(),
  mode: z.enum(MODES),
  rating: ratingSchema,
  forWhom: z.string().max(MAX_FOR_WHOM_LENGTH).nullable(),
  worked: z.string().max(MAX_WORKED_LENGTH).nullable(),
  skip: z.string().max(MAX_SKIP_LENGTH).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH).nullable(),
  source: z.enum(REVIEW_SOURCES),
  transcript: z.string().nullable(),
  dishes: z
    .array(
      z.object({
        name: nameSchema,
        verdict: z.enum(VERDICTS),
        rating: ratingSchema.nullable(),
        // No limit: renaming one dish to another joins their notes.
        note: z.string().nullable(),
      }),
    )
    .max(MAX_DISH_COUNT),
});

const tombstoneSchema = z.object({
  type: z.enum(['restaurant', 'review']),
  ...versionShape,
  deleted: z.literal(true),
});

export const syncRecordSchema = z.discriminatedUnion('deleted', [
  z.discriminatedUnion('type', [restaurantRecordSchema, reviewRecordSchema]),
  tombstoneSchema,
]);

export type RestaurantRecord = z.infer<typeof restaurantRecordSchema>;
export type ReviewRecord = z.infer<typeof reviewRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordType = SyncRecord['type'];
