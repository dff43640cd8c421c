import { z } from 'zod';

const idSchema = z.string().min(1).max(64);
/** Fixed-width UTC timestamps, so that string order is time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const ratingSchema = z.int().min(1).max(5);
const nameSchema = z.string().min(1);
const optionalTextSchema = z.string().nullable();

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
  kind: z.enum(['dineIn', 'takeaway', 'both']),
  area: optionalTextSchema,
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
  mode: z.enum(['dineIn', 'takeaway']),
  rating: ratingSchema,
  forWhom: optionalTextSchema,
  worked: optionalTextSchema,
  skip: optionalTextSchema,
  notes: optionalTextSchema,
  source: z.enum(['voice', 'typed']),
  transcript: optionalTextSchema,
  dishes: z.array(
    z.object({
      name: nameSchema,
      verdict: z.enum(['liked', 'neutral', 'disliked']),
      rating: ratingSchema.nullable(),
      note: optionalTextSchema,
    }),
  ),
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
