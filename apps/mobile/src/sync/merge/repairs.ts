import { v4 as createUuid } from 'uuid';

import { moveReviews } from '../../database/restaurantWrites';
import type { Database } from '../../database/schema';
import { writeRestaurantTombstone } from '../../database/tombstones';
import { buildNextVersion, REPAIR_VERSION } from '../../database/versions';
import { buildNameKey } from '../../domain/nameKey';
import { mergeKinds } from '../../domain/restaurants';
import type { RestaurantKind } from '../../domain/types';

function selectLiveRestaurants(transaction: Database, nameKey: string) {
  return transaction
    .selectFrom('restaurant')
    .selectAll()
    .where('deleted', '=', 0)
    .where('nameKey', '=', nameKey)
    .orderBy('id');
}

export function findLiveRestaurant(transaction: Database, name: string) {
  return selectLiveRestaurants(transaction, buildNameKey(name)).executeTakeFirst();
}

/** Resolves with the id of the live restaurant called `name`, which is created if there is none. */
export async function ensureRestaurant(
  transaction: Database,
  name: string,
  kind: RestaurantKind,
): Promise<string> {
  const existing = await findLiveRestaurant(transaction, name);
  if (!existing) {
    const nameKey = buildNameKey(name);
    const id = createUuid();
    const version = buildNextVersion();
    await transaction
      .insertInto('restaurant')
      .values({ id, name, nameKey, kind, createdAt: version.updatedAt, ...version })
      .execute();
    return id;
  }
  if (mergeKinds(existing.kind, kind) !== existing.kind) {
    await transaction
      .updateTable('restaurant')
      .set({ kind: 'both', ...REPAIR_VERSION })
      .where('id', '=', existing.id)
      .execute();
  }
  return existing.id;
}

export async function listDuplicateNameKeys(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('restaurant')
    .select('nameKey')
    .where('deleted', '=', 0)
    .groupBy('nameKey')
    .having(({ fn }) => fn.countAll(), '>', 1)
    .execute();
  return rows.map(({ nameKey }) => nameKey);
}

/** Merges the live restaurants with `nameKey` into the one with the lowest id. */
export async function mergeDuplicateRestaurants(
  transaction: Database,
  nameKey: string,
): Promise<void> {
  const restaurants = await selectLiveRestaurants(transaction, nameKey).execute();
  const [kept, ...duplicates] = restaurants;
  if (!kept) return;

  const area = restaurants.find((restaurant) => restaurant.area !== null)?.area ?? null;
  const kind = restaurants.map((restaurant) => restaurant.kind).reduce(mergeKinds);
  const { closed, closedAt } = restaurants.find((restaurant) => restaurant.closed) ?? kept;
  if (area !== kept.area || kind !== kept.kind || closed !== kept.closed) {
    await transaction
      .updateTable('restaurant')
      .set({ area, kind, closed, closedAt, ...REPAIR_VERSION })
      .where('id', '=', kept.id)
      .execute();
  }

  for (const { id, updatedAt, repairCount } of duplicates) {
    await moveReviews(transaction, id, kept.id);
    await writeRestaurantTombstone(transaction, id, {
      updatedAt,
      repairCount: repairCount + 1,
      writerId: null,
    });
  }
}
