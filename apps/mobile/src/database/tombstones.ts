import type { Database, RecordVersion } from './schema';

/** Replaces a review with a tombstone that holds no text. The caller deletes its audio file. */
export async function writeReviewTombstone(
  transaction: Database,
  reviewId: string,
  { updatedAt, repairCount, writerId }: RecordVersion,
): Promise<void> {
  await transaction.deleteFrom('dishEntry').where('reviewId', '=', reviewId).execute();
  await transaction
    .updateTable('review')
    .set({
      deleted: 1,
      forWhom: null,
      worked: null,
      skip: null,
      notes: null,
      transcript: null,
      audioPath: null,
      audioDurationSec: null,
      updatedAt,
      repairCount,
      writerId,
    })
    .where('id', '=', reviewId)
    .execute();
}

/** Replaces a restaurant with a tombstone that holds no text. Its reviews are not changed. */
export async function writeRestaurantTombstone(
  transaction: Database,
  restaurantId: string,
  { updatedAt, repairCount, writerId }: RecordVersion,
): Promise<void> {
  await transaction
    .updateTable('restaurant')
    .set({
      deleted: 1,
      name: '',
      nameKey: '',
      area: null,
      summary: null,
      summaryAt: null,
      updatedAt,
      repairCount,
      writerId,
    })
    .where('id', '=', restaurantId)
    .execute();
}
