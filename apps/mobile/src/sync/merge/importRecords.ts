import { insertRows, selectValues } from '../../database/jsonRows';
import { deleteRecordings } from '../../database/recordingFiles';
import { moveReviews } from '../../database/restaurantWrites';
import type { Database } from '../../database/schema';
import { writeRestaurantTombstone, writeReviewTombstone } from '../../database/tombstones';
import { buildNameKey } from '../../domain/nameKey';
import type { FileSystem } from '../../services/types';
import type { RestaurantRecord, ReviewRecord, SyncRecord, Tombstone } from '../records';
import { ensureRestaurant, findLiveRestaurant } from './repairs';

function selectIds(records: readonly SyncRecord[]) {
  return selectValues(records.map(({ id }) => id));
}

async function writeMarkers(transaction: Database, tombstones: Tombstone[]) {
  const rows = tombstones.map(({ deleted, ...row }) => row);
  await insertRows(transaction, 'syncMarker', rows, ['type', 'id']);
}

async function importRestaurants(transaction: Database, records: RestaurantRecord[]) {
  const rows = records.map(({ type, ...record }) => ({
    ...record,
    nameKey: buildNameKey(record.name),
    closed: record.closed ? (1 as const) : (0 as const),
    deleted: 0 as const,
  }));
  await insertRows(transaction, 'restaurant', rows, ['id']);
}

async function importReviews(transaction: Database, records: ReviewRecord[]) {
  const liveRestaurants = await transaction
    .selectFrom('restaurant')
    .select('id')
    .where('id', 'in', selectValues(records.map(({ restaurantId }) => restaurantId)))
    .where('deleted', '<>', 1)
    .execute();
  const liveRestaurantIds = new Set(liveRestaurants.map(({ id }) => id));

  const rows = [];
  for (const { type, dishes, restaurantName, ...record } of records) {
    const repair = !liveRestaurantIds.has(record.restaurantId) && {
      restaurantId: await ensureRestaurant(transaction, restaurantName, record.mode),
      repairCount: record.repairCount + 1,
      writerId: null,
    };
    rows.push({ ...record, ...repair, deleted: 0 as const });
  }
  const dishRows = records.flatMap(({ id, dishes }) =>
    dishes.map((dish, position) => ({
      ...dish,
      reviewId: id,
      position,
      nameKey: buildNameKey(dish.name),
    })),
  );

  await insertRows(transaction, 'review', rows, ['id']);
  await transaction.deleteFrom('dishEntry').where('reviewId', 'in', selectIds(records)).execute();
  await insertRows(transaction, 'dishEntry', dishRows);
}

async function importReviewTombstones(
  transaction: Database,
  tombstones: Tombstone[],
  files: FileSystem,
) {
  const rows = await transaction
    .selectFrom('review')
    .select(['id', 'audioPath'])
    .where('id', 'in', selectIds(tombstones))
    .execute();
  const rowIds = new Set(rows.map(({ id }) => id));
  for (const tombstone of tombstones.filter(({ id }) => rowIds.has(id))) {
    await writeReviewTombstone(transaction, tombstone.id, tombstone);
  }
  await writeMarkers(
    transaction,
    tombstones.filter(({ id }) => !rowIds.has(id)),
  );
  // Before the commit: at launch, a recording that no row refers to is recovered as a draft.
  await deleteRecordings(
    files,
    rows.flatMap(({ audioPath }) => audioPath ?? []),
  );
}

async function importRestaurantTombstones(transaction: Database, tombstones: Tombstone[]) {
  for (const tombstone of tombstones) {
    const restaurant = await transaction
      .selectFrom('restaurant')
      .select('name')
      .where('id', '=', tombstone.id)
      .executeTakeFirst();
    if (!restaurant) {
      await writeMarkers(transaction, [tombstone]);
      continue;
    }
    await writeRestaurantTombstone(transaction, tombstone.id, tombstone);

    // These reviews were written or edited after the other device deleted the restaurant.
    const remainingModes = await transaction
      .selectFrom('review')
      .select('mode')
      .distinct()
      .where('restaurantId', '=', tombstone.id)
      .where('deleted', '=', 0)
      .execute();
    if (remainingModes[0]) {
      const kind = remainingModes.length > 1 ? 'both' : remainingModes[0].mode;
      await ensureRestaurant(transaction, restaurant.name, kind);
    }
    // Without such reviews, a duplicate that the other device merged can still have local drafts.
    const target = await findLiveRestaurant(transaction, restaurant.name);
    if (target) await moveReviews(transaction, tombstone.id, target.id);
  }
}

/**
 * Groups records in the order in which they are imported. A review follows its restaurant, and a
 * restaurant is deleted only after its reviews have been deleted or moved. So a merge that stops
 * halfway never makes a review look as if it had lost its restaurant.
 */
export function groupByImportOrder(records: readonly SyncRecord[]) {
  const tombstones = records.filter((record) => record.deleted);
  const liveRecords = records.filter((record) => !record.deleted);
  return {
    reviewTombstones: tombstones.filter(({ type }) => type === 'review'),
    restaurants: liveRecords.filter((record) => record.type === 'restaurant'),
    reviews: liveRecords.filter((record) => record.type === 'review'),
    restaurantTombstones: tombstones.filter(({ type }) => type === 'restaurant'),
  };
}

/** Writes `records` over the local versions. Every live review ends up in a live restaurant. */
export async function importRecords(
  transaction: Database,
  records: readonly SyncRecord[],
  files: FileSystem,
): Promise<void> {
  const groups = groupByImportOrder(records);
  await importReviewTombstones(transaction, groups.reviewTombstones, files);
  await importRestaurants(transaction, groups.restaurants);
  await importReviews(transaction, groups.reviews);
  await importRestaurantTombstones(transaction, groups.restaurantTombstones);
}
