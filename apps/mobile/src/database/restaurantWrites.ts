import type { Selectable, Updateable } from 'kysely';
import { v4 as createUuid } from 'uuid';

import { buildNameKey } from '../domain/nameKey';
import { mergeKinds } from '../domain/restaurants';
import { restaurantSchema, type RestaurantValues } from '../domain/validation';
import { runNotebookTransaction } from './runNotebookTransaction';
import type { Database, RestaurantTable } from './schema';
import { writeRestaurantTombstone, writeReviewTombstone } from './tombstones';
import { deleteUnsavedEdit, renameRestaurantInUnsavedInputs } from './unsavedInput';
import { buildNextVersion, REPAIR_VERSION } from './versions';

type RestaurantRow = Selectable<RestaurantTable>;

export interface SaveRestaurantRequest {
  /** Omitted for a new restaurant. */
  restaurantId?: string;
  values: RestaurantValues;
  /** Whether to merge into another restaurant that already has this name. */
  allowsMerge?: boolean;
}

export type SaveRestaurantResult =
  /** After a merge, `restaurantId` is that of the other restaurant. */
  | { status: 'saved'; restaurantId: string }
  /** Nothing was written. The id and name are those of the other restaurant. */
  | { status: 'nameClash'; restaurantId: string; name: string };

function findRestaurantRow(transaction: Database, column: 'id' | 'nameKey', value: string) {
  return transaction
    .selectFrom('restaurant')
    .selectAll()
    .where('deleted', '=', 0)
    .where(column, '=', value)
    .executeTakeFirst();
}

async function insertRestaurant(transaction: Database, values: RestaurantValues): Promise<string> {
  const id = createUuid();
  const version = buildNextVersion();
  await transaction
    .insertInto('restaurant')
    .values({ id, ...buildColumns(values), ...version, createdAt: version.updatedAt })
    .execute();
  return id;
}

function buildColumns({ name, kind, area }: RestaurantValues) {
  return { name, nameKey: buildNameKey(name), kind, area: area || null };
}

/** Writes nothing if no column changes, so that a no-op cannot win over another device's edit. */
async function updateRestaurant(
  transaction: Database,
  restaurant: RestaurantRow,
  changes: Updateable<RestaurantTable>,
): Promise<void> {
  const columns = Object.keys(changes) as (keyof RestaurantRow)[];
  if (columns.some((column) => changes[column] !== restaurant[column])) {
    await transaction
      .updateTable('restaurant')
      .set({ ...changes, ...buildNextVersion(restaurant.updatedAt) })
      .where('id', '=', restaurant.id)
      .execute();
  }
}

/** Returns the id of the restaurant with this name. An existing one only gains `visitKind`. */
export async function resolveRestaurant(
  transaction: Database,
  values: RestaurantValues,
  visitKind: RestaurantValues['kind'],
): Promise<string> {
  const restaurant = await findRestaurantRow(transaction, 'nameKey', buildNameKey(values.name));
  if (!restaurant) {
    return insertRestaurant(transaction, { ...values, kind: mergeKinds(values.kind, visitKind) });
  }
  await updateRestaurant(transaction, restaurant, { kind: mergeKinds(restaurant.kind, visitKind) });
  return restaurant.id;
}

/** Moves a restaurant's live reviews and its drafts to another restaurant. */
export async function moveReviews(
  transaction: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await transaction
    .updateTable('review')
    .set({ restaurantId: targetId, ...REPAIR_VERSION })
    .where('restaurantId', '=', sourceId)
    .where('deleted', '=', 0)
    .execute();
  await transaction
    .updateTable('draft')
    .set({ restaurantId: targetId })
    .where('restaurantId', '=', sourceId)
    .execute();
}

export async function saveRestaurant(
  database: Database,
  request: SaveRestaurantRequest,
): Promise<SaveRestaurantResult> {
  const values = restaurantSchema.parse(request.values);
  const columns = buildColumns(values);
  return runNotebookTransaction(database, async (transaction) => {
    const restaurant = request.restaurantId
      ? await findRestaurantRow(transaction, 'id', request.restaurantId)
      : undefined;
    const other = await findRestaurantRow(transaction, 'nameKey', columns.nameKey);

    if (other && other.id !== restaurant?.id) {
      if (!request.allowsMerge) {
        return { status: 'nameClash', restaurantId: other.id, name: other.name };
      }
      await updateRestaurant(transaction, other, {
        kind: mergeKinds(other.kind, columns.kind),
        area: other.area ?? columns.area,
      });
      if (restaurant) {
        await moveReviews(transaction, restaurant.id, other.id);
        await renameRestaurantInUnsavedInputs(transaction, restaurant.nameKey, other.name);
        const version = buildNextVersion(restaurant.updatedAt);
        await writeRestaurantTombstone(transaction, restaurant.id, version);
      }
      return { status: 'saved', restaurantId: other.id };
    }
    if (!restaurant) {
      return { status: 'saved', restaurantId: await insertRestaurant(transaction, values) };
    }
    await updateRestaurant(transaction, restaurant, columns);
    await renameRestaurantInUnsavedInputs(transaction, restaurant.nameKey, columns.name);
    return { status: 'saved', restaurantId: restaurant.id };
  });
}

export function setRestaurantClosed(
  database: Database,
  { restaurantId, closed }: { restaurantId: string; closed: boolean },
): Promise<void> {
  return runNotebookTransaction(database, async (transaction) => {
    const restaurant = await findRestaurantRow(transaction, 'id', restaurantId);
    if (restaurant) {
      await updateRestaurant(transaction, restaurant, {
        closed: closed ? 1 : 0,
        closedAt: closed ? (restaurant.closedAt ?? new Date().toISOString()) : null,
      });
    }
  });
}

/** Deletes the restaurant with its reviews, and returns the audio files that they held. */
export function deleteRestaurant(database: Database, restaurantId: string): Promise<string[]> {
  return runNotebookTransaction(database, async (transaction) => {
    const restaurant = await findRestaurantRow(transaction, 'id', restaurantId);
    if (!restaurant) {
      return [];
    }
    const reviews = await transaction
      .selectFrom('review')
      .select(['id', 'updatedAt', 'audioPath'])
      .where('restaurantId', '=', restaurantId)
      .where('deleted', '=', 0)
      .execute();
    for (const review of reviews) {
      await writeReviewTombstone(transaction, review.id, buildNextVersion(review.updatedAt));
      await deleteUnsavedEdit(transaction, review.id);
    }
    const version = buildNextVersion(restaurant.updatedAt);
    await writeRestaurantTombstone(transaction, restaurantId, version);
    return reviews.flatMap((review) => review.audioPath ?? []);
  });
}
