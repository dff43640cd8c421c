import { mergeDuplicateDishes, type NewDishEntry } from '../domain/dishes';
import { buildNameKey } from '../domain/nameKey';
import { dishNameSchema } from '../domain/validation';
import { insertRows } from './jsonRows';
import { listReviews } from './reviewQueries';
import { runNotebookTransaction } from './runNotebookTransaction';
import type { Database } from './schema';
import { buildNextVersion } from './versions';

export interface RenameDishRequest {
  restaurantId: string;
  nameKey: string;
  newName: string;
}

export async function replaceDishes(
  transaction: Database,
  reviewId: string,
  dishes: NewDishEntry[],
) {
  await transaction.deleteFrom('dishEntry').where('reviewId', '=', reviewId).execute();
  const rows = dishes.map((dish, position) => ({ reviewId, position, ...dish }));
  await insertRows(transaction, 'dishEntry', rows);
}

/** Renames a dish in every review of one restaurant. An existing dish of that name is merged. */
export async function renameDish(database: Database, request: RenameDishRequest): Promise<void> {
  const newName = dishNameSchema.parse(request.newName);
  const affectedKeys = [request.nameKey, buildNameKey(newName)];
  const needsRename = (dish: NewDishEntry) =>
    affectedKeys.includes(dish.nameKey) && dish.name !== newName;
  await runNotebookTransaction(database, async (transaction) => {
    const reviews = await listReviews(transaction, { restaurantId: request.restaurantId });
    for (const review of reviews.filter(({ dishes }) => dishes.some(needsRename))) {
      const dishes = review.dishes.map((dish) =>
        needsRename(dish) ? { ...dish, name: newName } : dish,
      );
      await replaceDishes(transaction, review.id, mergeDuplicateDishes(dishes));
      await transaction
        .updateTable('review')
        .set(buildNextVersion(review.updatedAt))
        .where('id', '=', review.id)
        .execute();
    }
  });
}
